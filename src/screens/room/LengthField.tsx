import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { FormTextField } from '../../components/common/FormTextField';
import { useRoomStyles } from './roomStyles';
import type { SketchValues } from './sketchSchema';

interface LengthFieldProps {
  control: Control<SketchValues>;
  name: FieldPath<SketchValues>;
  label: string;
}

const MAX_CHARACTER_COUNT = 24;

/** A decimal keypad has no letters or quotes for units. Android shows its full keyboard. */
export function LengthField(props: LengthFieldProps): ReactElement {
  const styles = useRoomStyles();
  return (
    <FormTextField
      {...props}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      maxLength={MAX_CHARACTER_COUNT}
      style={styles.field}
    />
  );
}
