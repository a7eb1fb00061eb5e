// PLACEHOLDER: the signatures are final.
import type { AppServices } from '../../services/appServices';
import type { ExternalFile } from '../../services/fileExchange';

export async function importModels(
  _services: AppServices,
  _files: ExternalFile[],
): Promise<string | null> {
  return null;
}
export async function addGeneratedModel(
  _services: AppServices,
  _name: string,
  _writeFile: (path: string) => Promise<unknown>,
): Promise<string | null> {
  return null;
}
export async function openModel(_services: AppServices, _modelId: string): Promise<boolean> {
  return false;
}
export async function cancelImport(_modelId: string): Promise<void> {}
export async function removeModel(_services: AppServices, _modelId: string): Promise<void> {}
