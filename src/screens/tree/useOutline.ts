import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../services/servicesContext';
import { useToggledSet } from '../../utils/useToggledSet';
import { listOutlineRows } from './listOutlineRows';
import type { OutlineRow } from './treeNode';
import { loadRootNodes } from './treeNodes';

interface Outline {
  rowsQuery: UseQueryResult<OutlineRow[]>;
  togglePath: (path: string) => void;
}

export function useOutline(modelId: string, maxGroupRowCount?: number): Outline {
  const { cache } = useServices().databases;
  const [toggledPaths, togglePath] = useToggledSet<string>();
  const rowsQuery = useQuery({
    queryKey: ['treeOutline', modelId, maxGroupRowCount, [...toggledPaths]],
    queryFn: async ({ client }) => {
      const rootNodes = await client.fetchQuery({
        queryKey: ['treeRoots', modelId, maxGroupRowCount],
        queryFn: () => loadRootNodes(cache, modelId, maxGroupRowCount),
        staleTime: Infinity,
      });
      return listOutlineRows(rootNodes, toggledPaths);
    },
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
  return { rowsQuery, togglePath };
}
