import { WebSocket } from 'ws';

import type {
  Conversation,
  ConversationSync,
  Message,
  ServerEvent,
} from '../../src/core/api/generated';
import { ApiClient } from '../stack/ApiClient';

const RETRY_DELAY_MS = 200;

export interface StaffMessage {
  clientId: string;
  conversationId: string;
  text: string;
}

export async function listAllItems<Item>(client: ApiClient, path: string): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = '';
  while (cursor !== null) {
    const page: { items: Item[]; nextCursor: string | null } = await client.get(
      `${path}?limit=100&cursor=${cursor}`,
    );
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

function storeNewestVersion<Item extends { id: string; version: number }>(
  cache: Map<string, Item>,
  items: Item[],
) {
  for (const item of items) {
    if (item.version >= (cache.get(item.id)?.version ?? 0)) {
      cache.set(item.id, item);
    }
  }
}

/** Follows the app's protocol: an ordered outbox, live events and a catch-up sync. */
export class StaffClient {
  readonly api: ApiClient;
  readonly conversations = new Map<string, Conversation>();
  readonly messages = new Map<string, Message>();
  /** The conversations whose threads this client keeps complete. */
  readonly openConversationIds: string[] = [];
  readonly outbox: StaffMessage[] = [];
  readonly acknowledgedMessages: StaffMessage[] = [];
  readonly rejectionCodes: string[] = [];
  private socket: WebSocket | undefined;
  private syncCursor = '';
  private syncQueue = Promise.resolve();

  constructor(serverUrl: string, token: string) {
    this.api = new ApiClient(serverUrl, token);
  }

  connectSocket(): void {
    const headers = { Authorization: `Bearer ${this.api.token}` };
    this.socket = new WebSocket(`${this.api.baseUrl.replace('http', 'ws')}/ws`, { headers })
      .on('open', () => {
        this.queueSync();
        this.sendNextMessage();
      })
      .on('message', data => this.handleEvent(JSON.parse(String(data))))
      .on('error', () => this.dropSocket())
      .on('close', () => setTimeout(() => this.connectSocket(), RETRY_DELAY_MS));
  }

  dropSocket(): void {
    this.socket?.terminate();
  }

  queueMessage(message: StaffMessage): void {
    if (this.outbox.push(message) === 1) {
      this.sendNextMessage();
    }
  }

  private sendNextMessage(): void {
    if (this.outbox[0] && this.socket?.readyState === WebSocket.OPEN) {
      this.socket.send(JSON.stringify({ type: 'message:send', ...this.outbox[0] }));
    }
  }

  private handleEvent(event: ServerEvent): void {
    if ('message' in event) {
      storeNewestVersion(this.messages, [event.message]);
    }
    if (event.type === 'conversation:update') {
      storeNewestVersion(this.conversations, [event.conversation]);
    } else if (event.type === 'sync:required') {
      this.queueSync();
    } else if (event.type === 'message:error' && event.isRetryable) {
      setTimeout(() => this.sendNextMessage(), RETRY_DELAY_MS);
    } else if ('clientId' in event && event.clientId === this.outbox[0]?.clientId) {
      const message = this.outbox.shift()!;
      if (event.type === 'message:ack') {
        this.acknowledgedMessages.push(message);
      } else {
        this.rejectionCodes.push(event.error.code);
      }
      this.sendNextMessage();
    }
  }

  private queueSync(): void {
    this.syncQueue = this.syncQueue.then(() => this.runSync()).catch(() => this.dropSocket());
  }

  private async runSync(): Promise<void> {
    const sync = await this.api.get<ConversationSync>(
      `/conversations/sync?cursor=${this.syncCursor}`,
    );
    storeNewestVersion(
      this.conversations,
      sync.isReset ? await listAllItems<Conversation>(this.api, '/conversations') : sync.items,
    );
    for (const id of this.openConversationIds) {
      storeNewestVersion(
        this.messages,
        await listAllItems<Message>(this.api, `/conversations/${id}/messages`),
      );
    }
    this.syncCursor = sync.cursor;
  }
}
