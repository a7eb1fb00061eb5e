import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { VIEWER_TEXT } from '../../../constants/text/viewerText';
import { useModelFile } from '../../../store/libraryStore';
import { useLayout } from '../../../theme/useLayout';
import { ElementDetailView } from '../../element-detail/ElementDetailView';
import { clearSelection } from '../viewerCommands';
import { useViewer } from '../viewerContext';
import { getPortraitPanelHeight, getSidePanelWidth } from '../viewerLayout';
import { SelectionActions, type SelectedEntity } from './SelectionActions';
import { useSelectionStyles } from './selectionStyles';
import { useUncoveredPick } from './useUncoveredPick';

const TEXT = VIEWER_TEXT.selection;

/** It lies over the view and does not resize it, so the model stays still for a double click. */
export function SelectionSidePanel(entity: SelectedEntity): ReactElement {
  const styles = useSelectionStyles();
  const viewer = useViewer();
  const modelName = useModelFile(entity.modelId)?.name;
  const width = getSidePanelWidth(viewer.size);
  const { isLandscape } = useLayout();
  const windowHeight = useWindowDimensions().height;
  const height = isLandscape
    ? viewer.size.height
    : getPortraitPanelHeight(viewer.size, windowHeight);
  useUncoveredPick({ width, height });
  return (
    <View
      role="region"
      aria-label={TEXT.label}
      style={[styles.sidePanel, !isLandscape && styles.portraitPanel, { width, height }]}
    >
      <View style={[styles.actions, styles.ruled]}>
        <SelectionActions {...entity} />
        <IconButton icon="close" label={TEXT.clear} onPress={() => clearSelection(viewer)} />
      </View>
      {viewer.modelIds.length > 1 && (
        <AppText variant="captionLabel" color="primary" numberOfLines={1} style={styles.modelName}>
          {modelName}
        </AppText>
      )}
      <ElementDetailView {...entity} canShowIn3d={false} />
    </View>
  );
}
