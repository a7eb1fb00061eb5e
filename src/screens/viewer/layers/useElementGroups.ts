import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import { listShapeGroups, type Grouping } from '../../../database/viewer/shapeGroupDao';
import { useServices } from '../../../services/servicesContext';
import { useSettingsStore } from '../../../store/settingsStore';
import { useMeshBuildStore } from '../../../store/viewer/meshBuildStore';
import { buildElementGroups, type ElementGroup } from './elementGroups';

/** Groups the drawn elements of those models whose shapes are built. No grouping gives no groups. */
export function useElementGroups(
  modelIds: readonly string[],
  grouping: Grouping | null,
): UseQueryResult<ElementGroup[]> {
  const { cache } = useServices().databases;
  const isMetric = useSettingsStore((settings) => settings.lengthUnit === 'metric');
  const builtModelIds = useMeshBuildStore(
    useShallow((builds) => modelIds.filter((modelId) => builds[modelId]?.status === 'ready')),
  );
  return useQuery({
    queryKey: ['elementGroups', grouping, isMetric, ...builtModelIds],
    queryFn: async () => {
      if (!grouping) return [];
      const groups = await Promise.all(
        builtModelIds.map((modelId) => listShapeGroups(cache, modelId, grouping)),
      );
      return buildElementGroups(groups.flat(), grouping.kind, isMetric);
    },
    // The model keeps its last colours until the next ones are ready, and does not flash.
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: Infinity,
  });
}
