import { NETWORK } from '@shared/constants';
import type { RootState, StartListening } from '@store/types';

import { UserStorage } from '../persistence/userStorage';
import type { OutboxEntry } from './outboxSlice';

function selectNextEntry({ session, outbox }: RootState): OutboxEntry | undefined {
  return session.connectionStatus === 'online' ? outbox.find(entry => !entry.errorCode) : undefined;
}

/** Sends the outbox one entry at a time, which keeps each conversation's order. */
export function addOutboxListeners(startListening: StartListening) {
  startListening({
    predicate: (_action, state) => selectNextEntry(state) !== undefined,
    effect: async (_action, listener) => {
      const { getState, extra } = listener;

      async function sendEntry(entry: OutboxEntry) {
        const { session, outbox } = getState();
        // With the client id on disk, a resend after a crash cannot duplicate the message.
        await new UserStorage(extra.services.storage, session.account?.user.id ?? '')
          .write('outbox', outbox)
          .catch(error => console.error('Cannot persist the outbox', error));
        if (selectNextEntry(getState()) !== entry) {
          return;
        }
        extra.realtime.sendCommand({ type: 'message:send', ...entry.command });
        const isSettled = await listener.condition(
          (_nextAction, state) => selectNextEntry(state) !== entry,
          NETWORK.ACK_TIMEOUT_MS,
        );
        if (!isSettled) {
          extra.realtime.abortConnection();
        }
      }

      listener.unsubscribe();
      try {
        for (let entry = selectNextEntry(getState()); entry; entry = selectNextEntry(getState())) {
          await sendEntry(entry);
        }
      } finally {
        listener.subscribe();
      }
    },
  });
}
