import type { JobContext } from '../worker/jobContext';

/** The content of an output file, in order. Strings are written as UTF-8. */
export type OutputChunks = AsyncIterable<string | Uint8Array>;

export async function writeChunks(
  context: JobContext,
  outputPath: string,
  chunks: OutputChunks,
): Promise<void> {
  const encoder = new TextEncoder();
  for await (const chunk of chunks) {
    await context.appendToFile(
      outputPath,
      typeof chunk === 'string' ? encoder.encode(chunk) : chunk,
    );
  }
}
