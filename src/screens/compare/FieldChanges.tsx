import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { COMPARE_TEXT } from '../../constants/text/compareText';
import type { FieldChange } from '../../database/compare/comparison';
import { useIsMetric } from '../../store/settingsStore';
import { useCompareStyles } from './compareStyles';
import { describeField } from './describeChange';

/** The old and new value of each field, under the name of its property set. */
export function FieldChanges({ fields }: { fields: FieldChange[] }): ReactElement {
  const styles = useCompareStyles();
  return (
    <View style={styles.fields}>
      {fields.map((field, index) => (
        <View key={index} style={styles.field}>
          {field.setName && field.setName !== fields[index - 1]?.setName ? (
            <AppText variant="label" color="primary">
              {field.setName}
            </AppText>
          ) : null}
          <FieldRow field={field} />
        </View>
      ))}
    </View>
  );
}

function FieldRow({ field }: { field: FieldChange }): ReactElement {
  const styles = useCompareStyles();
  const [label, oldText, newText] = describeField(field, useIsMetric());
  return (
    <View
      accessible
      role="group"
      aria-label={COMPARE_TEXT.fieldDescription(label, oldText, newText)}
      style={styles.field}
    >
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.valuePair}>
        <View style={[styles.value, styles.oldValue]}>
          <AppText selectable>{oldText}</AppText>
        </View>
        <View style={styles.valueArrow}>
          <Icon name="arrow-right" size={18} color="textSecondary" />
        </View>
        <View style={[styles.value, styles.newValue]}>
          <AppText selectable variant="row">
            {newText}
          </AppText>
        </View>
      </View>
    </View>
  );
}
