import type { JobContext } from '../../worker/jobContext';
import type { ModelTableName } from './modelTables';

export type Row = (string | number | null | number[])[];

/**
 * All tables are sent together once their JSON is this long, so that no text waits long enough for the
 * garbage collector to promote it. The host relays and inserts this much without a long task.
 */
const MAX_PENDING_JSON_LENGTH = 768 * 1024;
const GROUP_ROW_COUNT = 128;

/** The rows of one table. They wait as JSON, which takes less memory than their arrays. */
interface PendingRows {
  groupJsons: string[];
  group: Row[];
}

/** Collects rows, and sends them to the host in batches of bounded size. */
export class RowBuffer<TableName extends string = ModelTableName> {
  private readonly pendingRowsByTable = new Map<TableName, PendingRows>();
  private readonly fullBatches: { tableName: TableName; json: string }[] = [];
  private pendingJsonLength = 0;

  constructor(private readonly context: JobContext) {}

  get hasFullBatches(): boolean {
    return this.fullBatches.length > 0;
  }

  addRow(tableName: TableName, row: Row): void {
    let pendingRows = this.pendingRowsByTable.get(tableName);
    if (!pendingRows) {
      pendingRows = { groupJsons: [], group: [] };
      this.pendingRowsByTable.set(tableName, pendingRows);
    }
    if (pendingRows.group.push(row) < GROUP_ROW_COUNT) return;
    this.encodeGroup(pendingRows);
    if (this.pendingJsonLength >= MAX_PENDING_JSON_LENGTH) this.finishBatches();
  }

  async sendFullBatches(): Promise<void> {
    for (const { tableName, json } of this.fullBatches.splice(0)) {
      await this.context.sendRows(tableName, json);
    }
  }

  async sendAllBatches(): Promise<void> {
    this.finishBatches();
    await this.sendFullBatches();
  }

  private encodeGroup(pendingRows: PendingRows): void {
    const json = JSON.stringify(pendingRows.group).slice(1, -1);
    pendingRows.groupJsons.push(json);
    pendingRows.group = [];
    this.pendingJsonLength += json.length;
  }

  private finishBatches(): void {
    for (const [tableName, pendingRows] of this.pendingRowsByTable) {
      if (pendingRows.group.length > 0) this.encodeGroup(pendingRows);
      this.fullBatches.push({ tableName, json: `[${pendingRows.groupJsons.join()}]` });
    }
    this.pendingRowsByTable.clear();
    this.pendingJsonLength = 0;
  }
}
