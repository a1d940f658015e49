import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import React from 'react';

import { useCountConversationsQuery } from '@core/api';
import { AgendaScreen, useAgendaPrefetch } from '@features/agenda';
import { CustomersScreen } from '@features/customers';
import { InboxScreen } from '@features/inbox';
import { ReportsScreen } from '@features/reports';
import { SettingsScreen } from '@features/settings';
import type { TabRoutes } from '@shared/types/navigation';

import { renderScreenLayout } from './ScreenErrorBoundary';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export const TabNavigator: React.FC = () => {
  const { data: counts } = useCountConversationsQuery({});
  useAgendaPrefetch();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Inbox" component={InboxScreen} options={{ tabBarBadge: counts?.unread }} />
      <Tab.Screen name="Customers" component={CustomersScreen} />
      <Tab.Screen name="Agenda" component={AgendaScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
};
