import { canWrite, isOfficeUser } from '@kosmark/domain';
import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useInterruptedDraft } from '../../features/capture';
import { MapScreen } from '../../features/map';
import { OutboxScreen, useUnsentCount } from '../../features/outbox';
import { ProjectListScreen } from '../../features/projects';
import { ReviewQueueScreen, usePendingUpdateCount } from '../../features/reviews';
import { SummaryScreen } from '../../features/summary';
import { useCurrentUser } from '../../shared/hooks';
import type { TabParams } from '../../shared/navigation';
import { TabHeaderActionsContext } from '../../shared/ui';
import { TabBar } from './TabBar';
import { TabHeaderActions } from './TabHeaderActions';

const Tab = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  const user = useCurrentUser();
  const pendingUpdateCount = usePendingUpdateCount();
  const unsentCount = useUnsentCount();
  // A user who has become a viewer must still see what they could not send.
  const hasOutboxTab = canWrite(user) || unsentCount > 0;
  useInterruptedDraft();

  return (
    <TabHeaderActionsContext value={<TabHeaderActions />}>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        <Tab.Screen name="Projects" component={ProjectListScreen} />
        <Tab.Screen name="Map" component={MapScreen} />
        <Tab.Screen name="Summary" component={SummaryScreen} />
        {isOfficeUser(user) && (
          <Tab.Screen
            name="Review"
            component={ReviewQueueScreen}
            options={{ tabBarBadge: pendingUpdateCount }}
          />
        )}
        {hasOutboxTab && (
          <Tab.Screen
            name="Outbox"
            component={OutboxScreen}
            options={{ tabBarBadge: unsentCount }}
          />
        )}
      </Tab.Navigator>
    </TabHeaderActionsContext>
  );
}
