import { useNavigation, useNavigationState } from '@react-navigation/native';
import type { NavigationState } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

import { useCountConversationsQuery } from '@core/api';
import type { Notification } from '@core/api';
import { subscribeToNotifications } from '@core/realtime/realtimeThunks';
import { useServices } from '@core/services/ServicesContext';
import { useAppDispatch } from '@core/storeHooks';
import type { RootRoutes } from '@shared/types/navigation';

const RECENT_ID_COUNT = 50;

function selectOpenConversationId({ routes, index }: NavigationState): string | undefined {
  const route = routes[index];
  return route?.name === 'Conversation'
    ? (route.params as RootRoutes['Conversation']).conversationId
    : undefined;
}

/** Displays notifications, opens the screen of a tapped one and keeps the app icon's badge current. */
export function useNotificationDisplay(): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { notifications, push } = useServices();
  const openConversationId = useNavigationState(selectOpenConversationId);
  const unreadCount = useCountConversationsQuery({}).data?.unread;
  const recentIds = useRef<string[]>([]);

  // A notification can arrive both over the WebSocket and as a push.
  const handleNotification = useEffectEvent((notification: Notification) => {
    const isDuplicate = recentIds.current.includes(notification.id);
    const isThreadOpen =
      AppState.currentState !== 'background' && notification.collapseKey === openConversationId;
    recentIds.current = [notification.id, ...recentIds.current].slice(0, RECENT_ID_COUNT);
    if (!isDuplicate && !isThreadOpen) {
      notifications.displayNotification(notification);
    }
  });

  const handlePress = useEffectEvent(({ target }: Notification) => {
    switch (target?.type) {
      case 'conversation':
        return navigation.navigate('Conversation', { conversationId: target.id });
      case 'appointment':
        return navigation.navigate('Appointment', { appointmentId: target.id });
      case 'customer':
        return navigation.navigate('Customer', { customerId: target.id });
    }
  });

  useEffect(() => dispatch(subscribeToNotifications(handleNotification)), [dispatch]);
  useEffect(() => push.onMessage(handleNotification), [push]);
  useEffect(() => notifications.onPress(handlePress), [notifications]);

  useEffect(() => {
    if (openConversationId) {
      notifications.dismissNotification(openConversationId);
    }
  }, [notifications, openConversationId]);

  useEffect(() => {
    if (unreadCount !== undefined) {
      notifications.setBadgeCount(unreadCount);
    }
  }, [notifications, unreadCount]);
}
