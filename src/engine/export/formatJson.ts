import { mapRowPages } from './rowPages';
import type { Table } from './table';
import type { OutputChunks } from './writeChunks';

/** Formats a JSON array with one item on each line. Each item is JSON text. */
export async function* formatJsonArray(pages: AsyncIterable<string[]>): OutputChunks {
  let separator = '\n';
  yield '[';
  for await (const items of pages) {
    yield separator + items.join(',\n');
    separator = ',\n';
  }
  yield '\n]';
}

/** Formats an array of objects whose keys are the table's headers. */
export async function* formatJson({ headers, pages }: Table): OutputChunks {
  yield* formatJsonArray(
    mapRowPages(pages, (cells) =>
      JSON.stringify(Object.fromEntries(headers.map((header, index) => [header, cells[index]]))),
    ),
  );
  yield '\n';
}
