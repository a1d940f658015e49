import { createAction } from '@reduxjs/toolkit';

import type { Account } from '../api';
import type { StoredUserData } from '../persistence/userStorage';

export const sessionStarted = createAction<{
  token: string;
  account: Account;
  storedData: Partial<StoredUserData>;
}>('session/started');

/** `isExpired` is true when the server, not the user, ended the session. */
export const sessionEnded = createAction<{ isExpired: boolean }>('session/ended');

export const notificationPermissionChecked = createAction<boolean>(
  'session/notificationPermissionChecked',
);
