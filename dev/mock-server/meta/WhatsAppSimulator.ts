import { createHmac, randomUUID } from 'node:crypto';

import { META_APP } from './credentials';

const REPLY_WINDOW_MS = 24 * 60 * 60 * 1000;
const WINDOW_CLOSED_CODE = 131047;

export interface ThreadKey {
  /** The business's phone number ID. */
  accountId: string;
  /** The customer's `wa_id`. */
  customerId: string;
}

export interface CustomerMessage extends ThreadKey {
  customerName: string;
  text: string;
  /** Set when the customer taps a button; `text` is then its title. */
  buttonPayload?: string;
  /** In milliseconds; the present by default. */
  sentAt?: number;
}

export interface BusinessMessage extends ThreadKey {
  text: string;
  buttons: { id: string; title: string }[];
  callbackData?: string;
}

export type SimulatedMessage = { id: string; sentAt: number } & (
  | ({ sender: 'customer' } & CustomerMessage)
  | ({ sender: 'business'; isRead: boolean } & BusinessMessage)
);

/** The state of WhatsApp between the server and the customers' phones. */
export class WhatsAppSimulator {
  readonly expiredTokens = new Set<string>();
  /** For each account, the error code with which its next send fails. */
  readonly nextSendErrors = new Map<string, number>();
  private readonly messages: SimulatedMessage[] = [];

  constructor(private readonly webhookUrl: string) {}

  listThread({ accountId, customerId }: ThreadKey): SimulatedMessage[] {
    return this.messages.filter(
      message => message.accountId === accountId && message.customerId === customerId,
    );
  }

  async sendAsCustomer(message: CustomerMessage): Promise<void> {
    const {
      accountId,
      customerId,
      customerName,
      text,
      buttonPayload,
      sentAt = Date.now(),
    } = message;
    const id = `wamid.${randomUUID()}`;
    const content = buttonPayload
      ? {
          type: 'interactive',
          interactive: { type: 'button_reply', button_reply: { id: buttonPayload, title: text } },
        }
      : { type: 'text', text: { body: text } };
    this.messages.push({ ...message, id, sentAt, sender: 'customer' });
    await this.postWebhook(accountId, {
      contacts: [{ wa_id: customerId, profile: { name: customerName } }],
      messages: [{ id, from: customerId, timestamp: formatTimestamp(sentAt), ...content }],
    });
  }

  /** Returns the message id. As on WhatsApp, a closed window is reported later, as a status. */
  acceptBusinessMessage(content: BusinessMessage): string {
    const message = {
      ...content,
      id: `wamid.${randomUUID()}`,
      sentAt: Date.now(),
      sender: 'business' as const,
      isRead: false,
    };
    // The mock forgets its messages on a restart, so it treats an unknown thread as open.
    const lastInbound = this.listThread(content).findLast(({ sender }) => sender === 'customer');
    if (lastInbound && message.sentAt - lastInbound.sentAt > REPLY_WINDOW_MS) {
      this.postStatus(message, 'failed', WINDOW_CLOSED_CODE).catch(console.error);
    } else {
      this.messages.push(message);
      this.postStatus(message, 'sent')
        .then(() => this.postStatus(message, 'delivered'))
        .catch(console.error);
    }
    return message.id;
  }

  async markThreadRead(thread: ThreadKey): Promise<void> {
    for (const message of this.listThread(thread)) {
      if (message.sender === 'business' && !message.isRead) {
        message.isRead = true;
        await this.postStatus(message, 'read');
      }
    }
  }

  private postStatus(
    message: BusinessMessage & { id: string },
    status: string,
    errorCode?: number,
  ): Promise<void> {
    return this.postWebhook(message.accountId, {
      statuses: [
        {
          id: message.id,
          status,
          timestamp: formatTimestamp(Date.now()),
          recipient_id: message.customerId,
          biz_opaque_callback_data: message.callbackData,
          errors: errorCode && [{ code: errorCode }],
        },
      ],
    });
  }

  private async postWebhook(accountId: string, events: object): Promise<void> {
    const value = {
      messaging_product: 'whatsapp',
      metadata: { phone_number_id: accountId },
      ...events,
    };
    const body = JSON.stringify({
      object: 'whatsapp_business_account',
      entry: [{ id: accountId, changes: [{ field: 'messages', value }] }],
    });
    const signature = createHmac('sha256', META_APP.SECRET).update(body).digest('hex');
    const response = await fetch(this.webhookUrl, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-Hub-Signature-256': `sha256=${signature}` },
      body,
    });
    if (!response.ok) {
      throw new Error(`POST ${this.webhookUrl} returned ${response.status}`);
    }
  }
}

function formatTimestamp(milliseconds: number): string {
  return String(Math.floor(milliseconds / 1000));
}
