import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ProjectListScreen } from '../../features/projects';
import type { TabParams } from '../../shared/navigation';
import { TabHeaderActionsContext } from '../../shared/ui';
import { TabBar } from './TabBar';
import { TabHeaderActions } from './TabHeaderActions';

const Tab = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <TabHeaderActionsContext value={<TabHeaderActions />}>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        <Tab.Screen name="Projects" component={ProjectListScreen} />
      </Tab.Navigator>
    </TabHeaderActionsContext>
  );
}
