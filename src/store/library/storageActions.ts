// PLACEHOLDER: the signatures are final.
import type { AppServices } from '../../services/appServices';

export interface StorageUsage {
  modelBytes: number;
  cacheBytes: number;
}
export async function clearCache(_services: AppServices): Promise<void> {}
export async function measureStorage(_services: AppServices): Promise<StorageUsage> {
  return { modelBytes: 0, cacheBytes: 0 };
}
