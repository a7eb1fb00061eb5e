import { useState, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { INPUT_FONT } from '../../theme/fonts';
import { FIELD_HEIGHT, RADIUS, SPACING } from '../../theme/metrics';
import { OptionsDialog } from '../dialogs/OptionsDialog';
import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import type { OptionValue, SelectOption } from './selectOption';
import { Touchable } from './Touchable';

interface SelectProps<Value extends OptionValue> {
  label: string;
  value: Value | null | undefined;
  options: readonly SelectOption<Value>[];
  onChange: (value: Value) => void;
  error?: string | null;
  placeholder?: string;
  style?: StyleProp<ViewStyle>;
}

/** A button in the shape of an outlined input, which opens its options in a dialog. */
export function Select<Value extends OptionValue>({
  label,
  value,
  options,
  onChange,
  error,
  placeholder = COMMON_TEXT.choose,
  style,
}: SelectProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const valueLabel = selectedOption?.label ?? placeholder;
  return (
    <FieldFrame label={label} error={error} style={style}>
      <Touchable
        aria-label={`${label}: ${valueLabel}`}
        aria-haspopup="dialog"
        onPress={() => setIsOpen(true)}
        style={styles.field}
      >
        <AppText
          color={selectedOption ? 'text' : 'textSecondary'}
          numberOfLines={1}
          style={styles.value}
        >
          {valueLabel}
        </AppText>
        <Icon name="chevron-down" />
      </Touchable>
      {isOpen && (
        <OptionsDialog
          title={label}
          options={options}
          value={value}
          onClose={() => setIsOpen(false)}
          onSelect={(selectedValue) => {
            setIsOpen(false);
            onChange(selectedValue);
          }}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.lg,
  },
  value: { ...INPUT_FONT, flex: 1 },
});
