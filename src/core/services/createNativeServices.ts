import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { setStringAsync } from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';

import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeFiles } from './nativeFiles';
import { nativeLinks } from './nativeLinks';
import { createNativeNotifications } from './nativeNotifications';
import type { DeviceLocale, DeviceServices } from './types';

// The default class makes the token unreadable when iOS starts the app on a locked phone.
const SECURE_STORE_OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

function readDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    languageCode: locale.languageCode ?? 'en',
    currencyCode: locale.currencyCode,
    timeZone: calendar.timeZone,
    uses24HourClock: calendar.uses24hourClock ?? true,
  };
}

export function createNativeServices(serverUrl: string): DeviceServices {
  // NetInfo would otherwise poll a third-party URL to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    serverUrl,
    locale: readDeviceLocale(),
    storage: AsyncStorage,
    secureStorage: {
      getItem: key => SecureStore.getItemAsync(key),
      setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
      removeItem: key => SecureStore.deleteItemAsync(key),
    },
    haptics: {
      playSelection: () => Haptics.selectionAsync(),
      playLightImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
      playMediumImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
      playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
      playError: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
    },
    files: nativeFiles,
    links: nativeLinks,
    notifications: createNativeNotifications(),
    DateTimePicker: NativeDateTimePicker,
    copyText: text => setStringAsync(text),
    openWebSocket: (url, token) =>
      new WebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } }),
    buildMediaSource: (uri, token) => ({ uri, headers: { Authorization: `Bearer ${token}` } }),
    subscribeToNetwork: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
