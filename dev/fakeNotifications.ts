import type { Notification } from '@core/api';
import { createEmitter } from '@core/services/createEmitter';
import type { NotificationService } from '@core/services/vendorTypes';

export interface FakeNotifications extends NotificationService {
  isPermissionGranted: boolean;
  badgeCount: number;
  displayed: Map<string, Notification>;
  /** Before the app has subscribed, this is the tap that starts it. */
  pressNotification(notification: Notification): void;
}

/** An in-memory notification center for the browser preview and Jest. */
export function createFakeNotifications(): FakeNotifications {
  const presses = createEmitter<Notification>();
  const initialPresses: Notification[] = [];
  const center: FakeNotifications = {
    isPermissionGranted: true,
    badgeCount: 0,
    displayed: new Map(),
    checkPermission: async () => center.isPermissionGranted,
    requestPermission: async () => center.isPermissionGranted,
    async openSettings() {
      center.isPermissionGranted = true;
    },
    isBatteryRestricted: async () => false,
    openBatterySettings: async () => undefined,
    async displayNotification(notification) {
      center.displayed.set(notification.collapseKey, notification);
    },
    async dismissNotification(collapseKey) {
      center.displayed.delete(collapseKey);
    },
    dismissAllNotifications: async () => center.displayed.clear(),
    async setBadgeCount(count) {
      center.badgeCount = count;
    },
    onPress(listener) {
      initialPresses.splice(0).forEach(listener);
      return presses.subscribe(listener);
    },
    pressNotification(notification) {
      if (!presses.emit(notification)) {
        initialPresses.push(notification);
      }
    },
  };
  return center;
}
