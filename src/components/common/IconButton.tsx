import { useRef, useState, type ReactElement } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { CONTROL_HEIGHT, RADIUS } from '../../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Tooltip } from './Tooltip';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name, and the tooltip under a mouse. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'quiet';
  /** Defined only for a toggle. */
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isSelected,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const anchorRef = useRef<View>(null);
  const [hasTooltip, setHasTooltip] = useState(false);
  return (
    <Touchable
      ref={anchorRef}
      aria-label={label}
      isToggledOn={isSelected}
      disabled={isDisabled}
      isFilled={isSelected}
      onHoverIn={() => setHasTooltip(true)}
      onHoverOut={() => setHasTooltip(false)}
      onPress={() => {
        setHasTooltip(false);
        onPress();
      }}
      style={[
        styles.button,
        variant === 'quiet' && styles.quiet,
        isSelected && styles.selected,
        style,
      ]}
    >
      <Icon name={icon} color={isSelected ? 'onFill' : 'primary'} />
      {hasTooltip && <Tooltip label={label} anchorRef={anchorRef} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.lg },
  quiet: { minWidth: CONTROL_HEIGHT, minHeight: CONTROL_HEIGHT, backgroundColor: colors.quiet },
  selected: { backgroundColor: colors.primaryFill },
}));
