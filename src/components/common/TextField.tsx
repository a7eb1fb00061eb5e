import { useContext, type ReactElement, type Ref } from 'react';
import {
  StyleSheet,
  View,
  type TextInput as NativeTextInput,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { INPUT_FONT } from '../../theme/fonts';
import { SurfaceContext } from '../../theme/surfaceContext';
import { useTheme } from '../../theme/useTheme';
import { FieldMessage } from './FieldMessage';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'label' | 'error' | 'style' | 'mode' | 'ref'
> {
  label: string;
  error?: string | null;
  hint?: string | null;
  /** A unit, shown at the end of the input. */
  suffix?: string | null;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<NativeTextInput>;
}

export function TextField({
  label,
  error,
  hint,
  suffix,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const backgroundColor = useTheme().colors[useContext(SurfaceContext)];
  return (
    <View style={style}>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={inputProps.accessibilityLabel ?? label}
        aria-invalid={Boolean(error)}
        error={Boolean(error)}
        right={suffix ? <TextInput.Affix text={suffix} /> : undefined}
        style={[styles.input, inputProps.multiline && styles.multiline, { backgroundColor }]}
        {...inputProps}
      />
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: INPUT_FONT.fontSize },
  multiline: { minHeight: 112 },
});
