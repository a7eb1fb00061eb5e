import type { JobContext } from '../../worker/jobContext';
import type { ModelTableName } from './modelTables';

export type Row = (string | number | null | number[])[];

/** The host relays a batch of this size, and SQLite inserts it, without a long task. */
const BATCH_BYTES = 768 * 1024;
const GROUP_ROW_COUNT = 128;

const encoder = new TextEncoder();
const decoder = new TextDecoder();

/**
 * The pending rows of one table. They wait as JSON in a reused byte array, since rows or strings that
 * wait on the heap are promoted by the garbage collector and then raise the peak memory.
 */
class PendingRows {
  private readonly bytes = new Uint8Array(BATCH_BYTES);
  private byteCount = 0;
  private group: Row[] = [];

  /** Returns the JSON of the earlier rows when they fill a batch. */
  addRow(row: Row): string | null {
    const isFull = this.group.length === GROUP_ROW_COUNT && !this.encodeGroup();
    const batchJson = isFull ? this.takeJson() : null;
    this.group.push(row);
    return batchJson;
  }

  takeJson(): string {
    const encodedRows = decoder.decode(this.bytes.subarray(0, this.byteCount));
    const json = `[${encodedRows}${JSON.stringify(this.group).slice(1)}`;
    this.byteCount = 0;
    this.group = [];
    return json;
  }

  /** Moves the group into `bytes`, with a comma after it. Returns false when it does not fit. */
  private encodeGroup(): boolean {
    const text = `${JSON.stringify(this.group).slice(1, -1)},`;
    const { read, written } = encoder.encodeInto(text, this.bytes.subarray(this.byteCount));
    if (read < text.length) return false;
    this.byteCount += written;
    this.group = [];
    return true;
  }
}

/** Collects rows, and sends them to the host in batches of bounded size. */
export class RowBuffer<TableName extends string = ModelTableName> {
  private readonly pendingRowsByTable = new Map<TableName, PendingRows>();
  private readonly fullBatches: { tableName: TableName; json: string }[] = [];

  constructor(private readonly context: JobContext) {}

  get hasFullBatches(): boolean {
    return this.fullBatches.length > 0;
  }

  addRow(tableName: TableName, row: Row): void {
    let pendingRows = this.pendingRowsByTable.get(tableName);
    if (!pendingRows) {
      pendingRows = new PendingRows();
      this.pendingRowsByTable.set(tableName, pendingRows);
    }
    const json = pendingRows.addRow(row);
    if (json !== null) this.fullBatches.push({ tableName, json });
  }

  async sendFullBatches(): Promise<void> {
    for (const { tableName, json } of this.fullBatches.splice(0)) {
      await this.context.sendRows(tableName, json);
    }
  }

  async sendAllBatches(): Promise<void> {
    this.pendingRowsByTable.forEach((pendingRows, tableName) => {
      this.fullBatches.push({ tableName, json: pendingRows.takeJson() });
    });
    this.pendingRowsByTable.clear();
    await this.sendFullBatches();
  }
}
