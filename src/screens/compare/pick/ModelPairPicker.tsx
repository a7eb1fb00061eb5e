import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { IconButton } from '../../../components/common/IconButton';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { COMPARE_TEXT } from '../../../constants/text/compareText';
import { LIBRARY_TEXT } from '../../../constants/text/libraryText';
import { SIDES } from '../../../database/compare/comparison';
import { useServices } from '../../../services/servicesContext';
import { useLibraryStore } from '../../../store/libraryStore';
import { layoutStyles } from '../../../theme/layoutStyles';
import { useCompareStyles } from '../compareStyles';
import { ImportProgressBars } from '../ImportProgressBars';
import { showErrorUnlessCancelled } from '../pairTasks';
import { importFiles } from './importFiles';
import { importSamplePair } from './importSamplePair';
import { ModelSelect } from './ModelSelect';
import { useCompareRun } from './useCompareRun';
import { useModelPairForm } from './useModelPairForm';

interface ModelPairPickerProps {
  initialModelAId?: string;
  offersSamples: boolean;
  onCompared: (comparisonId: string) => void;
}

export function ModelPairPicker({
  initialModelAId,
  offersSamples,
  onCompared,
}: ModelPairPickerProps): ReactElement {
  const styles = useCompareStyles();
  const services = useServices();
  const models = useLibraryStore((state) => state.models).filter(
    ({ parseStatus, localPath }) => parseStatus !== 'failed' && localPath !== null,
  );
  const form = useModelPairForm(
    models.map(({ id }) => id),
    initialModelAId,
  );
  const { isRunning, fraction, startRun, cancelRun } = useCompareRun(onCompared);
  const fileImport = useMutation({
    mutationFn: async () => importFiles(services, await services.filePicker.pickFiles('model')),
    onSuccess: form.selectModels,
  });
  const sampleImport = useMutation({
    mutationFn: () => importSamplePair(services),
    onSuccess: ({ A, B }) => form.selectModels([A, B]),
    onError: showErrorUnlessCancelled,
  });
  const isBusy = isRunning || sampleImport.isPending;

  const openFileButtonProps = {
    icon: 'folder-open-outline',
    label: LIBRARY_TEXT.openFile,
    isDisabled: isBusy,
    onPress: () => fileImport.mutate(),
  } as const;
  const sampleButtonProps = {
    icon: 'home-outline',
    label: COMPARE_TEXT.trySamples,
    isDisabled: isBusy,
    onPress: () => sampleImport.mutate(undefined, { onSuccess: startRun }),
  } as const;

  if (models.length < 2) {
    return (
      <>
        <ImportProgressBars />
        <EmptyState
          icon="compare-horizontal"
          message={COMPARE_TEXT.needsTwoModels}
          action={
            <>
              <Button {...openFileButtonProps} />
              <Button {...sampleButtonProps} variant="quiet" />
            </>
          }
        />
      </>
    );
  }
  return (
    <>
      <Card title={COMPARE_TEXT.chooseModels} subtitle={COMPARE_TEXT.chooseModelsDetail}>
        <View style={[layoutStyles.row, styles.modelSelects]}>
          <View style={[layoutStyles.fill, layoutStyles.column]}>
            {SIDES.map((side) => (
              <ModelSelect key={side} side={side} control={form.control} models={models} />
            ))}
          </View>
          <IconButton
            variant="quiet"
            icon="swap-vertical"
            label={COMPARE_TEXT.swap}
            onPress={form.swapModels}
          />
        </View>
        <ImportProgressBars />
        {fraction === null ? (
          <View style={layoutStyles.wrappingRow}>
            <Button {...openFileButtonProps} variant="quiet" style={styles.growing} />
            <Button
              icon="compare-horizontal"
              label={COMPARE_TEXT.compare}
              isBusy={isBusy}
              onPress={form.handleSubmit(startRun)}
              style={styles.growing}
            />
          </View>
        ) : (
          <ProgressBar label={COMPARE_TEXT.comparing} fraction={fraction} onCancel={cancelRun} />
        )}
      </Card>
      {offersSamples && <Button {...sampleButtonProps} variant="text" />}
    </>
  );
}
