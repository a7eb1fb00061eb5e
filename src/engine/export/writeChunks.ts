import type { JobContext } from '../worker/jobContext';

/** The content of an output file, in order. Strings are written as UTF-8. */
export type OutputChunks = AsyncIterable<string | Uint8Array>;

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** In Chromium, `encodeInto` with a reused buffer is about twice as fast as `encode`. */
function createTextEncoder(): (text: string) => Uint8Array {
  const encoder = new TextEncoder();
  let buffer = new Uint8Array();
  return (text) => {
    const maxByteLength = text.length * MAX_UTF8_BYTES_PER_CODE_UNIT;
    if (buffer.length < maxByteLength) buffer = new Uint8Array(maxByteLength);
    return buffer.slice(0, encoder.encodeInto(text, buffer).written);
  };
}

export async function writeChunks(
  context: JobContext,
  outputPath: string,
  chunks: OutputChunks,
): Promise<void> {
  const encodeText = createTextEncoder();
  for await (const chunk of chunks) {
    await context.appendToFile(outputPath, typeof chunk === 'string' ? encodeText(chunk) : chunk);
  }
}
