import type { ZipEntry } from '../../engine/archive/zipDirectory';
import type { ArchiveExtractor } from '../fileStorage';
import type { EngineHost } from './engineHost';

/** Unpacks with fflate in the engine worker. */
export function createEngineArchiveExtractor(engine: EngineHost): ArchiveExtractor<ZipEntry> {
  return {
    listEntries: (archive, signal) => engine.runJob('readZipDirectory', archive, { signal }),
    async extractEntry(archive, entry, targetPath, options) {
      await engine.runJob('extractZipEntry', { archive, entry, targetPath }, options);
    },
  };
}
