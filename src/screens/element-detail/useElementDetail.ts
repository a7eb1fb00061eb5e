import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { ElementDetail } from '../../database/element-detail/elementDetail';
import { getElementDetail } from '../../database/element-detail/elementDetailDao';
import { useServices } from '../../services/servicesContext';
import { useUnitDisplay } from '../../store/useUnitDisplay';
import { buildDetailSections } from './buildDetailSections';
import type { DetailSection } from './detailSection';

interface DetailContent {
  detail: ElementDetail;
  sections: DetailSection[];
}

export function useElementDetail(
  modelId: string,
  entityId: number,
): UseQueryResult<DetailContent | null> {
  const { cache } = useServices().databases;
  const units = useUnitDisplay(modelId);
  return useQuery({
    queryKey: ['elementDetail', modelId, entityId],
    queryFn: () => getElementDetail(cache, modelId, entityId),
    select: useCallback(
      (detail: ElementDetail | null) =>
        detail && { detail, sections: buildDetailSections(detail, units) },
      [units],
    ),
    placeholderData: keepPreviousData,
  });
}
