import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Deferred } from '../components/common/Deferred';
import { EntitiesScreen } from '../screens/entities/EntitiesScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { OverviewScreen } from '../screens/overview/OverviewScreen';
import { TreeScreen } from '../screens/tree/TreeScreen';
import { ViewerScreen } from '../screens/viewer/ViewerScreen';
import { layoutStyles } from '../theme/layoutStyles';
import { useLayout } from '../theme/useLayout';
import { ModelTabBar } from './ModelTabBar';
import type { ModelTabParams, RootScreenProps } from './routes';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { ModelIdContext } from './useModelId';

const Tabs = createBottomTabNavigator<ModelTabParams>();

export function ModelTabs({ route }: RootScreenProps<'ModelTabs'>): ReactElement {
  const { modelId } = route.params;
  const { isWide } = useLayout();
  return (
    <ModelIdContext value={modelId}>
      <Deferred>
        <Tabs.Navigator
          backBehavior="none"
          screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
          screenLayout={({ children }) => <TabLayout key={modelId}>{children}</TabLayout>}
          tabBar={(props) => <ModelTabBar {...props} />}
        >
          <Tabs.Screen name="Overview" component={OverviewScreen} />
          <Tabs.Screen name="Tree" component={TreeScreen} />
          <Tabs.Screen name="Entities" component={EntitiesScreen} />
          <Tabs.Screen name="Viewer" component={ViewerScreen} />
          <Tabs.Screen name="More" component={MoreScreen} />
        </Tabs.Navigator>
      </Deferred>
    </ModelIdContext>
  );
}

function TabLayout({ children }: PropsWithChildren): ReactElement {
  // On the desktop, an unselected tab stays in the page, where the Tab key would reach it.
  const desktopProps: object = { inert: !useIsFocused() };
  return (
    <View {...desktopProps} style={layoutStyles.fill}>
      <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
    </View>
  );
}
