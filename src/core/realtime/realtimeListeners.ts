import { NETWORK } from '@shared/constants';
import type { RootState, StartListening } from '@store/types';

import { addTagTypes, api } from '../api';
import { tokenRejected } from '../api/apiActions';
import { endSession, refreshAccount } from '../session/sessionThunks';
import { connectionChanged, serverEventReceived } from './realtimeActions';
import { runCatchUpSync } from './realtimeThunks';

/** The server accepts a WebSocket only from a user who has a workspace. */
function selectRealtimeToken({ session }: RootState): string | null {
  return session.account?.workspace ? session.token : null;
}

export function addRealtimeListeners(startListening: StartListening) {
  startListening({
    predicate: (_action, state, previousState) =>
      selectRealtimeToken(state) !== selectRealtimeToken(previousState),
    effect: (_action, { getState, extra }) => {
      const token = selectRealtimeToken(getState());
      return token ? extra.realtime.connect(token) : extra.realtime.disconnect();
    },
  });

  startListening({
    actionCreator: tokenRejected,
    effect: async ({ payload: token }, { dispatch, getState }) => {
      if (token === getState().session.token) {
        await dispatch(endSession({ isExpired: true }));
      }
    },
  });

  // JavaScript cannot read the status of a failed handshake, so a request checks for a 401.
  startListening({
    predicate: action => connectionChanged.match(action) && action.payload === 'offline',
    effect: (_action, { dispatch }) => dispatch(refreshAccount()),
  });

  // Syncs run one after another, so that each starts from the previous one's cursor.
  let lastSync = Promise.resolve();
  startListening({
    predicate: action =>
      (connectionChanged.match(action) && action.payload === 'online') ||
      (serverEventReceived.match(action) && action.payload.type === 'sync:required'),
    effect: (_action, { dispatch, extra }) => {
      lastSync = lastSync
        .then(() => dispatch(runCatchUpSync()))
        .catch(() => extra.realtime.abortConnection());
    },
  });

  startListening({
    actionCreator: serverEventReceived,
    effect: ({ payload: event }, { dispatch }) => {
      if (event.type === 'resource:update') {
        dispatch(api.util.invalidateTags(addTagTypes.filter(tag => tag === event.tag)));
      } else if (event.type === 'appointment:update') {
        dispatch(api.util.invalidateTags(['agenda']));
      }
    },
  });

  // The counts scan the workspace's conversations, so a burst of events refreshes them once.
  startListening({
    predicate: action =>
      serverEventReceived.match(action) && action.payload.type === 'conversation:update',
    effect: async (_action, listener) => {
      listener.unsubscribe();
      await listener.delay(NETWORK.COUNT_REFRESH_DELAY_MS);
      listener.subscribe();
      listener.dispatch(api.util.invalidateTags(['inboxCounts']));
    },
  });
}
