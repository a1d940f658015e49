import { combineSlices } from '@reduxjs/toolkit';
import type { UnknownAction } from '@reduxjs/toolkit';

import { api } from '@core/api';
import { conversationsSlice } from '@core/conversations/conversationsSlice';
import { messagesSlice } from '@core/conversations/messagesSlice';
import { outboxSlice } from '@core/outbox/outboxSlice';
import { sessionEnded } from '@core/session/sessionActions';
import { sessionSlice } from '@core/session/sessionSlice';

const combinedReducer = combineSlices(
  api,
  sessionSlice,
  conversationsSlice,
  messagesSlice,
  outboxSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

/** The end of a session resets every slice, so no data of one user reaches the next. */
export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  return combinedReducer(sessionEnded.match(action) ? undefined : state, action);
}
