/** Converts between the viewer's viewpoints, which hold record ids, and BCF's, which hold GUIDs. */
import type { EntitySet } from '../../database/entity-set/entitySet';
import {
  findEntitiesByGuid,
  listEntityGuids,
  type GuidMatches,
} from '../../database/notes/noteElementDao';
import type { SqlDatabase } from '../../database/sqlDatabase';
import { createEntitySetOfIds } from '../../database/viewer/viewerDao';
import type { BcfComponent, BcfVisualization } from '../../engine/bcf/bcfViewpoint';
import type { Viewpoint } from '../../viewer/viewpoint';

export const WHOLE_MODEL_VIEWPOINT: Viewpoint = {
  camera: null,
  clippingPlanes: [],
  selectedIds: [],
  isVisibleByDefault: true,
  exceptionIds: [],
  areSpacesVisible: false,
  isXray: false,
};

async function listComponents(cache: SqlDatabase, entitySet: EntitySet): Promise<BcfComponent[]> {
  const guids = await listEntityGuids(cache, entitySet);
  return guids.map((ifcGuid) => ({ ifcGuid }));
}

export function findComponents(
  cache: SqlDatabase,
  modelId: string,
  components: BcfComponent[],
): Promise<GuidMatches> {
  const guids = components.flatMap(
    ({ ifcGuid, authoringToolId }) => ifcGuid ?? authoringToolId ?? [],
  );
  return findEntitiesByGuid(cache, modelId, guids);
}

/** `elements` becomes the selection. */
export async function convertToVisualization(
  cache: SqlDatabase,
  viewpoint: Viewpoint,
  elements: EntitySet,
): Promise<BcfVisualization> {
  return {
    camera: viewpoint.camera,
    selection: await listComponents(cache, elements),
    isVisibleByDefault: viewpoint.isVisibleByDefault,
    exceptions: await listComponents(
      cache,
      createEntitySetOfIds(elements.modelId, viewpoint.exceptionIds),
    ),
    isXray: viewpoint.isXray,
    areSpacesVisible: viewpoint.areSpacesVisible,
    areSpaceBoundariesVisible: false,
    areOpeningsVisible: false,
    coloring: [],
    lines: [],
    clippingPlanes: viewpoint.clippingPlanes,
    bitmaps: [],
  };
}

export async function convertToViewpoint(
  cache: SqlDatabase,
  modelId: string,
  visualization: BcfVisualization,
): Promise<Viewpoint> {
  const { camera, clippingPlanes, isVisibleByDefault, areSpacesVisible, isXray } = visualization;
  const selection = await findComponents(cache, modelId, visualization.selection);
  const exceptions = await findComponents(cache, modelId, visualization.exceptions);
  return {
    camera,
    clippingPlanes,
    selectedIds: selection.ids,
    isVisibleByDefault,
    exceptionIds: exceptions.ids,
    areSpacesVisible,
    isXray,
  };
}
