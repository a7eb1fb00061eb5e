import type { ComponentType, ReactElement } from 'react';
import type { PaneFrameProps } from '../../components/common/PaneFrame';
import { ELEMENT_LIST_TEXT } from '../../constants/text/elementListText';
import type { RootStackParams } from '../../navigation/routes';
import { ElementList } from './ElementList';
import { EntitySetActions } from './EntitySetActions';
import { ListFilterBar } from './ListFilterBar';
import { useListFilter } from './useListFilter';

type FilteredElementListProps = RootStackParams['ElementList'] & {
  /** `ScreenFrame` for a whole screen, or `PaneFrame` for a part of one. */
  Frame: ComponentType<PaneFrameProps>;
  hasDetailPane?: boolean;
};

/** An element list with its title, count and filter. Its actions apply to the filtered set. */
export function FilteredElementList({
  Frame,
  title,
  entitySet,
  storeyId,
  hasDetailPane,
}: FilteredElementListProps): ReactElement {
  const filter = useListFilter(entitySet);
  const { filteredSet, matchCount } = filter;
  const isSetEmpty = matchCount === 0 && filter.groups.length === 0;
  return (
    <Frame
      title={title}
      subtitle={matchCount === undefined ? '…' : ELEMENT_LIST_TEXT.elementCount(matchCount)}
      actions={
        <EntitySetActions
          entitySet={filteredSet}
          title={title}
          storeyId={storeyId}
          isDisabled={matchCount === 0}
        />
      }
    >
      <ElementList
        entitySet={filteredSet}
        header={!isSetEmpty && <ListFilterBar filter={filter} />}
        emptyMessage={isSetEmpty ? ELEMENT_LIST_TEXT.empty : ELEMENT_LIST_TEXT.noMatches}
        subtitleKind={storeyId === undefined ? 'storeyAndType' : 'type'}
        hasDetailPane={isSetEmpty ? false : hasDetailPane}
      />
    </Frame>
  );
}
