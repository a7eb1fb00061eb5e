import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { listChanges } from '../../../database/compare/compareDao';
import type { ChangeKind, ElementChange } from '../../../database/compare/comparison';
import { useServices } from '../../../services/servicesContext';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { COMPARISONS_KEY } from '../useComparison';

const PAGE_ROW_COUNT = 50;

export function useChanges(
  comparisonId: string,
  kind: ChangeKind,
  searchText: string,
): UseInfiniteQueryResult<ElementChange[]> {
  const { user } = useServices().databases;
  const searchTerm = useDebouncedValue(searchText);
  return useInfiniteQuery({
    queryKey: [COMPARISONS_KEY, comparisonId, 'changes', kind, searchTerm],
    initialPageParam: 0,
    queryFn: ({ pageParam: offset }) =>
      listChanges(user, comparisonId, { kind, searchTerm, offset, limit: PAGE_ROW_COUNT }),
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === PAGE_ROW_COUNT ? pages.length * PAGE_ROW_COUNT : null,
    select: ({ pages }) => pages.flat(),
  });
}
