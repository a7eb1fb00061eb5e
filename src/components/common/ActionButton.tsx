import type { ReactElement } from 'react';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { ACTION_BUTTON_SIZE, SPACING } from '../../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ActionButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function ActionButton({ icon, label, onPress }: ActionButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} isFilled onPress={onPress} style={styles.button}>
      <Icon name={icon} size={28} color="onFill" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    width: ACTION_BUTTON_SIZE,
    height: ACTION_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: ACTION_BUTTON_SIZE / 2,
    backgroundColor: colors.primaryFill,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
