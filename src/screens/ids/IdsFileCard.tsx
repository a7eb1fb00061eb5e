import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ProgressBar } from '../../components/common/ProgressBar';
import { IDS_TEXT } from '../../constants/text/idsText';
import type { IdsFile } from '../../database/ids/idsFileDao';
import type { IdsRun } from '../../database/ids/idsRunDao';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useServices } from '../../services/servicesContext';
import { removeIdsFile } from '../../store/ids/idsFileActions';
import type { IdsProgress } from '../../store/ids/idsProgressStore';
import { layoutStyles } from '../../theme/layoutStyles';
import { useLayout } from '../../theme/useLayout';
import { formatDateTime } from '../../utils/formatDate';
import { useIdsStyles } from './idsStyles';
import { RemoveButton } from './RemoveButton';
import { RunSummary } from './RunSummary';

interface IdsFileCardProps {
  file: IdsFile;
  /** The file's stored run on the open model. */
  run: IdsRun | undefined;
  /** Defined while this file runs. */
  progress: IdsProgress | undefined;
  canRun: boolean;
  onRun: () => void;
}

export function IdsFileCard({
  file,
  run,
  progress,
  canRun,
  onRun,
}: IdsFileCardProps): ReactElement {
  const services = useServices();
  const navigation = useRootNavigation();
  const styles = useIdsStyles();
  const buttonStyle = useLayout().isWide ? null : styles.growingButton;
  const buttons = (
    <View style={layoutStyles.wrappingRow}>
      {run && (
        <Button
          label={IDS_TEXT.viewResults}
          onPress={() => navigation.push('IdsRun', { runId: run.id })}
          style={buttonStyle}
        />
      )}
      <Button
        label={run ? IDS_TEXT.runAgain : IDS_TEXT.run}
        icon={run ? undefined : 'play'}
        variant={run ? 'quiet' : 'primary'}
        isDisabled={!canRun}
        onPress={onRun}
        style={buttonStyle}
      />
    </View>
  );
  return (
    <Card
      title={file.title}
      subtitle={IDS_TEXT.fileFacts(file.specificationCount, file.fileName)}
      actions={
        <RemoveButton
          label={IDS_TEXT.removeFile(file.title)}
          dialogTitle={IDS_TEXT.removeFileTitle}
          dialogMessage={IDS_TEXT.removeFileMessage(file.title)}
          isDisabled={progress !== undefined}
          onRemove={() => removeIdsFile(services, file)}
        />
      }
      footer={
        progress ? (
          <ProgressBar
            fraction={progress.fraction}
            label={IDS_TEXT.running}
            onCancel={progress.cancelRun}
          />
        ) : (
          buttons
        )
      }
    >
      {file.description !== null && <AppText numberOfLines={3}>{file.description}</AppText>}
      {run ? (
        <RunSummary run={run} />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {IDS_TEXT.notRun(formatDateTime(file.importedAt))}
        </AppText>
      )}
    </Card>
  );
}
