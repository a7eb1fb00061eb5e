import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layoutStyles } from '../../theme/layoutStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import type { OptionValue, SelectOption } from './selectOption';
import { Touchable } from './Touchable';

interface SegmentedSwitchProps<Value extends OptionValue> {
  /** The accessible name of the group. It is not displayed. */
  label: string;
  value: Value;
  options: readonly SelectOption<Value>[];
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedSwitch<Value extends OptionValue>({
  label,
  value,
  options,
  onChange,
  style,
}: SegmentedSwitchProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            isFilled={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'onFill' : 'primary'}
              style={layoutStyles.centeredText}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.quiet,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.lg - 2,
  },
  selected: { backgroundColor: colors.primaryFill },
}));
