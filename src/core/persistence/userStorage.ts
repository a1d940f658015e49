import type { Account, Conversation, Message } from '../api';
import type { Draft } from '../conversations/conversationsSlice';
import type { OutboxEntry } from '../outbox/outboxSlice';
import type { KeyValueStorage } from '../services/types';
import type { QuerySnapshot } from './querySnapshots';

/** Each value has its own key, because Android cannot read a value above about 2 MB. */
export interface StoredUserData {
  account: Account;
  outbox: OutboxEntry[];
  drafts: [conversationId: string, Draft][];
  inbox: { conversations: Conversation[]; syncCursor: string | null; syncedAt: string | null };
  /** The newest messages of recently active threads. */
  threads: Message[][];
  queries: QuerySnapshot[];
}

type ValueName = keyof StoredUserData;

/** The values that the server can replace. */
export const CACHE_NAMES: ValueName[] = ['account', 'inbox', 'threads', 'queries'];

/** Incrementing a cache's version discards it. The outbox is user data and needs a migration. */
const FORMAT_VERSIONS: Record<ValueName, number> = {
  account: 1,
  outbox: 1,
  drafts: 1,
  inbox: 1,
  threads: 1,
  queries: 1,
};

/** One user's values in the phone's storage. */
export class UserStorage {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly userId: string,
  ) {}

  async read<Name extends ValueName>(name: Name): Promise<StoredUserData[Name] | undefined> {
    const json = await this.storage.getItem(this.buildKey(name));
    return json === null ? undefined : JSON.parse(json);
  }

  async readAll(): Promise<Partial<StoredUserData>> {
    const [outbox, drafts, inbox, threads, queries] = await Promise.all([
      this.read('outbox'),
      this.read('drafts'),
      this.read('inbox'),
      this.read('threads'),
      this.read('queries'),
    ]);
    return { outbox, drafts, inbox, threads, queries };
  }

  write<Name extends ValueName>(name: Name, value: StoredUserData[Name]): Promise<void> {
    return this.storage.setItem(this.buildKey(name), JSON.stringify(value));
  }

  async remove(names: ValueName[]): Promise<void> {
    await Promise.all(names.map(name => this.storage.removeItem(this.buildKey(name))));
  }

  private buildKey(name: ValueName): string {
    return `deskbell.${this.userId}.${name}.v${FORMAT_VERSIONS[name]}`;
  }
}
