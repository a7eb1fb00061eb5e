import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { listElementChanges } from '../../../database/compare/compareDao';
import {
  getOtherSide,
  type Comparison,
  type ElementChange,
  type Side,
  type SideEntity,
} from '../../../database/compare/comparison';
import { matchEntity } from '../../../database/compare/counterpartDao';
import { listEntityRows, type EntityRow } from '../../../database/entity-set/entitySetDao';
import type { Databases, SqlDatabase } from '../../../database/sqlDatabase';
import { createEntitySetOfIds, listIdsWithParts } from '../../../database/viewer/viewerDao';
import { useServices } from '../../../services/servicesContext';
import { COMPARISONS_KEY } from '../useComparison';

interface SelectionRequest extends SideEntity {
  /** True for a tap in 3D, after which the camera stays where it is. */
  isInView?: boolean;
}

export interface Selection extends SelectionRequest {
  entity: EntityRow;
  isElement: boolean;
  /** Null for a model in which no entity can be matched to it by GUID. */
  entityIds: Record<Side, number | null>;
  /** The entity with its parts, since a stair or a roof may have no shape of its own. */
  shapeIds: Record<Side, number[]>;
  changes: ElementChange[];
}

export interface SyncedSelection {
  selection: Selection | null;
  selectEntity: (request: SelectionRequest | null) => void;
}

async function listShapeIds(
  cache: SqlDatabase,
  modelId: string,
  id: number | null,
): Promise<number[]> {
  return id === null ? [] : listIdsWithParts(cache, createEntitySetOfIds(modelId, [id]));
}

async function resolveSelection(
  { cache, user }: Databases,
  { id: comparisonId, modelIds }: Comparison,
  request: SelectionRequest,
): Promise<Selection | null> {
  const { side, id } = request;
  const [entity] = await listEntityRows(cache, modelIds[side], [id]);
  if (!entity) return null;
  const otherModelId = modelIds[getOtherSide(side)];
  const { isElement, counterpartId } = await matchEntity(cache, modelIds[side], id, otherModelId);
  const entityIds = side === 'A' ? { A: id, B: counterpartId } : { A: counterpartId, B: id };
  return {
    ...request,
    entity,
    isElement,
    entityIds,
    shapeIds: {
      A: await listShapeIds(cache, modelIds.A, entityIds.A),
      B: await listShapeIds(cache, modelIds.B, entityIds.B),
    },
    changes: await listElementChanges(user, comparisonId, { side, id, guid: entity.guid }),
  };
}

/** One selection for both models: selecting an entity selects the other model's of the same GUID. */
export function useSyncedSelection(
  comparison: Comparison,
  initialEntity?: SideEntity,
): SyncedSelection {
  const { databases } = useServices();
  const [request, selectEntity] = useState<SelectionRequest | null>(initialEntity ?? null);
  const { data = null } = useQuery({
    queryKey: [COMPARISONS_KEY, comparison.id, 'selection', request],
    queryFn: () => request && resolveSelection(databases, comparison, request),
    placeholderData: keepPreviousData,
    throwOnError: true,
  });
  return { selection: data, selectEntity };
}
