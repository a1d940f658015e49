import type { AppThunk } from '@store/types';

import { api } from '../api';
import type { Account, AuthResponse } from '../api';
import { restoreQueries } from '../persistence/querySnapshots';
import { CACHE_NAMES, UserStorage } from '../persistence/userStorage';
import { sessionEnded, sessionStarted } from './sessionActions';
import { CREDENTIALS_KEY, readCredentials } from './credentials';
import type { Credentials } from './credentials';

export const refreshAccount = (): AppThunk => async dispatch => {
  // A request in flight would be reused, although it may predate the change that caused this call.
  await dispatch(api.util.getRunningQueryThunk('getAccount', undefined));
  await dispatch(
    api.endpoints.getAccount.initiate(undefined, { subscribe: false, forceRefetch: true }),
  );
};

const openSession =
  (token: string, account: Account): AppThunk =>
  async (dispatch, _getState, { services }) => {
    const storedData = await new UserStorage(services.storage, account.user.id).readAll();
    dispatch(api.util.resetApiState());
    dispatch(restoreQueries(storedData.queries ?? []));
    dispatch(sessionStarted({ token, account, storedData }));
  };

/** Starts the session that a sign-in or registration returned. */
export const beginSession =
  ({ token, ...account }: AuthResponse): AppThunk =>
  async (dispatch, _getState, { services }) => {
    const credentials: Credentials = { token, userId: account.user.id };
    await new UserStorage(services.storage, account.user.id).write('account', account);
    await services.secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
    await dispatch(openSession(token, account));
  };

/** Opens the stored session without waiting for the network. */
export const restoreSession =
  (): AppThunk =>
  async (dispatch, _getState, { services }) => {
    try {
      const credentials = await readCredentials(services.secureStorage);
      const account =
        credentials &&
        (await new UserStorage(services.storage, credentials.userId).read('account'));
      if (credentials && account) {
        return await dispatch(openSession(credentials.token, account));
      }
    } catch (error) {
      console.error('Cannot read the stored session', error);
    }
    dispatch(sessionEnded({ isExpired: false }));
  };

/** An expired session keeps the user's outbox, which is sent after the next sign-in. */
export const endSession =
  ({ isExpired }: { isExpired: boolean }): AppThunk =>
  async (dispatch, getState, { services }) => {
    const userId = getState().session.account?.user.id;
    dispatch(api.util.getRunningQueriesThunk()).forEach(query => query.abort());
    dispatch(sessionEnded({ isExpired }));
    await services.secureStorage.removeItem(CREDENTIALS_KEY);
    if (userId) {
      await new UserStorage(services.storage, userId).remove(
        isExpired ? CACHE_NAMES : [...CACHE_NAMES, 'outbox', 'drafts'],
      );
    }
    await Promise.allSettled([
      services.push.unregister(),
      services.notifications.dismissAllNotifications(),
      services.notifications.setBadgeCount(0),
    ]);
  };

/** Revokes the session on the server if it is reachable, and clears the phone's data in any case. */
export const signOut =
  (): AppThunk =>
  async (dispatch, _getState, { realtime }) => {
    // The revocation closes the socket, which would otherwise be reported as an expired session.
    realtime.disconnect();
    await dispatch(api.endpoints.signOut.initiate());
    await dispatch(endSession({ isExpired: false }));
  };

/** Ends the session once `deleteAccount`, which also revokes it on the server, has succeeded. */
export const closeAccount =
  (deleteAccount: () => Promise<unknown>): AppThunk =>
  async (dispatch, getState, { realtime }) => {
    realtime.disconnect();
    try {
      await deleteAccount();
      await dispatch(endSession({ isExpired: false }));
    } finally {
      const { token, account } = getState().session;
      if (token && account?.workspace) {
        realtime.connect(token);
      }
    }
  };
