import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TARGET_SIZE, RADIUS } from '../../theme/metrics';
import { useMeasuredWidth } from '../../utils/useMeasuredWidth';

interface SliderProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  onChange: (fraction: number) => void;
}

const THUMB_SIZE = 24;
const TRACK_MARGIN = 16;
const STEP = 0.02;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** By key, and by the name of a screen reader's action. */
const CHANGES: Partial<Record<string, number>> = {
  increment: STEP,
  ArrowRight: STEP,
  ArrowUp: STEP,
  decrement: -STEP,
  ArrowLeft: -STEP,
  ArrowDown: -STEP,
  Home: -1,
  End: 1,
};

export function Slider({ label, fraction, onChange }: SliderProps): ReactElement {
  const styles = useStyles();
  const [trackWidth, measureTrack] = useMeasuredWidth();
  const setFraction = (value: number): void => onChange(Math.min(Math.max(value, 0), 1));
  const moveThumb = ({ x }: { x: number }): void => setFraction((x - TRACK_MARGIN) / trackWidth);
  const applyChange = (name: string): void => {
    const change = CHANGES[name];
    if (change) setFraction(fraction + change);
  };

  const gesture = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(moveThumb).onUpdate(moveThumb);
  const keyboardProps: object = { onKeyDown: (event: KeyboardEvent) => applyChange(event.key) };

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...keyboardProps}
        accessible
        focusable
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => applyChange(nativeEvent.actionName)}
        style={styles.slider}
      >
        <View onLayout={measureTrack} style={styles.track}>
          <View style={[styles.filledTrack, { width: `${fraction * 100}%` }]} />
          <View style={[styles.thumb, { left: `${fraction * 100}%` }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slider: {
    flex: 1,
    height: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: TRACK_MARGIN,
    borderRadius: RADIUS.lg,
    outlineColor: colors.primary,
    cursor: 'pointer',
  },
  track: { justifyContent: 'center', borderRadius: 3, backgroundColor: colors.quiet },
  filledTrack: { height: 6, borderRadius: 3, backgroundColor: colors.primary },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.primary,
  },
}));
