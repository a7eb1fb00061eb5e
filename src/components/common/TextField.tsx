import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { INPUT_FONT } from '../../theme/fonts';
import { FIELD_HEIGHT, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'placeholder'> {
  label: string;
  value: string;
  error?: string | null;
  hint?: string | null;
  /** A unit, shown at the end of the input. */
  suffix?: string | null;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  suffix,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      label={label}
      error={error}
      hint={hint}
      isFocused={isFocused}
      isEmpty={inputProps.value === ''}
      style={style}
    >
      <View style={styles.row}>
        <TextInput
          aria-label={inputProps.accessibilityLabel ?? label}
          aria-invalid={Boolean(error)}
          cursorColor={colors.primary}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {suffix ? (
          <AppText color="textSecondary" style={styles.suffix}>
            {suffix}
          </AppText>
        ) : null}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  input: {
    ...INPUT_FONT,
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: SPACING.lg,
    color: colors.text,
    // The frame's outline shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, paddingTop: 15, paddingBottom: 15, verticalAlign: 'top' },
  suffix: { ...INPUT_FONT, paddingRight: SPACING.lg },
}));
