export interface ThreadKey {
  /** The business's phone number ID, Page ID or Instagram account ID. */
  accountId: string;
  /** The customer's `wa_id`, PSID or IGSID. */
  customerId: string;
}

export const MEDIA_TYPES = ['image', 'video', 'audio', 'document', 'sticker'] as const;
export type MediaType = (typeof MEDIA_TYPES)[number];

interface MessageContent extends ThreadKey {
  text: string;
  location?: { latitude: number; longitude: number; name?: string; address?: string };
  /** WhatsApp only. */
  contact?: { name: string; phone?: string; email?: string };
}

export interface CustomerMessage extends MessageContent {
  customerName: string;
  /** Set when the customer taps a button; `text` is then its title. */
  buttonPayload?: string;
  /** `id` comes from `POST /customer/media`. */
  media?: { type: MediaType; id: string; fileName?: string };
  /** Instagram only. */
  story?: 'reply' | 'mention';
  adTitle?: string;
  replyToId?: string;
  isUnsupported?: boolean;
  /** In milliseconds; the present by default. */
  sentAt?: number;
}

export interface BusinessMessage extends MessageContent {
  buttons: { id: string; title: string }[];
  mediaUrl?: string;
  mediaType?: string;
  /** A template passes a closed window, and the `HUMAN_AGENT` tag extends it. */
  exemption?: 'template' | 'humanAgent';
  callbackData?: string;
}

export interface MessageState {
  id: string;
  sentAt: number;
  reaction?: string;
  isRead?: boolean;
}

export type SimulatedMessage = MessageState &
  (({ sender: 'customer' } & CustomerMessage) | ({ sender: 'business' } & BusinessMessage));

/** An empty `emoji` removes the reaction. */
export type Revision =
  { type: 'reaction'; emoji: string } | { type: 'edit'; text: string } | { type: 'unsend' };

/** Builds the webhook bodies of one platform. */
export interface WebhookFormat {
  buildMessage(message: CustomerMessage & MessageState, mediaUrl: string): object;
  buildEcho(message: BusinessMessage & MessageState): object;
  buildRevision(message: SimulatedMessage, revision: Revision): object;
  buildReceipt(message: BusinessMessage & MessageState, status: 'delivered' | 'read'): object;
}

/** A refusal in the Graph API's error format. */
export class GraphError extends Error {
  constructor(
    readonly code: number,
    message: string,
    readonly subcode?: number,
  ) {
    super(message);
  }
}
