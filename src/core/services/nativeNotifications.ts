import notifee, { AndroidImportance, EventType } from '@notifee/react-native';
import type { Event, Notification as NotifeeNotification } from '@notifee/react-native';
import { AppState, Platform } from 'react-native';
import { checkNotifications, openSettings, requestNotifications } from 'react-native-permissions';

import type { Notification } from '../api';
import { i18n } from '../i18n';
import { createEmitter } from './createEmitter';
import { subscribeToRemotePresses } from './iosPush';
import type { NotificationService } from './vendorTypes';

export const ANDROID_NOTIFICATION_OPTIONS = {
  smallIcon: 'ic_notification',
  pressAction: { id: 'default' },
};

async function displayNotification(notification: Notification): Promise<void> {
  // In the background, iOS displays the copy that APNs delivers.
  if (Platform.OS === 'ios' && AppState.currentState === 'background') {
    return;
  }
  const { collapseKey, category, title, body } = notification;
  await notifee.createChannel({
    id: category,
    name: i18n.t(`notifications:categories.${category}.title`),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id: collapseKey,
    title,
    body,
    data: { json: JSON.stringify(notification) },
    android: { ...ANDROID_NOTIFICATION_OPTIONS, channelId: category },
    ios: { sound: 'default', threadId: category },
  });
}

export function createNativeNotifications(): NotificationService {
  const presses = createEmitter<Notification>();
  const emitPress = (pressed?: NotifeeNotification) => {
    if (typeof pressed?.data?.json === 'string') {
      presses.emit(JSON.parse(pressed.data.json));
    }
  };
  const handleEvent = async ({ type, detail }: Event) => {
    if (type === EventType.PRESS) {
      emitPress(detail.notification);
    }
  };
  notifee.onBackgroundEvent(handleEvent);

  return {
    checkPermission: async () => (await checkNotifications()).status === 'granted',
    requestPermission: async () =>
      (await requestNotifications(['alert', 'badge', 'sound'])).status === 'granted',
    openSettings: () => openSettings('notifications'),
    isBatteryRestricted: () => notifee.isBatteryOptimizationEnabled(),
    openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
    displayNotification,
    dismissNotification: collapseKey => notifee.cancelDisplayedNotification(collapseKey),
    dismissAllNotifications: () => notifee.cancelDisplayedNotifications(),
    setBadgeCount: count => notifee.setBadgeCount(count),
    onPress(listener) {
      const unsubscribeCallbacks = [
        presses.subscribe(listener),
        notifee.onForegroundEvent(handleEvent),
      ];
      if (Platform.OS === 'ios') {
        unsubscribeCallbacks.push(subscribeToRemotePresses(listener));
      } else {
        notifee
          .getInitialNotification()
          .then(initialPress => emitPress(initialPress?.notification));
      }
      return () => unsubscribeCallbacks.forEach(unsubscribe => unsubscribe());
    },
  };
}
