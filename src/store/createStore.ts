import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { api } from '@core/api';
import { addOutboxListeners } from '@core/outbox/outboxListeners';
import { addPersistenceListeners } from '@core/persistence/persistenceListeners';
import { connectionChanged, serverEventReceived } from '@core/realtime/realtimeActions';
import { RealtimeClient } from '@core/realtime/RealtimeClient';
import { addRealtimeListeners } from '@core/realtime/realtimeListeners';
import type { Services } from '@core/services/types';

import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState, ThunkExtra } from './types';

export function createStore(services: Services) {
  const realtime: RealtimeClient = new RealtimeClient(services, {
    onEvent: event => store.dispatch(serverEventReceived(event)),
    onStatusChange: status => store.dispatch(connectionChanged(status)),
  });
  const extra: ThunkExtra = { services, realtime };

  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkExtra>({ extra });
  addPersistenceListeners(listeners.startListening);
  addRealtimeListeners(listeners.startListening);
  addOutboxListeners(listeners.startListening);

  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      // Both checks traverse the whole cache on each action, which stalls a development build.
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
  return store;
}
