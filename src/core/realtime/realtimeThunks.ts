import { addListener, removeListener } from '@reduxjs/toolkit';

import type { AppThunk } from '@store/types';

import { addTagTypes, api } from '../api';
import type { Notification } from '../api';
import { refreshAccount } from '../session/sessionThunks';
import { serverEventReceived, syncCompleted } from './realtimeActions';

const UNCACHED_QUERY_OPTIONS = { subscribe: false, forceRefetch: true };

export const reconnectRealtime =
  (): AppThunk<void> =>
  (_dispatch, _getState, { realtime }) =>
    realtime.reconnect();

export const disconnectRealtime =
  (): AppThunk<void> =>
  (_dispatch, _getState, { realtime }) =>
    realtime.disconnect();

/** Returns a function that unsubscribes `onNotification`. */
export const subscribeToNotifications =
  (onNotification: (notification: Notification) => void): AppThunk<() => void> =>
  dispatch => {
    const listener = {
      actionCreator: serverEventReceived,
      effect: ({ payload: event }: ReturnType<typeof serverEventReceived>) => {
        if (event.type === 'notification:new') {
          onNotification(event.notification);
        }
      },
    };
    dispatch(addListener(listener));
    return () => {
      dispatch(removeListener(listener));
    };
  };

/** Fetches everything that may have changed while no events arrived. */
export const runCatchUpSync = (): AppThunk => async (dispatch, getState) => {
  const { syncCursor, ids: cachedIds } = getState().conversations;
  dispatch(refreshAccount());
  let sync = await dispatch(
    api.endpoints.syncConversations.initiate(
      { cursor: syncCursor ?? undefined },
      UNCACHED_QUERY_OPTIONS,
    ),
  ).unwrap();
  if (sync.isReset) {
    const { items } = await dispatch(
      api.endpoints.listConversations.initiate({}, UNCACHED_QUERY_OPTIONS),
    ).unwrap();
    sync = {
      ...sync,
      items,
      removedIds: cachedIds.filter(id => !items.some(item => item.id === id)),
    };
  }
  dispatch(syncCompleted({ ...sync, syncedAt: new Date().toISOString() }));
  dispatch(api.util.invalidateTags([...addTagTypes]));
};
