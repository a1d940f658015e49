import type * as ExpoNotifications from 'expo-notifications';

import type { Notification } from '../api';
import { createEmitter } from './createEmitter';
import type { PushService } from './vendorTypes';

/** The library needs Firebase on Android, so it is not linked there and importing it would throw. */
function loadExpoNotifications(): typeof ExpoNotifications {
  return require('expo-notifications');
}

function forwardPayload(
  { request }: ExpoNotifications.Notification,
  listener: (notification: Notification) => void,
): void {
  if (request.content.data?.collapseKey) {
    listener(request.content.data as Notification);
  }
}

/** Reports taps on the notifications that APNs delivered, including the one that started the app. */
export function subscribeToRemotePresses(
  listener: (notification: Notification) => void,
): () => void {
  const library = loadExpoNotifications();
  const handleResponse = (response: ExpoNotifications.NotificationResponse | null) => {
    if (response) {
      library.clearLastNotificationResponse();
      forwardPayload(response.notification, listener);
    }
  };
  handleResponse(library.getLastNotificationResponse());
  const subscription = library.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** Obtains the APNs token, to which the server sends directly. */
export function createIosPush(): PushService {
  const library = loadExpoNotifications();
  const tokens = createEmitter<string>();
  const messages = createEmitter<Notification>();
  library.addPushTokenListener(({ data }) => tokens.emit(data));
  library.addNotificationReceivedListener(notification =>
    forwardPayload(notification, messages.emit),
  );

  return {
    async register() {
      tokens.emit((await library.getDevicePushTokenAsync()).data);
    },
    unregister: () => library.unregisterForNotificationsAsync(),
    onToken: tokens.subscribe,
    onMessage: messages.subscribe,
  };
}
