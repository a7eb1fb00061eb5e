import { useMemo, useState, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Platform, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { FormTextField } from '../../components/common/FormTextField';
import { IconButton } from '../../components/common/IconButton';
import { Select } from '../../components/common/Select';
import { QUERY_TEXT } from '../../constants/text/queryText';
import {
  QUERY_OPERATORS,
  takesNumber,
  takesValue,
  type QueryRow,
} from '../../database/query/queryRow';
import type { ClassCount } from '../../engine/model/modelSummary';
import type { QueryFormValues } from './queryForm';
import { useQueryStyles } from './queryStyles';
import { SuggestionChips } from './SuggestionChips';
import { listTypeOptions } from './typeOptions';
import { useSuggestions } from './useSuggestions';

interface QueryRowCardProps {
  form: UseFormReturn<QueryFormValues>;
  modelId: string;
  classCounts: ClassCount[];
  index: number;
  onRun: () => void;
  /** The only row cannot be removed. */
  onRemove?: () => void;
}

const OPERATOR_OPTIONS = QUERY_OPERATORS.map((value) => ({
  value,
  label: QUERY_TEXT.operators[value],
}));

/** iOS's numeric pads have no minus sign. */
const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function QueryRowCard({
  form,
  modelId,
  classCounts,
  index,
  onRun,
  onRemove,
}: QueryRowCardProps): ReactElement {
  const styles = useQueryStyles();
  const { control, getErrors, setFocus, setValue, trigger } = form;
  const row = useWatch({ control, name: `rows.${index}` });
  const suggestions = useSuggestions(modelId, row);
  const typeOptions = useMemo(
    () => listTypeOptions(classCounts, row.type),
    [classCounts, row.type],
  );
  // Not reset on blur, which would remove a suggestion before the press on it lands.
  const [suggestedField, setSuggestedField] = useState<'propName' | 'value' | null>(null);

  // An error in one field can be resolved in another, such as the operator.
  const revalidateForm = (): void => {
    if (getErrors('rows')) void trigger();
  };
  const setField = (field: keyof QueryRow, text: string): void => {
    setValue(`rows.${index}.${field}`, text);
    revalidateForm();
  };
  const inputProps = {
    control,
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
    enterKeyHint: 'search',
    onSubmitEditing: onRun,
  } as const;

  return (
    <Card
      title={index === 0 ? QUERY_TEXT.firstCondition : QUERY_TEXT.nextCondition}
      actions={
        onRemove && (
          <IconButton
            icon="close"
            label={QUERY_TEXT.removeCondition(index + 1)}
            onPress={onRemove}
          />
        )
      }
    >
      <Select
        label={QUERY_TEXT.type}
        value={row.type}
        options={typeOptions}
        onChange={(type) => setField('type', type)}
      />
      <FormTextField
        {...inputProps}
        name={`rows.${index}.propName`}
        label={QUERY_TEXT.property}
        onFocus={() => setSuggestedField('propName')}
      />
      {suggestedField === 'propName' && (
        <SuggestionChips
          suggestions={suggestions.names}
          typedText={row.propName}
          onSelect={(name) => {
            setField('propName', name);
            if (takesValue(row.operator)) setFocus(`rows.${index}.value`);
          }}
        />
      )}
      <View style={styles.comparison}>
        <Select
          label={QUERY_TEXT.operator}
          value={row.operator}
          options={OPERATOR_OPTIONS}
          onChange={(operator) => setField('operator', operator)}
          style={styles.operator}
        />
        {takesValue(row.operator) && (
          <FormTextField
            {...inputProps}
            name={`rows.${index}.value`}
            label={QUERY_TEXT.value}
            keyboardType={takesNumber(row.operator) ? SIGNED_NUMBER_KEYBOARD : 'default'}
            suffix={suggestions.units.length === 1 ? suggestions.units[0] : null}
            hint={suggestions.units.length > 1 ? QUERY_TEXT.mixedUnits(suggestions.units) : null}
            onFocus={() => setSuggestedField('value')}
            style={styles.value}
          />
        )}
      </View>
      {suggestedField === 'value' && takesValue(row.operator) && (
        <SuggestionChips
          suggestions={suggestions.values}
          typedText={row.value}
          onSelect={(value) => setField('value', value)}
        />
      )}
    </Card>
  );
}
