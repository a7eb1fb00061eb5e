import { strToU8, Zip, ZipDeflate } from 'fflate';
import type { JobContext } from '../worker/jobContext';
import { requestNotes } from './requestNotes';
import type { OutputEntry } from './write/archiveLayout';
import { listBcfEntries } from './write/listBcfEntries';

const BLOCK_BYTES = 4 * 1024 * 1024;

async function* readBlocks(
  { content }: OutputEntry,
  context: JobContext,
): AsyncIterable<Uint8Array> {
  if (typeof content === 'string') {
    yield strToU8(content);
    return;
  }
  for (let offset = 0; offset < content.sizeBytes; offset += BLOCK_BYTES) {
    yield context.readRange(
      content.path,
      offset,
      Math.min(BLOCK_BYTES, content.sizeBytes - offset),
    );
  }
}

/** Writes the notes of the row source "notes" as BCF 2.1. */
export async function exportBcf(
  { outputPath }: { outputPath: string },
  context: JobContext,
): Promise<void> {
  const notes = await requestNotes(context);
  const entries = listBcfEntries(notes.map(({ topic }) => topic));

  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });
  const flushChunks = async (): Promise<void> => {
    for (const chunk of pendingChunks.splice(0))
      await context.appendToFile(outputPath, chunk.slice());
  };

  for (const [index, entry] of entries.entries()) {
    // Pictures are deflated too: Java's zip reader rejects a streamed entry that is only stored.
    const zipEntry = new ZipDeflate(entry.name);
    zip.add(zipEntry);
    for await (const block of readBlocks(entry, context)) {
      zipEntry.push(block);
      await flushChunks();
    }
    zipEntry.push(new Uint8Array(), true);
    context.reportProgress((index + 1) / entries.length);
  }
  zip.end();
  await flushChunks();
}
