import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listQuantityRows, type QuantityFilter } from '../../database/quantities/quantitiesDao';
import type { QuantityRow } from '../../database/quantities/quantityRows';
import { getGeometryCache } from '../../database/viewer/shapeDao';
import { useServices } from '../../services/servicesContext';
import { useMeshBuildStore } from '../../store/viewer/meshBuildStore';

interface Quantities {
  rows: QuantityRow[];
  hasShapes: boolean;
}

/** Reads again when the model's shapes have been built. */
export function useQuantities(modelId: string, filter: QuantityFilter): UseQueryResult<Quantities> {
  const { cache } = useServices().databases;
  const isBuildReady = useMeshBuildStore((builds) => builds[modelId]?.status === 'ready');
  return useQuery({
    queryKey: ['quantities', modelId, filter, isBuildReady],
    queryFn: async () => ({
      hasShapes: (await getGeometryCache(cache, modelId)) !== null,
      rows: await listQuantityRows(cache, modelId, filter),
    }),
    placeholderData: keepPreviousData,
  });
}
