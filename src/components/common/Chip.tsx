import type { ReactElement } from 'react';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Defined only for a toggle. */
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, isSelected, icon }: ChipProps): ReactElement {
  const styles = useStyles();
  const iconName = isSelected ? 'check' : icon;
  return (
    <Touchable
      aria-label={label}
      isToggledOn={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {iconName && <Icon name={iconName} size={18} />}
      <AppText variant="row" color="primary" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: MIN_TARGET_SIZE / 2,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.quiet },
  label: { flexShrink: 1 },
}));
