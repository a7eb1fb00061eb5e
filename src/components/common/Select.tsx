import { useContext, useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { INPUT_FONT } from '../../theme/fonts';
import { RADIUS, SPACING } from '../../theme/metrics';
import { SurfaceContext } from '../../theme/surfaceContext';
import { useTheme } from '../../theme/useTheme';
import { OptionsDialog } from '../dialogs/OptionsDialog';
import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';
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
  const styles = useStyles();
  const backgroundColor = useTheme().colors[useContext(SurfaceContext)];
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const valueLabel = selectedOption?.label ?? placeholder;
  return (
    <View style={[styles.container, style]}>
      <Touchable
        aria-label={`${label}: ${valueLabel}`}
        aria-haspopup="dialog"
        onPress={() => setIsOpen(true)}
        style={[styles.field, error ? styles.invalid : null]}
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
      <AppText
        aria-hidden
        variant="caption"
        color={error ? 'errorText' : 'textSecondary'}
        numberOfLines={1}
        style={[styles.label, { backgroundColor }]}
      >
        {label}
      </AppText>
      <FieldMessage error={error} />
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
    </View>
  );
}

// The height and the top offset are those of Paper's outlined input, so that the two align in a row.
const useStyles = createThemedStyles((colors) => ({
  container: { paddingTop: 6 },
  field: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg - 1,
    paddingRight: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.lg,
  },
  invalid: { borderWidth: 2, borderColor: colors.errorText },
  value: { ...INPUT_FONT, flex: 1 },
  label: {
    position: 'absolute',
    top: -2,
    left: SPACING.md,
    paddingHorizontal: SPACING.xs,
    pointerEvents: 'none',
  },
}));
