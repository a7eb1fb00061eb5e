// PLACEHOLDER: the signature is final.
import type { ModelInputFiles } from '../../database/library/modelFile';
import type { AppServices } from '../../services/appServices';

export async function getModelInputFiles(
  _services: AppServices,
  modelId: string,
): Promise<ModelInputFiles> {
  throw new Error(`Model ${modelId} is not ready.`);
}
