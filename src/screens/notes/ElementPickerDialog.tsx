import { useState, type ReactElement } from 'react';
import { View, VirtualizedList } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { CheckboxRow } from '../../components/common/CheckboxRow';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryState } from '../../components/common/QueryState';
import { SearchBar } from '../../components/common/SearchBar';
import { Dialog } from '../../components/dialogs/Dialog';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { NOTES_TEXT } from '../../constants/text/notesText';
import { createSearchSet } from '../../database/entities/entitiesDao';
import { layoutStyles } from '../../theme/layoutStyles';
import { formatEntityName } from '../../utils/formatEntityName';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import {
  useElementOrder,
  useElementRow,
  type ElementOrder,
} from '../element-list/elementListQueries';
import { formatRowSubtitle } from '../element-list/formatRowSubtitle';
import { SkeletonRow } from '../element-list/SkeletonRow';
import { useNotesStyles } from './notesStyles';

interface ElementPickerDialogProps {
  modelId: string;
  initialIds: readonly number[];
  onConfirm: (ids: number[]) => void;
  onCancel: () => void;
}

interface PickerRowProps {
  order: ElementOrder;
  elementIndex: number;
  selectedIds: readonly number[];
  onChange: (id: number, isChecked: boolean) => void;
}

const SKELETON_ROW_HEIGHT = 56;

function PickerRow({ order, elementIndex, selectedIds, onChange }: PickerRowProps): ReactElement {
  const row = useElementRow(order, elementIndex);
  if (!row) return <SkeletonRow height={SKELETON_ROW_HEIGHT} />;
  return (
    <CheckboxRow
      label={formatEntityName(row)}
      description={formatRowSubtitle(row, 'storeyAndType') ?? undefined}
      isChecked={selectedIds.includes(row.id)}
      onChange={(isChecked) => onChange(row.id, isChecked)}
    />
  );
}

export function ElementPickerDialog({
  modelId,
  initialIds,
  onConfirm,
  onCancel,
}: ElementPickerDialogProps): ReactElement {
  const styles = useNotesStyles();
  const [selectedIds, setSelectedIds] = useState(() => [...initialIds]);
  const [searchText, setSearchText] = useState('');
  const text = useDebouncedValue(searchText);
  const orderQuery = useElementOrder(
    createSearchSet(modelId, { text, groupClass: null, storey: 'all' }),
  );
  const setSelected = (id: number, isSelected: boolean): void =>
    setSelectedIds((ids) => (isSelected ? [...ids, id] : ids.filter((otherId) => otherId !== id)));

  return (
    <Dialog
      title={NOTES_TEXT.chooseElements}
      isScrollable={false}
      closeLabel={COMMON_TEXT.cancel}
      onClose={onCancel}
      actions={
        <Button
          label={COMMON_TEXT.done}
          onPress={() => onConfirm(selectedIds)}
          style={layoutStyles.fill}
        />
      }
    >
      <SearchBar
        label={NOTES_TEXT.searchElements}
        value={searchText}
        onChangeText={setSearchText}
      />
      <View style={styles.pickerList}>
        <QueryState query={orderQuery}>
          {(order) => (
            <VirtualizedList<number>
              data={order}
              getItemCount={() => order.elementCount}
              getItem={(_, index) => index}
              keyExtractor={String}
              keyboardShouldPersistTaps="handled"
              ListEmptyComponent={<EmptyState icon="magnify" message={COMMON_TEXT.noMatches} />}
              renderItem={({ index }) => (
                <PickerRow
                  order={order}
                  elementIndex={index}
                  selectedIds={selectedIds}
                  onChange={setSelected}
                />
              )}
            />
          )}
        </QueryState>
      </View>
      <AppText variant="caption" color="textSecondary">
        {NOTES_TEXT.selectedCount(selectedIds.length)}
      </AppText>
    </Dialog>
  );
}
