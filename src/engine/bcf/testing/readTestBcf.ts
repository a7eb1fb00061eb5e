import { MemoryJobContext } from '../../testing/memoryJobContext';
import { readBcf } from '../read/readBcf';
import { zipFiles, type ArchiveFiles } from './bcfFixtures';

export async function readTestBcf(content: ArchiveFiles | Uint8Array) {
  const context = new MemoryJobContext();
  const file = context.addFile(
    'notes.bcf',
    content instanceof Uint8Array ? content : zipFiles(content),
  );
  const result = await readBcf({ file, attachmentPathPrefix: 'attachment' }, context);
  return { ...result, topic: result.topics[0], context };
}
