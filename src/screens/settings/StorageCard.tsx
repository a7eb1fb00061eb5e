import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { LabelValue } from '../../components/common/LabelValue';
import { QueryState } from '../../components/common/QueryState';
import { SETTINGS_TEXT } from '../../constants/text/settingsText';
import { closeModelScreens } from '../../navigation/modelNavigation';
import { useServices } from '../../services/servicesContext';
import { clearCache, measureStorage } from '../../store/library/storageActions';
import { formatFileSize } from '../../utils/formatNumber';
import { showNotice } from '../../utils/showNotice';

export function StorageCard(): ReactElement {
  const services = useServices();
  const usageQuery = useQuery({
    queryKey: ['storageUsage'],
    queryFn: () => measureStorage(services),
  });
  const clearing = useMutation({
    mutationFn: () => clearCache(services),
    // The screens under Settings would be left without their rows.
    onMutate: closeModelScreens,
    onSuccess: () => showNotice('pass', SETTINGS_TEXT.cacheCleared),
    onSettled: () => usageQuery.refetch(),
  });
  return (
    <Card title={SETTINGS_TEXT.storage} icon="database-outline">
      <QueryState query={usageQuery}>
        {({ modelBytes, cacheBytes }) => (
          <>
            <LabelValue label={SETTINGS_TEXT.models} value={formatFileSize(modelBytes)} />
            <LabelValue label={SETTINGS_TEXT.cache} value={formatFileSize(cacheBytes)} />
          </>
        )}
      </QueryState>
      <Button
        label={SETTINGS_TEXT.clearCache}
        variant="quiet"
        isBusy={clearing.isPending}
        onPress={() => clearing.mutate()}
      />
      <AppText variant="caption" color="textSecondary">
        {SETTINGS_TEXT.clearCacheHint}
      </AppText>
    </Card>
  );
}
