import type { JobContext } from '../../worker/jobContext';
import type { ModelTableName } from './modelTables';

export type Row = (string | number | null | number[])[];

/** Keeps a batch near 1 MB, which the host relays and SQLite inserts without a long task. */
const MAX_BATCH_CELL_COUNT = 100_000;

interface Batch {
  tableName: ModelTableName;
  rows: Row[];
  cellCount: number;
}

/** Collects rows, and sends them to the host in batches of bounded size. */
export class RowBuffer {
  private readonly openBatches = new Map<ModelTableName, Batch>();
  private readonly fullBatches: Batch[] = [];

  constructor(private readonly context: JobContext) {}

  get hasFullBatches(): boolean {
    return this.fullBatches.length > 0;
  }

  /** A row that holds a list passes the length of the list as its `cellCount`. */
  addRow(tableName: ModelTableName, row: Row, cellCount = row.length): void {
    let batch = this.openBatches.get(tableName);
    if (!batch) {
      batch = { tableName, rows: [], cellCount: 0 };
      this.openBatches.set(tableName, batch);
    }
    batch.rows.push(row);
    batch.cellCount += cellCount;
    if (batch.cellCount < MAX_BATCH_CELL_COUNT) return;
    this.openBatches.delete(tableName);
    this.fullBatches.push(batch);
  }

  async sendFullBatches(): Promise<void> {
    for (const { tableName, rows } of this.fullBatches.splice(0)) {
      await this.context.sendRows(tableName, JSON.stringify(rows));
    }
  }

  async sendAllBatches(): Promise<void> {
    this.fullBatches.push(...this.openBatches.values());
    this.openBatches.clear();
    await this.sendFullBatches();
  }
}
