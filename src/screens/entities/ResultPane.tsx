import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { PaneHeader } from '../../components/common/PaneHeader';
import { ELEMENT_LIST_TEXT } from '../../constants/text/elementListText';
import { ElementList } from '../element-list/ElementList';
import { useElementOrder } from '../element-list/elementListQueries';
import { EntitySetActions } from '../element-list/EntitySetActions';

interface ResultPaneProps extends Omit<ComponentProps<typeof ElementList>, 'header'> {
  title: string;
  describeCount?: (count: number) => string;
  /** Icon buttons before Show in 3D and Export. */
  actions?: ReactNode;
}

/** An element list under a bar with its title, its count and its actions. */
export function ResultPane({
  title,
  describeCount = ELEMENT_LIST_TEXT.elementCount,
  actions,
  ...listProps
}: ResultPaneProps): ReactElement {
  const count = useElementOrder(listProps.entitySet).data?.elementCount;
  const header = (
    <PaneHeader
      title={title}
      subtitle={count === undefined ? '…' : describeCount(count)}
      actions={
        <>
          {actions}
          <EntitySetActions entitySet={listProps.entitySet} title={title} isDisabled={!count} />
        </>
      }
    />
  );
  return (
    <ElementList
      {...listProps}
      header={header}
      hasDetailPane={count === 0 ? false : listProps.hasDetailPane}
    />
  );
}
