import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { listAncestors } from '../../../database/compare/counterpartDao';
import { useServices } from '../../../services/servicesContext';
import { useOutline } from '../../tree/useOutline';
import { getOutlinePath } from './outlinePath';

/**
 * A model's whole outline. Whenever `entityId` changes, it expands the branches above that entity
 * one by one, and then calls `onReveal` with the index of its row.
 */
export function useRevealedOutline(
  modelId: string,
  entityId: number | null,
  onReveal: (rowIndex: number) => void,
): ReturnType<typeof useOutline> {
  const { cache } = useServices().databases;
  const { rowsQuery, togglePath } = useOutline(modelId, Number.MAX_SAFE_INTEGER);
  const { data: targetPath } = useQuery({
    queryKey: ['outlinePath', modelId, entityId],
    queryFn: async () =>
      entityId === null ? '' : getOutlinePath(await listAncestors(cache, modelId, entityId)),
    throwOnError: true,
  });
  const rows = rowsQuery.isFetching ? undefined : rowsQuery.data;
  const revealedPathRef = useRef('');
  const revealRow = useEffectEvent(onReveal);

  useEffect(() => {
    if (!rows || targetPath === undefined || targetPath === revealedPathRef.current) return;
    const collapsedRow = rows.find(
      ({ path, isExpanded }) => !isExpanded && targetPath.startsWith(`${path}/`),
    );
    if (collapsedRow) {
      togglePath(collapsedRow.path);
      return;
    }
    revealedPathRef.current = targetPath;
    const rowIndex = rows.findIndex(({ path }) => path === targetPath);
    if (rowIndex >= 0) revealRow(rowIndex);
  }, [rows, targetPath, togglePath]);

  return { rowsQuery, togglePath };
}
