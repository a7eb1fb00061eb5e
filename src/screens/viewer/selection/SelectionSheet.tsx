import BottomSheet, {
  BottomSheetView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { VIEWER_TEXT } from '../../../constants/text/viewerText';
import { clearSelection } from '../viewerCommands';
import { useViewer } from '../viewerContext';
import { SHEET_HEIGHT } from '../viewerLayout';
import { SelectionActions, type SelectedEntity } from './SelectionActions';
import { SelectionCaption } from './SelectionCaption';
import { useSelectionStyles } from './selectionStyles';
import { useUncoveredPick } from './useUncoveredPick';

const CLOSED_INDEX = -1;

// The library's own background and handle announce themselves as sliders that have no value.

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useSelectionStyles().sheet]} />;
}

function SheetHandle(): ReactElement {
  return <View style={useSelectionStyles().sheetHandle} />;
}

/** The library's `onClose` follows an animation, and a sheet that is dragged right off has none. */
function useSheetIndex(onClose: () => void): SharedValue<number> {
  const isFocused = useIsFocused();
  const index = useSharedValue(CLOSED_INDEX);
  useAnimatedReaction(
    () => index.value <= CLOSED_INDEX,
    (isClosed, wasClosed) => {
      if (isFocused && isClosed && wasClosed === false) scheduleOnRN(onClose);
    },
  );
  return index;
}

export function SelectionSheet(entity: SelectedEntity): ReactElement {
  const styles = useSelectionStyles();
  const viewer = useViewer();
  useUncoveredPick({ width: viewer.size.width, height: SHEET_HEIGHT });
  const animatedIndex = useSheetIndex(() => clearSelection(viewer));
  return (
    <BottomSheet
      enablePanDownToClose
      accessible={false}
      accessibilityRole="summary"
      accessibilityLabel={VIEWER_TEXT.selection.label}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      animatedIndex={animatedIndex}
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
