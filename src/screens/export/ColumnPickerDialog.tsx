import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { CheckboxRow } from '../../components/common/CheckboxRow';
import { QueryState } from '../../components/common/QueryState';
import { SearchBar } from '../../components/common/SearchBar';
import { Dialog } from '../../components/dialogs/Dialog';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { EXPORT_TEXT } from '../../constants/text/exportText';
import type { EntitySet } from '../../database/entity-set/entitySet';
import {
  listEntitySetPropertyColumns,
  listModelPropertyColumns,
} from '../../database/export/exportDao';
import type { PropertyColumn } from '../../engine/export/exportElements';
import { foldCase } from '../../engine/model/foldCase';
import { useServices } from '../../services/servicesContext';
import { layoutStyles } from '../../theme/layoutStyles';

export interface ColumnSelection {
  modelId: string;
  /** The list that is exported. The whole model has none. */
  listSet?: EntitySet;
  columns: PropertyColumn[];
  onChange: (columns: PropertyColumn[]) => void;
}

export function getColumnKey({ setName, propertyName }: PropertyColumn): string {
  return `${setName}\n${propertyName}`;
}

export function ColumnPickerDialog({
  modelId,
  listSet,
  columns,
  onChange,
  onClose,
}: ColumnSelection & { onClose: () => void }): ReactElement {
  const { cache } = useServices().databases;
  const [searchText, setSearchText] = useState('');
  const optionsQuery = useQuery({
    queryKey: ['propertyColumns', modelId, listSet],
    queryFn: () =>
      listSet
        ? listEntitySetPropertyColumns(cache, listSet)
        : listModelPropertyColumns(cache, modelId),
  });

  const foldedText = foldCase(searchText.trim());
  const matches = (optionsQuery.data ?? []).filter((option) =>
    foldCase(getColumnKey(option)).includes(foldedText),
  );
  const selectedKeys = new Set(columns.map(getColumnKey));
  const isSelected = (column: PropertyColumn): boolean => selectedKeys.has(getColumnKey(column));
  const toggleColumn = (column: PropertyColumn): void =>
    onChange(
      isSelected(column)
        ? columns.filter((other) => getColumnKey(other) !== getColumnKey(column))
        : [...columns, column],
    );

  return (
    <Dialog
      title={EXPORT_TEXT.propertyColumns}
      onClose={onClose}
      isScrollable={false}
      actions={
        <>
          <Button
            label={EXPORT_TEXT.clearSelection}
            variant="quiet"
            onPress={() => onChange([])}
            style={layoutStyles.fill}
          />
          <Button label={COMMON_TEXT.done} onPress={onClose} style={layoutStyles.fill} />
        </>
      }
    >
      <SearchBar
        label={EXPORT_TEXT.searchProperties}
        value={searchText}
        onChangeText={setSearchText}
      />
      <View style={layoutStyles.row}>
        <AppText aria-live="polite" color="textSecondary" style={layoutStyles.fill}>
          {EXPORT_TEXT.selectedCount(columns.length)}
        </AppText>
        <Button
          label={EXPORT_TEXT.selectAll}
          variant="text"
          onPress={() => onChange([...columns, ...matches.filter((match) => !isSelected(match))])}
        />
      </View>
      <View style={styles.list}>
        <QueryState query={optionsQuery}>
          {(options) => (
            <FlatList
              data={matches}
              keyExtractor={getColumnKey}
              keyboardShouldPersistTaps="handled"
              renderItem={({ item }) => (
                <CheckboxRow
                  label={item.unit ? `${item.propertyName} (${item.unit})` : item.propertyName}
                  description={`${item.setName} · ${EXPORT_TEXT.elementCount(item.elementCount)}`}
                  isChecked={isSelected(item)}
                  onChange={() => toggleColumn(item)}
                />
              )}
              ListEmptyComponent={
                <AppText color="textSecondary" style={layoutStyles.centeredText}>
                  {options.length === 0 ? EXPORT_TEXT.noProperties : COMMON_TEXT.noMatches}
                </AppText>
              }
            />
          )}
        </QueryState>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the search field still while the matches change.
  list: { height: 400, flexShrink: 1 },
});
