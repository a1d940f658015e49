import { createSlice } from '@reduxjs/toolkit';

import { api } from '../api';
import type { Account } from '../api';
import { connectionChanged } from '../realtime/realtimeActions';
import type { ConnectionStatus } from '../realtime/RealtimeClient';
import { notificationPermissionChecked, sessionEnded, sessionStarted } from './sessionActions';

interface SessionState {
  status: 'restoring' | 'signedOut' | 'expired' | 'signedIn';
  token: string | null;
  account: Account | null;
  connectionStatus: ConnectionStatus;
  /** Null until the system has answered. */
  isNotificationPermissionGranted: boolean | null;
}

const initialState: SessionState = {
  status: 'restoring',
  token: null,
  account: null,
  connectionStatus: 'idle',
  isNotificationPermissionGranted: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (state, { payload }) => {
        state.status = 'signedIn';
        state.token = payload.token;
        state.account = payload.account;
      })
      .addCase(sessionEnded, (state, { payload }) => {
        state.status = payload.isExpired ? 'expired' : 'signedOut';
      })
      .addCase(connectionChanged, (state, { payload }) => {
        state.connectionStatus = payload;
      })
      .addCase(notificationPermissionChecked, (state, { payload }) => {
        state.isNotificationPermissionGranted = payload;
      })
      .addMatcher(api.endpoints.getAccount.matchFulfilled, (state, { payload }) => {
        if (state.account?.user.id === payload.user.id) {
          state.account = payload;
        }
      }),
});
