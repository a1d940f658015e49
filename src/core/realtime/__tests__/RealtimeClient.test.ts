import { AppState } from 'react-native';
import type { AppStateStatus } from 'react-native';

import { createTestServices } from '../../../../dev/testing/createTestServices';
import { RealtimeClient } from '../RealtimeClient';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function connectClient() {
  const openWebSocket = jest.fn().mockImplementation(() => ({ close: jest.fn() }));
  const client = new RealtimeClient(
    { ...createTestServices('https://deskbell.example'), openWebSocket },
    { onEvent: jest.fn(), onStatusChange: jest.fn() },
  );
  client.connect('token');
  return { client, openWebSocket };
}

function changeAppState(appState: AppStateStatus) {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  listener(appState);
}

it('reconnects without the backoff delay when the app returns to the foreground', () => {
  const { client, openWebSocket } = connectClient();
  client.abortConnection();

  changeAppState('active');

  expect(openWebSocket).toHaveBeenCalledTimes(2);
});

it('keeps a socket that is still open when the app returns to the foreground', () => {
  const { openWebSocket } = connectClient();

  changeAppState('active');

  expect(openWebSocket).toHaveBeenCalledTimes(1);
});
