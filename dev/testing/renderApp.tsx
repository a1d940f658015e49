import { cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import React from 'react';

import { api } from '@core/api';
import { AppProviders } from '@core/providers/AppProviders';
import { disconnectRealtime } from '@core/realtime/realtimeThunks';
import { beginSession } from '@core/session/sessionThunks';
import { RootNavigator } from '@navigation/RootNavigator';
import { createStore } from '@store/createStore';

import { createTestServices } from './createTestServices';
import type { FakeBackend } from './fakeBackend';

const teardownCallbacks: (() => void)[] = [];

afterEach(async () => {
  await cleanup();
  teardownCallbacks.splice(0).forEach(tearDown => tearDown());
});

/** Creates the real store on top of `backend`; both stop after the test. */
export function createTestStore(backend: FakeBackend, services = createTestServices(backend.url)) {
  const store = createStore(services);
  teardownCallbacks.push(() => {
    store.dispatch(disconnectRealtime());
    store.dispatch(api.util.resetApiState());
    backend.stop();
  });
  return { store, services };
}

/** Renders the whole app, signed in as the backend's account. */
export async function renderApp(backend: FakeBackend, services = createTestServices(backend.url)) {
  const { store } = createTestStore(backend, services);
  await store.dispatch(beginSession({ token: 'token', ...backend.tables.account }));
  await render(
    <AppProviders services={services} store={store}>
      <RootNavigator />
    </AppProviders>,
  );
  return { store, services };
}

export async function pressByRole(
  role: 'button' | 'tab' | 'switch' | 'radio',
  name: string | RegExp,
) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}
