import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { layoutStyles } from '../../theme/layoutStyles';
import { AppText } from '../common/AppText';
import { CheckboxRow } from '../common/CheckboxRow';
import { SearchBar } from '../common/SearchBar';
import type { OptionValue, SelectOption } from '../common/selectOption';
import { Dialog } from './Dialog';

interface OptionsDialogProps<Value extends OptionValue> {
  title: string;
  options: readonly SelectOption<Value>[];
  value?: Value | null;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

const MIN_SEARCHABLE_OPTION_COUNT = 9;

export function OptionsDialog<Value extends OptionValue>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionsDialogProps<Value>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  const searchTerm = searchText.trim().toLowerCase();
  const matchingOptions = options.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(searchTerm),
  );
  return (
    <Dialog title={title} onClose={onClose} isScrollable={false} closeLabel={COMMON_TEXT.cancel}>
      {isSearchable && (
        <SearchBar label={COMMON_TEXT.search} value={searchText} onChangeText={setSearchText} />
      )}
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={matchingOptions}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        style={isSearchable && styles.searchableList}
        renderItem={({ item }) => (
          <CheckboxRow
            role="radio"
            label={item.label}
            description={item.description}
            isChecked={item.value === value}
            onChange={() => onSelect(item.value)}
          />
        )}
        ListEmptyComponent={
          <AppText color="textSecondary" style={layoutStyles.centeredText}>
            {COMMON_TEXT.noMatches}
          </AppText>
        }
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the search field still while the matches change.
  searchableList: { height: 400 },
});
