import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import { AppRegistry } from 'react-native';

import type { Notification } from '../api';
import { i18n } from '../i18n';
import { RealtimeClient } from '../realtime/RealtimeClient';
import { readCredentials } from '../session/credentials';
import { createEmitter } from './createEmitter';
import { ANDROID_NOTIFICATION_OPTIONS } from './nativeNotifications';
import type { DeviceServices } from './types';
import type { PushService } from './vendorTypes';

const CONNECTION_CHANNEL_ID = 'connection';
const REGISTRATION_KEY = 'deskbell.v1.pushRegistration';
/** Started by `PushRestartService.kt` after a reboot or an app update. */
const RESTART_TASK_NAME = 'RestartPushConnection';

async function startForegroundService(): Promise<void> {
  const title = i18n.t('notifications:connection');
  await notifee.createChannel({
    id: CONNECTION_CHANNEL_ID,
    name: title,
    importance: AndroidImportance.LOW,
    badge: false,
  });
  await notifee.displayNotification({
    id: CONNECTION_CHANNEL_ID,
    title,
    android: {
      ...ANDROID_NOTIFICATION_OPTIONS,
      channelId: CONNECTION_CHANNEL_ID,
      asForegroundService: true,
      ongoing: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE],
    },
  });
}

/** A foreground service holds its own WebSocket, which outlives the app's screens. */
export function createAndroidPush(device: DeviceServices): PushService {
  const messages = createEmitter<Notification>();
  const client = new RealtimeClient(device, {
    onEvent(event) {
      if (event.type === 'notification:new' && !messages.emit(event.notification)) {
        device.notifications.displayNotification(event.notification);
      }
    },
    onStatusChange: status => status === 'offline' && stopIfSessionRevoked(),
  });

  async function unregister() {
    client.disconnect();
    await device.storage.removeItem(REGISTRATION_KEY);
    await notifee.stopForegroundService();
  }

  async function stopIfSessionRevoked() {
    const credentials = await readCredentials(device.secureStorage);
    const response = await fetch(`${device.serverUrl}/me`, {
      headers: { Authorization: `Bearer ${credentials?.token}` },
    }).catch(() => null);
    if (response?.status === 401) {
      await unregister();
    }
  }

  notifee.registerForegroundService(async () => {
    const credentials = await readCredentials(device.secureStorage);
    if (credentials) {
      client.connect(credentials.token);
      // The service runs until this promise settles or `unregister` stops it.
      await new Promise(() => undefined);
    }
  });
  AppRegistry.registerHeadlessTask(RESTART_TASK_NAME, () => async () => {
    if (await device.storage.getItem(REGISTRATION_KEY)) {
      await startForegroundService();
    }
  });

  return {
    async register() {
      await device.storage.setItem(REGISTRATION_KEY, 'true');
      await startForegroundService();
    },
    unregister,
    // The session token identifies the connection, so Android has no device token.
    onToken: () => () => undefined,
    onMessage: messages.subscribe,
  };
}
