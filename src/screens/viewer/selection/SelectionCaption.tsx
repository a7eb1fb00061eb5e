import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { VIEWER_TEXT } from '../../../constants/text/viewerText';
import { getElementCaption } from '../../../database/viewer/viewerDao';
import { useServices } from '../../../services/servicesContext';
import { useModelFile } from '../../../store/libraryStore';
import { layoutStyles } from '../../../theme/layoutStyles';
import { addLineBreakHints } from '../../../utils/addLineBreakHints';
import { getClassLabel } from '../../../utils/classLabels';
import { formatEntityName } from '../../../utils/formatEntityName';
import { clearSelection } from '../viewerCommands';
import { useViewer } from '../viewerContext';
import type { SelectedEntity } from './SelectionActions';
import { useSelectionStyles } from './selectionStyles';

const TEXT = VIEWER_TEXT.selection;

/** The name and type, with the storey, and with the model when several are shown. */
export function SelectionCaption({ modelId, entityId }: SelectedEntity): ReactElement {
  const styles = useSelectionStyles();
  const { cache } = useServices().databases;
  const viewer = useViewer();
  const modelName = useModelFile(modelId)?.name;
  const { data: caption } = useQuery({
    queryKey: ['elementCaption', modelId, entityId],
    queryFn: () => getElementCaption(cache, modelId, entityId),
    placeholderData: keepPreviousData,
    throwOnError: true,
  });
  const facts = caption && [
    getClassLabel(caption.className),
    caption.className,
    caption.storeyName,
  ];

  return (
    <View style={styles.caption}>
      <View aria-live="polite" style={layoutStyles.fill}>
        <AppText variant="heading" numberOfLines={2}>
          {caption && addLineBreakHints(formatEntityName(caption))}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {facts?.filter(Boolean).join(' · ')}
        </AppText>
        {viewer.modelIds.length > 1 && (
          <AppText variant="captionLabel" color="primary" numberOfLines={1}>
            {modelName}
          </AppText>
        )}
      </View>
      <IconButton icon="close" label={TEXT.clear} onPress={() => clearSelection(viewer)} />
    </View>
  );
}
