import { WebSocket as NodeWebSocket } from 'ws';

import type { Services } from '@core/services/types';

import { SAMPLE_PLANS } from '../fakeBilling';
import { createFakeNotifications } from '../fakeNotifications';
import { createFakePush } from '../fakePush';
import { createMemoryStorage } from '../memoryStorage';

export function createTestServices(serverUrl: string): Services {
  return {
    serverUrl,
    locale: {
      languageTag: 'en-GB',
      languageCode: 'en',
      currencyCode: 'EUR',
      timeZone: 'Europe/Vienna',
      uses24HourClock: true,
    },
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    haptics: {
      playSelection: jest.fn(),
      playLightImpact: jest.fn(),
      playMediumImpact: jest.fn(),
      playSuccess: jest.fn(),
      playError: jest.fn(),
    },
    files: {
      pickImage: jest.fn(),
      pickImageOrVideo: jest.fn(),
      takePhoto: jest.fn(),
      pickDocument: jest.fn(),
      readRecording: jest.fn(),
      shareRemoteFile: jest.fn(),
    },
    notifications: createFakeNotifications(),
    push: createFakePush(),
    billing: {
      getPlans: jest.fn().mockResolvedValue(SAMPLE_PLANS),
      purchase: jest.fn(),
      restore: jest.fn(),
      status: jest.fn().mockResolvedValue(null),
      openManagement: jest.fn(),
    },
    googleSignIn: { requestIdToken: jest.fn() },
    links: { openSignInPage: jest.fn(), subscribeToLinks: () => jest.fn() },
    DateTimePicker: jest.fn(() => null),
    copyText: jest.fn(),
    openWebSocket: url => new NodeWebSocket(url) as unknown as WebSocket,
    buildMediaSource: uri => ({ uri }),
    subscribeToNetwork: () => jest.fn(),
  };
}
