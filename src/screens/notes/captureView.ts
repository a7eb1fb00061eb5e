import { randomUUID } from 'expo-crypto';
import type { EntitySet } from '../../database/entity-set/entitySet';
import { listIdsWithParts } from '../../database/viewer/viewerDao';
import type { AppServices } from '../../services/appServices';
import { getTemporaryPath } from '../../services/storagePaths';
import type { CapturedView } from '../../store/notes/noteActions';
import { WHOLE_MODEL_VIEWPOINT } from '../../store/notes/noteViewpoints';
import { saveModelPicture } from '../../store/viewer/saveModelPicture';
import type { Viewer } from '../viewer/viewerContext';
import { readViewpoint } from '../viewer/viewpoints';

function createPicturePath(): string {
  return getTemporaryPath(`${randomUUID()}.png`);
}

export async function captureViewer(
  { databases }: AppServices,
  viewer: Viewer,
  saveViewPicture: (path: string) => Promise<void>,
): Promise<CapturedView> {
  const picturePath = createPicturePath();
  const viewpoint = await readViewpoint(viewer, databases.cache);
  await saveViewPicture(picturePath);
  return { viewpoint, picturePath };
}

/** Draws `elements` off screen, or the whole model for an empty set. Null if it has no shapes. */
export async function captureElements(
  services: AppServices,
  elements: EntitySet,
): Promise<CapturedView | null> {
  const picturePath = createPicturePath();
  const ids = await listIdsWithParts(services.databases.cache, elements);
  const camera = await saveModelPicture(services, elements.modelId, picturePath, {
    entityIds: ids,
  });
  if (!camera) return null;
  return { viewpoint: { ...WHOLE_MODEL_VIEWPOINT, camera, isXray: ids.length > 0 }, picturePath };
}
