import type { JobContext } from '../../worker/jobContext';
import type { ModelTableName } from './modelTables';

export type Row = (string | number | null | number[])[];

/** Keeps a batch near 1 MB, which the host relays and SQLite inserts without a long task. */
const MAX_BATCH_CELL_COUNT = 100_000;

/** Rows become text in groups of this size, before the garbage collector has to copy them. */
const GROUP_ROW_COUNT = 128;

interface Batch {
  tableName: string;
  /** The JSON of earlier groups of rows, without the outer brackets. */
  groupTexts: string[];
  rows: Row[];
  cellCount: number;
}

function serializeGroup(batch: Batch): void {
  if (batch.rows.length > 0) batch.groupTexts.push(JSON.stringify(batch.rows).slice(1, -1));
  batch.rows = [];
}

/** Collects rows, and sends them to the host in batches of bounded size. */
export class RowBuffer<TableName extends string = ModelTableName> {
  private readonly openBatches = new Map<TableName, Batch>();
  private readonly fullBatches: Batch[] = [];

  constructor(private readonly context: JobContext) {}

  get hasFullBatches(): boolean {
    return this.fullBatches.length > 0;
  }

  /** A row that holds a list passes the length of the list as its `cellCount`. */
  addRow(tableName: TableName, row: Row, cellCount = row.length): void {
    let batch = this.openBatches.get(tableName);
    if (!batch) {
      batch = { tableName, groupTexts: [], rows: [], cellCount: 0 };
      this.openBatches.set(tableName, batch);
    }
    batch.rows.push(row);
    if (batch.rows.length === GROUP_ROW_COUNT) serializeGroup(batch);
    batch.cellCount += cellCount;
    if (batch.cellCount < MAX_BATCH_CELL_COUNT) return;
    this.openBatches.delete(tableName);
    this.fullBatches.push(batch);
  }

  async sendFullBatches(): Promise<void> {
    for (const batch of this.fullBatches.splice(0)) {
      serializeGroup(batch);
      await this.context.sendRows(batch.tableName, `[${batch.groupTexts.join()}]`);
    }
  }

  async sendAllBatches(): Promise<void> {
    this.fullBatches.push(...this.openBatches.values());
    this.openBatches.clear();
    await this.sendFullBatches();
  }
}
