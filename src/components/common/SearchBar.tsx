import { useRef, useState, type ReactElement } from 'react';
import { TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { INPUT_FONT } from '../../theme/fonts';
import { layoutStyles } from '../../theme/layoutStyles';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { useShortcut } from '../../utils/useShortcut';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchBarProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFilterPress?: () => void;
  filterLabel?: string;
  isFilterActive?: boolean;
  /** Whether the search shortcut focuses this bar. Unset it on a screen's second bar. */
  hasShortcut?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchBar({
  label,
  value,
  onChangeText,
  onFilterPress,
  filterLabel = COMMON_TEXT.filter,
  isFilterActive,
  hasShortcut = true,
  style,
}: SearchBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useShortcut('search', () => inputRef.current?.focus(), hasShortcut);
  return (
    <View style={[layoutStyles.row, style]}>
      <View style={[styles.field, isFocused && styles.focused]}>
        <Icon name="magnify" size={22} color={isFocused ? 'primary' : 'textSecondary'} />
        <TextInput
          ref={inputRef}
          role="searchbox"
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.textSecondary}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.input}
        />
        {value !== '' && (
          <IconButton
            icon="close"
            label={COMMON_TEXT.clearSearch}
            onPress={() => onChangeText('')}
          />
        )}
      </View>
      {onFilterPress && (
        <IconButton
          icon="filter-variant"
          variant="quiet"
          label={filterLabel}
          isSelected={isFilterActive}
          onPress={onFilterPress}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.lg,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  input: {
    ...INPUT_FONT,
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingHorizontal: SPACING.sm,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
