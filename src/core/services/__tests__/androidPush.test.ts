import notifee from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';

import { createTestServices } from '../../../../dev/testing/createTestServices';
import { startFakeBackend } from '../../../../dev/testing/fakeBackend';
import { CREDENTIALS_KEY } from '../../session/credentials';
import { createAndroidPush } from '../androidPush';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  default: { registerForegroundService: jest.fn(), stopForegroundService: jest.fn() },
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const EVENT = {
  data: JSON.stringify({
    type: 'notification:new',
    notification: { collapseKey: 'conversation-1' },
  }),
};

let backend, device, push, socket;

beforeEach(async () => {
  jest.clearAllMocks();
  jest.spyOn(require('react-native').AppRegistry, 'registerHeadlessTask').mockImplementation();
  backend = await startFakeBackend();
  socket = { close: jest.fn() };
  device = { ...createTestServices(backend.url), openWebSocket: () => socket };
  await device.secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify({ token: 'token' }));
  push = createAndroidPush(device);
  const [runService] = notifee.registerForegroundService.mock.lastCall;
  runService();
  await waitFor(() => expect(socket.onmessage).toBeDefined());
});

afterEach(async () => {
  await push.unregister();
  await backend.stop();
});

it('displays a notification while the app has no screen', () => {
  socket.onmessage(EVENT);

  expect([...device.notifications.displayed.keys()]).toEqual(['conversation-1']);
});

it('leaves a notification to the running app', () => {
  const listener = jest.fn();
  push.onMessage(listener);

  socket.onmessage(EVENT);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(device.notifications.displayed.size).toBe(0);
});

it('stops the service when the session is revoked', async () => {
  backend.stubRoute('GET /me', { code: 'unauthorized' }, 401);

  socket.onclose();

  await waitFor(() => expect(notifee.stopForegroundService).toHaveBeenCalled());
});
