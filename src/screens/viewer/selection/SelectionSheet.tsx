import BottomSheet, {
  BottomSheetView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { VIEWER_TEXT } from '../../../constants/text/viewerText';
import { clearSelection } from '../viewerCommands';
import { useViewer } from '../viewerContext';
import { SHEET_HEIGHT } from '../viewerLayout';
import { SelectionActions, type SelectedEntity } from './SelectionActions';
import { SelectionCaption } from './SelectionCaption';
import { useSelectionStyles } from './selectionStyles';
import { useUncoveredPick } from './useUncoveredPick';

// The library's own background and handle announce themselves as sliders that have no value.

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useSelectionStyles().sheet]} />;
}

function SheetHandle(): ReactElement {
  return <View style={useSelectionStyles().sheetHandle} />;
}

export function SelectionSheet(entity: SelectedEntity): ReactElement {
  const styles = useSelectionStyles();
  const viewer = useViewer();
  useUncoveredPick({ right: 0, bottom: SHEET_HEIGHT });
  return (
    <BottomSheet
      enablePanDownToClose
      accessible={false}
      accessibilityRole="summary"
      accessibilityLabel={VIEWER_TEXT.selection.label}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onClose={() => clearSelection(viewer)}
    >
      <BottomSheetView>
        <SelectionCaption {...entity} />
        <View style={styles.actions}>
          <SelectionActions {...entity} />
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
}
