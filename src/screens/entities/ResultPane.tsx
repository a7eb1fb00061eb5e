import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { ELEMENT_LIST_TEXT } from '../../constants/text/elementListText';
import { layoutStyles } from '../../theme/layoutStyles';
import { ElementList } from '../element-list/ElementList';
import { useElementOrder } from '../element-list/elementListQueries';
import { EntitySetActions } from '../element-list/EntitySetActions';
import { useEntitiesStyles } from './entitiesStyles';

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
  const styles = useEntitiesStyles();
  const count = useElementOrder(listProps.entitySet).data?.ids.length;
  const header = (
    <View style={styles.resultBar}>
      <View style={layoutStyles.fill}>
        <AppText role="heading" aria-level={2} variant="label" numberOfLines={3}>
          {title}
        </AppText>
        <AppText role="status" variant="caption" color="textSecondary">
          {count === undefined ? '…' : describeCount(count)}
        </AppText>
      </View>
      {actions}
      <EntitySetActions entitySet={listProps.entitySet} title={title} isDisabled={!count} />
    </View>
  );
  return <ElementList {...listProps} header={header} />;
}
