import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { CheckboxRow } from '../../../components/common/CheckboxRow';
import { QueryState } from '../../../components/common/QueryState';
import { VIEWER_TEXT } from '../../../constants/text/viewerText';
import type { Grouping } from '../../../database/viewer/shapeGroupDao';
import { SPACE_TYPE_KEY } from '../../../store/viewer/viewerStore';
import { layoutStyles } from '../../../theme/layoutStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { formatCount } from '../../../utils/formatNumber';
import { useViewer, useViewerState } from '../viewerContext';
import type { ElementGroup } from './elementGroups';
import { useElementGroups } from './useElementGroups';

const TEXT = VIEWER_TEXT.groups;

/** The legends of types and storeys share their ticks with the Layers lists. */
const HIDDEN_KEYS_FIELDS = {
  type: 'hiddenTypeKeys',
  storey: 'hiddenStoreyKeys',
  material: 'hiddenLegendKeys',
  property: 'hiddenLegendKeys',
} as const;

interface GroupListProps {
  grouping: Grouping;
  hasSwatches?: boolean;
}

/** A tick for each group, and a button that shows it alone. */
export function GroupList({ grouping, hasSwatches = false }: GroupListProps): ReactElement {
  const { modelIds, store } = useViewer();
  const query = useElementGroups(modelIds, grouping);
  const field = HIDDEN_KEYS_FIELDS[grouping.kind];
  const hiddenKeys = new Set(useViewerState((state) => state[field]));
  const keys = query.data?.map(({ key }) => key) ?? [];
  const visibleCount = keys.filter((key) => !hiddenKeys.has(key)).length;
  const hideKeys = (isHidden: (key: string) => boolean): void =>
    store.setState({ [field]: [...new Set([...keys, ...hiddenKeys])].filter(isHidden) });

  const renderGroup = ({ item: group }: { item: ElementGroup }): ReactElement => {
    const isVisible = !hiddenKeys.has(group.key);
    const isAlone = isVisible && visibleCount === 1;
    return (
      <View style={styles.row}>
        <View style={layoutStyles.fill}>
          <CheckboxRow
            label={group.label}
            isChecked={isVisible}
            onChange={() =>
              hideKeys((key) => (key === group.key ? isVisible : hiddenKeys.has(key)))
            }
            leading={
              hasSwatches && <View style={[styles.swatch, { backgroundColor: group.color }]} />
            }
            trailing={
              <AppText variant="caption" color="textSecondary">
                {formatCount(group.count)}
              </AppText>
            }
          />
        </View>
        {keys.length > 1 && (
          <Button
            variant="text"
            label={isAlone ? TEXT.all : TEXT.only}
            accessibilityLabel={isAlone ? TEXT.showAll : TEXT.formatOnly(group.label)}
            onPress={() =>
              hideKeys((key) => (isAlone ? key === SPACE_TYPE_KEY : key !== group.key))
            }
            style={styles.onlyButton}
          />
        )}
      </View>
    );
  };

  return (
    <QueryState query={query}>
      {(groups) => <FlatList key={grouping.kind} data={groups} renderItem={renderGroup} />}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  swatch: { width: 20, height: 20, borderRadius: RADIUS.sm },
  onlyButton: { minWidth: 52, paddingHorizontal: SPACING.sm },
});
