import { setImmediate } from 'node:timers/promises';

import { clearAllListeners } from '@reduxjs/toolkit';
import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import React from 'react';

import { api } from '@core/api';
import { AppProviders } from '@core/providers/AppProviders';
import { disconnectRealtime } from '@core/realtime/realtimeThunks';
import { beginSession } from '@core/session/sessionThunks';
import { RootNavigator } from '@navigation/RootNavigator';
import { createStore } from '@store/createStore';

import { createTestServices } from './createTestServices';
import type { FakeBackend } from './fakeBackend';

type TestStore = ReturnType<typeof createStore>;

const teardownCallbacks: (() => Promise<void>)[] = [];

afterEach(async () => {
  await Promise.all(teardownCallbacks.splice(0).map(tearDown => tearDown()));
});

/** A query that settled after the reset would start a cache timer, which keeps Jest running. */
async function stopStore({ dispatch }: TestStore) {
  dispatch(disconnectRealtime());
  dispatch(clearAllListeners());
  const listRunningQueries = () => dispatch(api.util.getRunningQueriesThunk());
  do {
    listRunningQueries().forEach(query => query.abort());
    await setImmediate();
  } while (listRunningQueries().length > 0);
  dispatch(api.util.resetApiState());
}

/** Creates the real store on top of `backend`; both stop after the test. */
export function createTestStore(backend: FakeBackend, services = createTestServices(backend.url)) {
  const store = createStore(services);
  teardownCallbacks.push(async () => {
    await stopStore(store);
    await backend.stop();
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

/** Waits until the catch-up sync has finished and no query is running. */
export function waitUntilSynced(store: TestStore) {
  return waitFor(() => {
    expect(store.getState().conversations.syncCursor).not.toBeNull();
    expect(Object.values(store.getState().api.queries).map(query => query?.status)).not.toContain(
      'pending',
    );
  });
}

export async function pressByRole(
  role: 'button' | 'tab' | 'switch' | 'radio',
  name: string | RegExp,
) {
  await userEvent.press(await screen.findByRole(role, { name }));
}
