import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../theme/metrics';
import { Icon } from './Icon';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

interface CheckboxRowProps {
  label: string;
  description?: string | null;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  role?: 'checkbox' | 'radio';
  leading?: ReactNode;
  trailing?: ReactNode;
}

const ICONS = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
} as const;

export function CheckboxRow({
  label,
  description,
  isChecked,
  onChange,
  role = 'checkbox',
  leading,
  trailing,
}: CheckboxRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon
        name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
        color={isChecked ? 'primary' : 'outline'}
      />
      {leading}
      <RowText title={label} subtitle={description} />
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADIUS.md,
  },
});
