import { CACHE } from '@shared/constants';
import type { RootState, StartListening } from '@store/types';

import { selectAllConversations } from '../conversations/conversationsSlice';
import { selectQuerySnapshots } from './querySnapshots';
import { UserStorage } from './userStorage';
import type { StoredUserData } from './userStorage';

/** Keeps the earliest `items` that together fit in one stored value. */
function limitToStorageSize<Item>(items: Item[]): Item[] {
  let remainingLength: number = CACHE.MAX_VALUE_LENGTH;
  return items.slice(0, CACHE.MAX_ITEM_COUNT).filter(item => {
    const length = JSON.stringify(item).length + 1;
    const isKept = length <= remainingLength;
    remainingLength -= isKept ? length : 0;
    return isKept;
  });
}

function selectStoredInbox(state: RootState): StoredUserData['inbox'] {
  const { syncCursor, syncedAt } = state.conversations;
  return { conversations: limitToStorageSize(selectAllConversations(state)), syncCursor, syncedAt };
}

function selectStoredThreads(state: RootState): StoredUserData['threads'] {
  const threads = selectAllConversations(state).map(
    ({ id }) => state.messages[id]?.slice(0, CACHE.MESSAGES_PER_THREAD) ?? [],
  );
  return limitToStorageSize(threads.filter(messages => messages.length > 0));
}

export function addPersistenceListeners(startListening: StartListening) {
  /** Writes the value at most once per `delayMs` after its source changes. */
  function persistOnChange<Name extends keyof StoredUserData>(
    name: Name,
    selectSource: (state: RootState) => unknown,
    selectValue: (state: RootState) => StoredUserData[Name] | null,
    delayMs: number = CACHE.WRITE_DELAY_MS,
  ) {
    startListening({
      predicate: (_action, state, previousState) =>
        selectSource(state) !== selectSource(previousState),
      effect: async (_action, listener) => {
        if (delayMs > 0) {
          listener.unsubscribe();
          await listener.delay(delayMs);
          listener.subscribe();
        }
        const userId = listener.getState().session.account?.user.id;
        const value = selectValue(listener.getState());
        if (userId && value) {
          await new UserStorage(listener.extra.services.storage, userId).write(name, value);
        }
      },
    });
  }

  const selectAccount = (state: RootState) => state.session.account;
  const selectOutbox = (state: RootState) => state.outbox;
  persistOnChange('account', selectAccount, selectAccount, 0);
  persistOnChange('outbox', selectOutbox, selectOutbox, 0);
  persistOnChange(
    'drafts',
    state => state.conversations.drafts,
    state => limitToStorageSize(Object.entries(state.conversations.drafts)),
    0,
  );
  persistOnChange('inbox', state => state.conversations, selectStoredInbox);
  persistOnChange('threads', state => state.messages, selectStoredThreads);
  persistOnChange(
    'queries',
    state => state.api.queries,
    state => limitToStorageSize(selectQuerySnapshots(state)),
  );
}
