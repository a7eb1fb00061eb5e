import type { JobContext } from '../worker/jobContext';

/** Yields the pages of rows that the host built for `sourceName`, until the source is exhausted. */
export async function* readRowPages<Row>(
  context: JobContext,
  sourceName: string,
): AsyncGenerator<Row[]> {
  let nextPage = context.requestRows(sourceName);
  for (let rowsJson = await nextPage; rowsJson !== null; rowsJson = await nextPage) {
    // SQLite builds the next page while this one is formatted.
    nextPage = context.requestRows(sourceName);
    const rows = JSON.parse(rowsJson) as Row[];
    if (rows.length > 0) yield rows;
  }
}

/** Passes `pages` through, and reports the fraction of `rowCount` that has been consumed. */
export async function* trackProgress<Row>(
  context: JobContext,
  pages: AsyncIterable<Row[]>,
  rowCount: number,
): AsyncGenerator<Row[]> {
  let consumedRowCount = 0;
  for await (const rows of pages) {
    yield rows;
    consumedRowCount += rows.length;
    context.reportProgress(Math.min(consumedRowCount / rowCount, 1));
  }
}

export async function* mapRowPages<Row, MappedRow>(
  pages: AsyncIterable<Row[]>,
  mapRow: (row: Row) => MappedRow,
): AsyncGenerator<MappedRow[]> {
  for await (const rows of pages) yield rows.map(mapRow);
}
