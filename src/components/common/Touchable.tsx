import type { KeyboardEvent, ReactElement, ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TARGET_SIZE } from '../../theme/metrics';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  /** Set on a solid colour, where the feedback darkens and the focus ring lies outside. */
  isFilled?: boolean;
  /** The state of a toggle button. */
  isToggledOn?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

interface InteractionState {
  pressed: boolean;
  hovered?: boolean;
}

// ARIA forbids `aria-selected` on a button, and React Native has no `aria-pressed`.
const TOGGLE_ATTRIBUTE = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

/** The base of every control: a 44 px target with hover, pressed, focus and disabled states. */
export function Touchable({
  role = 'button',
  isFilled = false,
  isToggledOn,
  onPress,
  style,
  children,
  ...pressableProps
}: TouchableProps): ReactElement {
  const styles = useStyles();
  const hoverStyle = isFilled ? styles.fillHovered : styles.hovered;
  const pressedStyle = isFilled ? styles.fillPressed : styles.pressed;

  // react-native-web presses only buttons on Space. WAI-ARIA asks it of the other roles too.
  const pressOnSpace = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || pressableProps.disabled) return;
    event.preventDefault();
    onPress?.();
  };
  const keyboardProps: object = role === 'button' ? {} : { onKeyDown: pressOnSpace };

  return (
    <Pressable
      {...{ [TOGGLE_ATTRIBUTE]: isToggledOn }}
      {...pressableProps}
      {...keyboardProps}
      role={role}
      onPress={() => onPress?.()}
      style={[
        styles.target,
        isFilled && styles.filled,
        pressableProps.disabled && styles.disabled,
        style,
      ]}
    >
      {({ pressed, hovered }: InteractionState) => (
        <>
          {(pressed || hovered) && (
            <View style={[styles.overlay, pressed ? pressedStyle : hoverStyle]} />
          )}
          {children}
        </>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    overflow: 'hidden',
    outlineColor: colors.primary,
    outlineOffset: -2,
  },
  filled: { outlineOffset: 2 },
  disabled: { opacity: 0.45 },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  hovered: { backgroundColor: colors.hoverOverlay },
  pressed: { backgroundColor: colors.pressedOverlay },
  fillHovered: { backgroundColor: colors.fillHoverOverlay },
  fillPressed: { backgroundColor: colors.fillPressedOverlay },
}));
