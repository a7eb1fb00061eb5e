import { UserFacingError } from '../../../engine/userFacingError';
import type { AppServices } from '../../../services/appServices';
import type { ExternalFile } from '../../../services/fileExchange';
import { importModels } from '../../../store/library/libraryActions';
import { useLibraryStore } from '../../../store/libraryStore';

/**
 * Resolves to the ids of the new models that are ready, oldest first. The Library, which would show
 * a failed entry, is out of sight here, so a failure rejects.
 */
export async function importFiles(services: AppServices, files: ExternalFile[]): Promise<string[]> {
  const earlierIds = new Set(useLibraryStore.getState().models.map(({ id }) => id));
  await importModels(services, files);
  const newModels = useLibraryStore.getState().models.filter(({ id }) => !earlierIds.has(id));
  for (const { parseError, parseErrorDetail, name } of newModels) {
    if (parseError) throw new UserFacingError(parseError, parseErrorDetail ?? name);
  }
  return newModels
    .filter(({ parseStatus }) => parseStatus === 'ready')
    .map(({ id }) => id)
    .sort((first, second) => Number(first) - Number(second));
}
