import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { INPUT_FONT } from '../../theme/fonts';
import { FIELD_HEIGHT, RADIUS, SPACING } from '../../theme/metrics';
import { SurfaceContext } from '../../theme/surfaceContext';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';

interface FieldFrameProps {
  label: string;
  error?: string | null;
  hint?: string | null;
  isFocused?: boolean;
  /** The label of an empty field is inside the outline until the field has focus. */
  isEmpty?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const LABEL_TIMING = { duration: 150 };
const FLOATING_LABEL_SCALE = 0.75;

/**
 * The outline, floating label and message of an input. Paper's `TextInput` looks the same, but
 * requests the native animation driver on the web too, which logs a warning.
 */
export function FieldFrame({
  label,
  error,
  hint,
  isFocused = false,
  isEmpty = false,
  style,
  children,
}: FieldFrameProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = colors[useContext(SurfaceContext)];
  const focusColor = isFocused ? 'primary' : null;
  const accentColor = error ? 'errorText' : focusColor;
  const isLabelFloating = isFocused || !isEmpty;
  const labelTransform = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(isLabelFloating ? -FIELD_HEIGHT / 2 : 0, LABEL_TIMING) },
      { scale: withTiming(isLabelFloating ? FLOATING_LABEL_SCALE : 1, LABEL_TIMING) },
    ],
  }));

  return (
    <View style={[styles.frame, style]}>
      <View>
        {children}
        <View
          style={[
            styles.outline,
            { borderWidth: accentColor ? 2 : 1, borderColor: colors[accentColor ?? 'outline'] },
          ]}
        />
        <Animated.View
          aria-hidden
          style={[styles.labelArea, isLabelFloating && styles.floatingLabelArea, labelTransform]}
        >
          <AppText
            color={accentColor ?? 'textSecondary'}
            numberOfLines={1}
            style={[styles.label, isLabelFloating && { backgroundColor }]}
          >
            {label}
          </AppText>
        </Animated.View>
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Leaves room for the upper half of the floating label.
  frame: { paddingTop: 6 },
  outline: { position: 'absolute', inset: 0, borderRadius: RADIUS.lg, pointerEvents: 'none' },
  labelArea: {
    position: 'absolute',
    top: 0,
    left: SPACING.md,
    right: SPACING.xs,
    minHeight: FIELD_HEIGHT,
    alignItems: 'flex-start',
    justifyContent: 'center',
    transformOrigin: 'left',
    pointerEvents: 'none',
  },
  // Wider than the field until it is scaled down, so that a long label is not truncated early.
  floatingLabelArea: { right: '-20%' },
  label: { ...INPUT_FONT, paddingHorizontal: SPACING.xs },
});
