import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { CACHE } from '@shared/constants';

import type { Attachment, SendMessageCommand } from '../api';
import { serverEventReceived } from '../realtime/realtimeActions';
import { sessionStarted } from '../session/sessionActions';

/** A message that the server has not stored yet. */
export interface OutboxEntry {
  command: SendMessageCommand;
  /** The command's file, sticker, location or contact, as the thread shows it until it is stored. */
  attachment?: Attachment;
  createdAt: string;
  /** Set when the server refused the message; it then waits for the user's retry. */
  errorCode?: string;
}

export const MAX_MESSAGE_LENGTH = 10_000;

/** The outbox must fit in one stored value. */
export function isOutboxFull(entries: OutboxEntry[]): boolean {
  return (
    entries.length >= CACHE.MAX_OUTBOX_ENTRY_COUNT ||
    JSON.stringify(entries).length + MAX_MESSAGE_LENGTH > CACHE.MAX_VALUE_LENGTH
  );
}

const initialState: OutboxEntry[] = [];

function removeEntry(entries: OutboxEntry[], clientId: string): OutboxEntry[] {
  return entries.filter(entry => entry.command.clientId !== clientId);
}

function setErrorCode(
  entries: OutboxEntry[],
  clientId: string,
  errorCode: string | undefined,
): OutboxEntry[] {
  return entries.map(entry =>
    entry.command.clientId === clientId ? { ...entry, errorCode } : entry,
  );
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    entryQueued: (entries, { payload }: PayloadAction<OutboxEntry>) => [...entries, payload],
    entryRetried: (entries, { payload: clientId }: PayloadAction<string>) =>
      setErrorCode(entries, clientId, undefined),
    entryDiscarded: (entries, { payload: clientId }: PayloadAction<string>) =>
      removeEntry(entries, clientId),
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (_entries, { payload }) => payload.storedData.outbox ?? [])
      .addCase(serverEventReceived, (entries, { payload: event }) => {
        if (event.type === 'message:ack') {
          return removeEntry(entries, event.clientId);
        }
        if (event.type === 'message:error' && !event.isRetryable) {
          return setErrorCode(entries, event.clientId, event.error.code);
        }
        return entries;
      }),
});

export const { entryQueued, entryRetried, entryDiscarded } = outboxSlice.actions;
