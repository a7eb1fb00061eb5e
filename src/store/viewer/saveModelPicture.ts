import { listSpaceIds } from '../../database/viewer/viewerDao';
import type { AppServices } from '../../services/appServices';
import { LIGHT_SCENE_COLORS } from '../../theme/sceneColors';
import type { ModelPicture } from '../../viewer/modelPicture';
import type { CameraPose } from '../../viewer/viewpoint';
import { classifyGeometryError } from './classifyGeometryError';
import { ensureShapes } from './meshBuildActions';

interface ModelPictureOptions {
  /** The elements to frame, in a ghost of the rest. */
  entityIds?: readonly number[];
  signal?: AbortSignal;
}

/**
 * Writes a PNG of a model with no view on screen, and builds its shapes first if need be. Resolves
 * to the picture's camera, or to null when there is no shape.
 */
export async function saveModelPicture(
  services: AppServices,
  modelId: string,
  path: string,
  { entityIds = [], signal }: ModelPictureOptions,
): Promise<CameraPose | null> {
  const { shapeCount, byteLength, focusBounds } = await ensureShapes(services, modelId);
  if (shapeCount === 0) return null;
  const spaceIds = await listSpaceIds(services.databases.cache, modelId);
  const picture: ModelPicture = {
    mesh: { modelId, byteLength, focusBounds },
    appearance: {
      colors: LIGHT_SCENE_COLORS,
      styleRules: [
        { modelId, visibility: entityIds.length > 0 ? 'ghost' : 'solid' },
        { modelId, ids: spaceIds, visibility: 'hidden' },
        { modelId, ids: entityIds, visibility: 'solid', isSelected: true },
      ],
    },
    framedIds: entityIds,
  };
  try {
    return await services.pictures.writeModelPicture(picture, path, signal);
  } catch (error) {
    throw classifyGeometryError(error);
  }
}
