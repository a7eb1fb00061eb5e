import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon, type IconName } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { NAVIGATION_TEXT } from '../constants/text/navigationText';
import { createThemedStyles } from '../theme/createThemedStyles';
import { layoutStyles } from '../theme/layoutStyles';
import { RADIUS, SPACING } from '../theme/metrics';
import { useLayout } from '../theme/useLayout';
import { useShortcut } from '../utils/useShortcut';
import type { ModelTabParams } from './routes';

type TabName = keyof ModelTabParams;

const TAB_ICONS: Record<TabName, { selected: IconName; unselected: IconName }> = {
  Overview: { selected: 'view-dashboard', unselected: 'view-dashboard-outline' },
  Tree: { selected: 'file-tree', unselected: 'file-tree-outline' },
  Entities: { selected: 'text-box-search', unselected: 'text-box-search-outline' },
  Viewer: { selected: 'cube', unselected: 'cube-outline' },
  More: { selected: 'dots-horizontal-circle', unselected: 'dots-horizontal-circle-outline' },
};

/** A bar at the bottom, or a rail at the left in the wide layout. */
export function ModelTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { isWide } = useLayout();
  const shapeStyle = isWide
    ? [styles.rail, { paddingTop: insets.top + SPACING.xs }]
    : [styles.bar, { paddingRight: insets.right }];
  return (
    <View role="navigation" style={isWide && styles.railLandmark}>
      <View
        role="tablist"
        aria-label={NAVIGATION_TEXT.tabsLabel}
        style={[
          styles.tabs,
          shapeStyle,
          { paddingLeft: insets.left, paddingBottom: insets.bottom },
        ]}
      >
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name as TabName}
            index={index}
            isSelected={state.index === index}
            isInRail={isWide}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </View>
    </View>
  );
}

interface TabProps {
  name: TabName;
  index: number;
  isSelected: boolean;
  isInRail: boolean;
  onPress: () => void;
}

function Tab({ name, index, isSelected, isInRail, onPress }: TabProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textSecondary';
  useShortcut(`tab${index + 1}`, onPress);
  return (
    <Touchable
      role="tab"
      aria-label={NAVIGATION_TEXT.tabs[name]}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isInRail ? styles.railTab : layoutStyles.fill]}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']} color={color} />
      </View>
      <AppText
        variant={isSelected ? 'captionBold' : 'caption'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.4}
      >
        {NAVIGATION_TEXT.tabs[name]}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabs: { borderColor: colors.line, backgroundColor: colors.background },
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  rail: { borderRightWidth: 1, backgroundColor: colors.card },
  tab: {
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.lg,
  },
  railLandmark: { flexDirection: 'row' },
  railTab: { width: 80, height: 72, flexShrink: 1, marginHorizontal: SPACING.xs },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.quiet },
}));
