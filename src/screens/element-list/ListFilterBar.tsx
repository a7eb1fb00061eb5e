import { useState, type ReactElement } from 'react';
import { SearchBar } from '../../components/common/SearchBar';
import { OptionsDialog } from '../../components/dialogs/OptionsDialog';
import { ELEMENT_LIST_TEXT } from '../../constants/text/elementListText';
import { getPluralClassLabel } from '../../utils/classLabels';
import { useElementListStyles } from './elementListStyles';
import type { ListFilter } from './useListFilter';

export function ListFilterBar({ filter }: { filter: ListFilter }): ReactElement {
  const styles = useElementListStyles();
  const [isChoosingType, setIsChoosingType] = useState(false);
  const typeOptions = filter.groups.map(({ className, entityCount }) => ({
    value: className,
    label: getPluralClassLabel(className),
    description: ELEMENT_LIST_TEXT.elementCount(entityCount),
  }));
  return (
    <>
      <SearchBar
        label={ELEMENT_LIST_TEXT.search}
        value={filter.searchText}
        onChangeText={filter.setSearchText}
        filterLabel={ELEMENT_LIST_TEXT.filterByType}
        isFilterActive={filter.className !== null}
        onFilterPress={typeOptions.length > 1 ? () => setIsChoosingType(true) : undefined}
        style={styles.searchBar}
      />
      {isChoosingType && (
        <OptionsDialog
          title={ELEMENT_LIST_TEXT.filterByType}
          options={[{ value: null, label: ELEMENT_LIST_TEXT.allTypes }, ...typeOptions]}
          value={filter.className}
          onClose={() => setIsChoosingType(false)}
          onSelect={(className) => {
            setIsChoosingType(false);
            filter.setClassName(className);
          }}
        />
      )}
    </>
  );
}
