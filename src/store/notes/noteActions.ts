import { randomUUID } from 'expo-crypto';
import { NOTES_TEXT } from '../../constants/text/notesText';
import type { EntitySet } from '../../database/entity-set/entitySet';
import { getModelSummary } from '../../database/model/modelDao';
import { deleteNote, getNote, saveNote } from '../../database/notes/notesDao';
import type {
  BcfAttachment,
  BcfComment,
  BcfModelFile,
  EditableValues,
} from '../../engine/bcf/bcfTopic';
import { createTopic } from '../../engine/bcf/createTopic';
import {
  createNote,
  editNote,
  resolveConflicts,
  type ConflictChoice,
  type Note,
} from '../../engine/bcf/note';
import { UserFacingError } from '../../engine/userFacingError';
import type { AppServices } from '../../services/appServices';
import { getSnapshotPath } from '../../services/storagePaths';
import type { Viewpoint } from '../../viewer/viewpoint';
import { useLibraryStore } from '../libraryStore';
import { useAuthorStore } from './authorStore';
import { convertToVisualization, WHOLE_MODEL_VIEWPOINT } from './noteViewpoints';
import { enqueueNoteWrite, removeUnreferencedAttachments } from './noteWrites';

export interface NoteKey {
  modelId: string;
  /** The topic's GUID. */
  noteId: string;
}

export interface CapturedView {
  viewpoint: Viewpoint;
  /** A PNG in the temporary directory. */
  picturePath: string;
}

async function describeModelFile(
  { databases }: AppServices,
  modelId: string,
): Promise<BcfModelFile> {
  const summary = await getModelSummary(databases.cache, modelId);
  return {
    projectGuid: summary?.project?.guid ?? null,
    spatialElementGuid: null,
    fileName: useLibraryStore.getState().models.find(({ id }) => id === modelId)?.name ?? null,
    date: summary?.header.createdAt ?? null,
    reference: null,
  };
}

/** Copies the picture and does not move it, so that a failed save can be repeated. */
async function storeSnapshot(
  { files }: AppServices,
  modelId: string,
  picturePath: string,
): Promise<BcfAttachment> {
  const path = getSnapshotPath(modelId, `${randomUUID()}.png`);
  await files.writeBase64(path, await files.readBase64(picturePath));
  const info = await files.getInfo(path);
  if (!info) throw new Error(`No snapshot was written to ${path}.`);
  return { path, sizeBytes: info.sizeBytes, fileName: 'snapshot.png', isShared: false };
}

/** `view` is null when the model cannot be drawn. Resolves to the new note's GUID. */
export function addNote(
  services: AppServices,
  values: EditableValues,
  elements: EntitySet,
  view: CapturedView | null,
): Promise<string> {
  const { modelId } = elements;
  const { user, cache } = services.databases;
  return enqueueNoteWrite(services, async () => {
    const viewpoint = {
      guid: randomUUID(),
      index: null,
      visualization: await convertToVisualization(
        cache,
        view?.viewpoint ?? WHOLE_MODEL_VIEWPOINT,
        elements,
      ),
      snapshot: view && (await storeSnapshot(services, modelId, view.picturePath)),
    };
    const topic = createTopic({
      ...values,
      guid: randomUUID(),
      creationDate: new Date().toISOString(),
      creationAuthor: useAuthorStore.getState().authorName,
      modelFiles: [await describeModelFile(services, modelId)],
      viewpoints: [viewpoint],
    });
    await saveNote(user, modelId, createNote(topic));
    return topic.guid;
  });
}

export async function loadNote(
  { databases }: AppServices,
  { modelId, noteId }: NoteKey,
): Promise<Note> {
  const note = await getNote(databases.user, modelId, noteId);
  if (!note) throw new UserFacingError(NOTES_TEXT.notFound);
  return note;
}

function updateNote(
  services: AppServices,
  key: NoteKey,
  update: (note: Note, date: string) => Note,
): Promise<void> {
  return enqueueNoteWrite(services, async () => {
    const note = update(await loadNote(services, key), new Date().toISOString());
    await saveNote(services.databases.user, key.modelId, note);
  });
}

export function changeNote(
  services: AppServices,
  key: NoteKey,
  values: Partial<EditableValues>,
): Promise<void> {
  const { authorName } = useAuthorStore.getState();
  return updateNote(services, key, (note, date) => editNote(note, values, authorName, date));
}

export function resolveNoteConflicts(
  services: AppServices,
  key: NoteKey,
  choice: ConflictChoice,
): Promise<void> {
  return updateNote(services, key, (note, date) => resolveConflicts(note, choice, date));
}

export function addComment(services: AppServices, key: NoteKey, text: string): Promise<void> {
  return updateNote(services, key, (note, date) => {
    const comment: BcfComment = {
      guid: randomUUID(),
      date,
      author: useAuthorStore.getState().authorName,
      text,
      viewpointGuid: null,
      modifiedDate: null,
      modifiedAuthor: null,
    };
    return { ...note, topic: { ...note.topic, comments: [...note.topic.comments, comment] } };
  });
}

export function removeNote(services: AppServices, { modelId, noteId }: NoteKey): Promise<void> {
  return enqueueNoteWrite(services, async () => {
    await deleteNote(services.databases.user, modelId, noteId);
    await removeUnreferencedAttachments(services, modelId);
  });
}
