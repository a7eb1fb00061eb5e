/** Keeps the Library's table and its store in step. */
import {
  deleteModelFile,
  insertModelFile,
  listModelFiles,
  updateModelFile,
  type ModelFileChanges,
  type NewModelFile,
} from '../../database/library/libraryDao';
import type { ModelFile } from '../../database/library/modelFile';
import type { AppServices } from '../../services/appServices';
import { useLibraryStore } from '../libraryStore';

function changeModels(change: (models: ModelFile[]) => ModelFile[]): void {
  useLibraryStore.setState(({ models }) => ({
    models: change(models).sort((a, b) => Date.parse(b.openedAt) - Date.parse(a.openedAt)),
  }));
}

export function findEntry(modelId: string): ModelFile | undefined {
  return useLibraryStore.getState().models.find((model) => model.id === modelId);
}

export async function loadEntries({ databases }: AppServices): Promise<ModelFile[]> {
  const models = await listModelFiles(databases.user);
  useLibraryStore.setState({ models });
  return models;
}

export async function addEntry({ databases }: AppServices, file: NewModelFile): Promise<ModelFile> {
  const model = await insertModelFile(databases.user, file);
  changeModels((models) => [model, ...models]);
  return model;
}

export async function updateEntry(
  { databases }: AppServices,
  modelId: string,
  changes: ModelFileChanges,
): Promise<void> {
  // The store changes first, so that a failure shows even when a full disk cannot record it.
  changeModels((models) =>
    models.map((model) => (model.id === modelId ? { ...model, ...changes } : model)),
  );
  await updateModelFile(databases.user, modelId, changes);
}

export async function deleteEntry({ databases }: AppServices, modelId: string): Promise<void> {
  await deleteModelFile(databases.user, modelId);
  changeModels((models) => models.filter((model) => model.id !== modelId));
}
