import { useMemo, useState } from 'react';
import type { EntitySet } from '../../database/entity-set/entitySet';
import { filterEntitySet } from '../../database/entity-set/entitySetDao';
import { useElementOrder } from './elementListQueries';
import type { ListGroup } from './listLayout';

export interface ListFilter {
  searchText: string;
  setSearchText: (text: string) => void;
  className: string | null;
  setClassName: (className: string | null) => void;
  /** The groups of the unfiltered set. */
  groups: ListGroup[];
  filteredSet: EntitySet;
  /** Undefined until the first load ends. */
  matchCount: number | undefined;
}

export function useListFilter(entitySet: EntitySet): ListFilter {
  const [searchText, setSearchText] = useState('');
  const [className, setClassName] = useState<string | null>(null);
  const filteredSet = useMemo(
    () => filterEntitySet(entitySet, searchText, className),
    [entitySet, searchText, className],
  );
  const groups = useElementOrder(entitySet).data?.groups ?? [];
  const matchCount = useElementOrder(filteredSet).data?.elementCount;
  return { searchText, setSearchText, className, setClassName, groups, filteredSet, matchCount };
}
