import type { JobContext } from '../../worker/jobContext';

type Cell = string | number | null;
export type Row = (Cell | Cell[])[];

/** Few enough that the rows die young, and that the host relays them without a long task. */
export const BATCH_ROW_COUNT = 512;

/** Collects rows, and sends them to the host in batches of bounded size. */
export class RowBuffer<TableName extends string> {
  constructor(
    private readonly context: JobContext,
    /** By table: the array to which its rows are appended. */
    readonly rows: Record<TableName, Row[]>,
  ) {}

  sendFullBatches(): Promise<void> {
    return this.sendBatches(BATCH_ROW_COUNT);
  }

  sendAllBatches(): Promise<void> {
    return this.sendBatches(1);
  }

  private async sendBatches(minRowCount: number): Promise<void> {
    for (const [tableName, rows] of Object.entries<Row[]>(this.rows)) {
      while (rows.length >= minRowCount) {
        await this.context.sendRows(tableName, JSON.stringify(rows.splice(0, BATCH_ROW_COUNT)));
      }
    }
  }
}
