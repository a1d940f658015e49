import { createHmac, randomUUID } from 'node:crypto';
import path from 'node:path';

import type { StackConfig } from '../../stack/config';
import { getAccountPlatform, INSTAGRAM_APP, META_APP } from './credentials';
import { messengerFormat } from './messengerWebhooks';
import { TemplateStore } from './TemplateStore';
import { GraphError } from './types';
import type {
  BusinessMessage,
  CustomerMessage,
  Revision,
  SimulatedMessage,
  ThreadKey,
  WebhookFormat,
} from './types';
import { buildStatusWebhook, whatsAppFormat } from './whatsAppWebhooks';

const DAY_MS = 24 * 60 * 60 * 1000;
const WINDOW_DURATIONS_MS = { standard: DAY_MS, humanAgent: 7 * DAY_MS, template: Infinity };
/** WhatsApp allows one customer a burst of 45 messages, then one every 6 s. */
export const PAIR_RATE_LIMIT = { MESSAGE_COUNT: 45, PERIOD_MS: 6000 };

function selectFormat({ accountId }: ThreadKey): WebhookFormat {
  return getAccountPlatform(accountId) === 'whatsapp' ? whatsAppFormat : messengerFormat;
}

function createBusinessMessage(content: BusinessMessage) {
  return { ...content, id: randomUUID(), sentAt: Date.now(), sender: 'business' as const };
}

/** The state of the three platforms between the server and the customers' phones. */
export class MetaSimulator {
  readonly expiredTokens = new Set<string>();
  /** For each account, the error with which its next send fails. */
  readonly nextSendErrors = new Map<string, GraphError>();
  readonly mediaFiles = new Map<string, { mimeType: string; bytes: Buffer }>();
  readonly templates: TemplateStore;
  readonly messages: SimulatedMessage[] = [];

  constructor(private readonly config: StackConfig) {
    this.templates = new TemplateStore(path.join(config.storageDirectory, 'mock-templates'));
  }

  listThread({ accountId, customerId }: ThreadKey): SimulatedMessage[] {
    return this.messages.filter(
      message => message.accountId === accountId && message.customerId === customerId,
    );
  }

  getMessage(id: string): SimulatedMessage {
    const message = this.messages.find(candidate => candidate.id === id);
    if (!message) {
      throw new GraphError(100, `Message ${id} does not exist`);
    }
    return message;
  }

  storeMedia(mimeType: string, bytes: Buffer): string {
    const id = randomUUID();
    this.mediaFiles.set(id, { mimeType, bytes });
    return id;
  }

  buildMediaUrl(id = 'expired', fileName = 'file'): string {
    return `${this.config.mockServerUrl}/customer/media/${id}/${encodeURIComponent(fileName)}`;
  }

  /** Returns the message id. */
  async sendAsCustomer(content: CustomerMessage): Promise<string> {
    const message = {
      sentAt: Date.now(),
      ...content,
      id: randomUUID(),
      sender: 'customer' as const,
    };
    this.messages.push(message);
    await this.postWebhook(
      selectFormat(message).buildMessage(
        message,
        this.buildMediaUrl(message.media?.id, message.media?.fileName),
      ),
    );
    return message.id;
  }

  /** Sends a reply as if a person had typed it in one of Meta's own apps. */
  async sendFromPlatformApp(thread: ThreadKey, text: string): Promise<void> {
    const message = createBusinessMessage({ ...thread, text, buttons: [] });
    this.messages.push(message);
    await this.postWebhook(selectFormat(message).buildEcho(message));
  }

  async reviseAsCustomer(id: string, revision: Revision): Promise<void> {
    const message = this.getMessage(id);
    if (revision.type === 'unsend') {
      this.messages.splice(this.messages.indexOf(message), 1);
    } else {
      Object.assign(
        message,
        revision.type === 'edit' ? { text: revision.text } : { reaction: revision.emoji },
      );
    }
    await this.postWebhook(selectFormat(message).buildRevision(message, revision));
  }

  /** Returns the message id. */
  async acceptBusinessMessage(content: BusinessMessage): Promise<string> {
    const message = createBusinessMessage(content);
    const platform = getAccountPlatform(message.accountId);
    const thread = this.listThread(message);
    // The mock forgets its messages on a restart, so it treats an unknown thread as open.
    const windowStart =
      thread.findLast(({ sender }) => sender === 'customer')?.sentAt ?? message.sentAt;
    const isWindowOpen =
      message.sentAt - windowStart <= WINDOW_DURATIONS_MS[message.exemption ?? 'standard'];

    if (platform === 'whatsapp') {
      const burst = thread.filter(
        ({ sender, sentAt }) =>
          sender === 'business' && message.sentAt - sentAt < PAIR_RATE_LIMIT.PERIOD_MS,
      );
      if (burst.length >= PAIR_RATE_LIMIT.MESSAGE_COUNT) {
        throw new GraphError(131056, 'Too many messages to this customer');
      }
      // WhatsApp accepts a send outside the window, and reports its failure as a status.
      this.messages.push(...(isWindowOpen ? [message] : []));
      this.postInBackground(
        isWindowOpen
          ? buildStatusWebhook(message, 'delivered')
          : buildStatusWebhook(message, 'failed', 131047),
      );
      return message.id;
    }
    if (!isWindowOpen) {
      throw new GraphError(
        10,
        'This message is sent outside of the allowed window',
        platform === 'instagram' ? 2534022 : 2018278,
      );
    }
    this.messages.push(message);
    // The echo always precedes the response, which is the more difficult order for the server.
    await this.postWebhook(messengerFormat.buildEcho(message));
    if (platform === 'messenger') {
      this.postInBackground(messengerFormat.buildReceipt(message, 'delivered'));
    }
    return message.id;
  }

  async markThreadRead(thread: ThreadKey): Promise<void> {
    for (const message of this.listThread(thread)) {
      if (message.sender === 'business' && !message.isRead) {
        message.isRead = true;
        await this.postWebhook(selectFormat(message).buildReceipt(message, 'read'));
      }
    }
  }

  async postWebhook(webhook: { object?: string }): Promise<void> {
    const body = JSON.stringify(webhook);
    const { SECRET } = webhook.object === 'instagram' ? INSTAGRAM_APP : META_APP;
    const signature = createHmac('sha256', SECRET).update(body).digest('hex');
    const response = await fetch(`${this.config.serverUrl}/webhooks/meta`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-Hub-Signature-256': `sha256=${signature}` },
      body,
    });
    if (!response.ok) {
      throw new Error(`POST /webhooks/meta returned ${response.status}`);
    }
  }

  private postInBackground(webhook: object): void {
    this.postWebhook(webhook).catch(console.error);
  }
}
