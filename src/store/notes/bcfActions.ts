import { randomUUID } from 'expo-crypto';
import { createNoteRowSource, saveNotesJson, setExportDate } from '../../database/notes/notesDao';
import { assertBcfSize } from '../../engine/bcf/bcfErrors';
import type { BcfImportSummary } from '../../engine/bcf/importBcf';
import type { AppServices } from '../../services/appServices';
import type { JobOptions } from '../../services/engine/engineHost';
import type { ExternalFile } from '../../services/fileExchange';
import { getSnapshotPath, getTemporaryPath } from '../../services/storagePaths';
import { enqueueNoteWrite, removeUnreferencedAttachments } from './noteWrites';

/** Merges a BCF file into the model's notes. When it rejects, no note and no file has changed. */
export function importBcfFile(
  services: AppServices,
  modelId: string,
  source: ExternalFile,
  options: JobOptions = {},
): Promise<BcfImportSummary> {
  const { files, engine, databases } = services;
  return enqueueNoteWrite(services, async () => {
    assertBcfSize(source.sizeBytes ?? 0);
    const importId = randomUUID();
    const path = getTemporaryPath(`${importId}.bcf`);
    try {
      await files.copyIn(source, path);
      const sizeBytes = (await files.getInfo(path))?.sizeBytes ?? 0;
      const storedNotes = await createNoteRowSource(databases.user, modelId);
      const { summary, notesJson } = await engine.runJob(
        'importBcf',
        { file: { path, sizeBytes }, attachmentPathPrefix: getSnapshotPath(modelId, importId) },
        { ...options, provideRows: () => storedNotes.readNextPage() },
      );
      await saveNotesJson(databases.user, modelId, notesJson);
      return summary;
    } finally {
      await files.removePath(path);
      await removeUnreferencedAttachments(services, modelId);
    }
  });
}

export function exportBcfFile(
  services: AppServices,
  modelId: string,
  noteIds: string[],
  outputPath: string,
  options: JobOptions = {},
): Promise<void> {
  const { engine, databases } = services;
  return enqueueNoteWrite(services, async () => {
    const notes = await createNoteRowSource(databases.user, modelId, noteIds);
    await engine.runJob(
      'exportBcf',
      { outputPath },
      { ...options, provideRows: () => notes.readNextPage() },
    );
    await setExportDate(databases.user, modelId, noteIds, new Date().toISOString());
  });
}
