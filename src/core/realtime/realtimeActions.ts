import { createAction } from '@reduxjs/toolkit';

import type { ConversationSync, ServerEvent } from '../api';
import type { ConnectionStatus } from './RealtimeClient';

export const serverEventReceived = createAction('realtime/eventReceived', (event: ServerEvent) => ({
  payload: event,
  meta: { receivedAt: new Date().toISOString() },
}));

export const connectionChanged = createAction<ConnectionStatus>('realtime/connectionChanged');

export const syncCompleted = createAction<ConversationSync & { syncedAt: string }>(
  'realtime/syncCompleted',
);
