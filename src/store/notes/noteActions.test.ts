import { beforeEach, expect, it, vi } from 'vitest';
import { listNoteSummaries } from '../../database/notes/notesDao';
import { createEntitySetOfIds } from '../../database/viewer/viewerDao';
import {
  createBcf21Files,
  FULL_BCF_30_FILES,
  TOPIC_GUID,
  WALL_GUID,
  zipFiles,
  type ArchiveFiles,
} from '../../engine/bcf/testing/bcfFixtures';
import { createStepText } from '../../engine/testing/stepFixtures';
import type { TestServices } from '../../services/testing/testServices';
import { openModel } from '../library/libraryActions';
import { clearCache } from '../library/storageActions';
import { importContent, launchApp } from '../library/testing/libraryFixture';
import { setAuthorName } from './authorStore';
import { exportBcfFile, importBcfFile } from './bcfActions';
import { addComment, addNote, changeNote, loadNote, removeNote } from './noteActions';
import { findComponents } from './noteViewpoints';

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('react-native-mmkv', () => import('../library/testing/standInMmkv'));

const IMPORTED_NOTE_KEY = { modelId: '1', noteId: TOPIC_GUID };
const WALL_ID = 7;

let services: TestServices;

function importWallModel(wallId: number) {
  return importContent(
    services,
    createStepText([`#${wallId}=IFCWALL('${WALL_GUID}',$,'Gable',$,$,$,$,$,$);`]),
  );
}

function importArchive(files: ArchiveFiles) {
  return importBcfFile(services, '1', services.files.addExternalFile('notes.bcf', zipFiles(files)));
}

function addWallNote() {
  const values = { title: 'Damp', description: '', status: 'Open', priority: 'High' };
  return addNote(services, values, createEntitySetOfIds('1', [WALL_ID]), null);
}

async function findNoteElements(modelId: string, noteId: string) {
  const { topic } = await loadNote(services, { modelId, noteId });
  return findComponents(
    services.databases.cache,
    modelId,
    topic.viewpoints[0].visualization?.selection ?? [],
  );
}

async function readStoredState() {
  return {
    notes: await listNoteSummaries(services.databases.user, '1'),
    paths: services.files.listPaths(),
  };
}

beforeEach(async () => {
  services = await launchApp();
  await importWallModel(WALL_ID);
  setAuthorName('site@example.com');
});

it('a note keeps its wall after Clear Cache and a new parse', async () => {
  const noteId = await addWallNote();
  await clearCache(services);
  await openModel(services, '1');
  expect(await findNoteElements('1', noteId)).toEqual({ ids: [WALL_ID], missingCount: 0 });
});

it('an exported note finds its wall in a revision with other record ids', async () => {
  const noteId = await addWallNote();
  await exportBcfFile(services, '1', [noteId], 'export.bcf');
  const content = Buffer.from(await services.files.readBase64('export.bcf'), 'base64');
  await importWallModel(99);
  await importBcfFile(services, '2', services.files.addExternalFile('notes.bcf', content));
  expect(await findNoteElements('2', noteId)).toEqual({ ids: [99], missingCount: 0 });
});

it('a second import of a file keeps local edits and comments, and adds nothing', async () => {
  await importArchive(createBcf21Files());
  await changeNote(services, IMPORTED_NOTE_KEY, { status: 'Resolved' });
  await addComment(services, IMPORTED_NOTE_KEY, 'Filled');
  const fileCount = services.files.listPaths().length;

  expect(await importArchive(createBcf21Files())).toMatchObject({
    addedCount: 0,
    updatedCount: 0,
    conflictCount: 0,
  });
  const { notes, paths } = await readStoredState();
  expect(notes).toMatchObject([{ status: 'Resolved', commentCount: 2, hasConflict: 0 }]);
  expect(paths).toHaveLength(fileCount);
});

it('an import marks a note that was changed on both sides', async () => {
  await importArchive(FULL_BCF_30_FILES);
  await changeNote(services, IMPORTED_NOTE_KEY, { title: 'Duct hits gable' });
  expect(await importArchive(createBcf21Files())).toMatchObject({ conflictCount: 1 });
  expect((await readStoredState()).notes).toMatchObject([
    { title: 'Duct hits gable', hasConflict: 1 },
  ]);
});

it('a file with one broken topic changes nothing', async () => {
  const initialState = await readStoredState();
  await expect(
    importArchive({ ...createBcf21Files(), 'second/markup.bcf': '<Markup>' }),
  ).rejects.toThrow('readable BCF');
  expect(await readStoredState()).toEqual(initialState);
});

it('an import that cannot be saved leaves no attachments', async () => {
  const initialState = await readStoredState();
  vi.spyOn(services.databases.user, 'runAsync').mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(importArchive(FULL_BCF_30_FILES)).rejects.toThrow('disk I/O error');
  expect(await readStoredState()).toEqual(initialState);
});

it('deleting a note deletes its attachments', async () => {
  const initialState = await readStoredState();
  await importArchive(FULL_BCF_30_FILES);
  await removeNote(services, IMPORTED_NOTE_KEY);
  expect(await readStoredState()).toEqual(initialState);
});
