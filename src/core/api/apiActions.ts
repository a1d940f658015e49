import { createAction } from '@reduxjs/toolkit';

/** The server answered 401 to a request with this bearer token. */
export const tokenRejected = createAction<string>('session/tokenRejected');
