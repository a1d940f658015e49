import { randomUUID } from 'node:crypto';

import type {
  BusinessMessage,
  CustomerMessage,
  MessageState,
  Revision,
  WebhookFormat,
} from './types';

const formatTimestamp = (milliseconds = Date.now()) => String(Math.floor(milliseconds / 1000));
const buildTypedContent = (type: string, content: object) => ({ type, [type]: content });

export function buildWhatsAppWebhook(accountId: string, field: string, events: object): object {
  const value = {
    messaging_product: 'whatsapp',
    metadata: { phone_number_id: accountId },
    ...events,
  };
  return {
    object: 'whatsapp_business_account',
    entry: [{ id: accountId, changes: [{ field, value }] }],
  };
}

export function buildStatusWebhook(
  message: BusinessMessage & MessageState,
  status: string,
  errorCode?: number,
): object {
  return buildWhatsAppWebhook(message.accountId, 'messages', {
    statuses: [
      {
        id: message.id,
        status,
        timestamp: formatTimestamp(),
        recipient_id: message.customerId,
        biz_opaque_callback_data: message.callbackData,
        errors: errorCode && [{ code: errorCode }],
      },
    ],
  });
}

function buildContent({
  text,
  buttonPayload,
  media,
  location,
  contact,
  isUnsupported,
}: CustomerMessage): object {
  if (buttonPayload) {
    return buildTypedContent('interactive', {
      type: 'button_reply',
      button_reply: { id: buttonPayload, title: text },
    });
  }
  if (media) {
    return buildTypedContent(media.type, {
      id: media.id,
      filename: media.fileName,
      caption: text || undefined,
    });
  }
  if (location) {
    return buildTypedContent('location', location);
  }
  if (contact) {
    return buildTypedContent('contacts', [
      { name: { formatted_name: contact.name }, phones: [{ phone: contact.phone }] },
    ]);
  }
  return isUnsupported
    ? { type: 'unsupported', errors: [{ code: 131051 }] }
    : buildTypedContent('text', { body: text });
}

function buildRevisionContent(id: string, revision: Revision): object {
  switch (revision.type) {
    case 'reaction':
      return buildTypedContent('reaction', { message_id: id, emoji: revision.emoji });
    case 'edit':
      return buildTypedContent('edit', {
        original_message_id: id,
        message: buildTypedContent('text', { body: revision.text }),
      });
    case 'unsend':
      return buildTypedContent('revoke', { original_message_id: id });
  }
}

export const whatsAppFormat: WebhookFormat = {
  buildMessage: message =>
    buildWhatsAppWebhook(message.accountId, 'messages', {
      contacts: [{ wa_id: message.customerId, profile: { name: message.customerName } }],
      messages: [
        {
          id: message.id,
          from: message.customerId,
          timestamp: formatTimestamp(message.sentAt),
          context: message.replyToId && { id: message.replyToId },
          referral: message.adTitle && { source_type: 'ad', headline: message.adTitle },
          ...buildContent(message),
        },
      ],
    }),
  buildEcho: ({ accountId, customerId, id, sentAt, text }) =>
    buildWhatsAppWebhook(accountId, 'smb_message_echoes', {
      message_echoes: [
        {
          id,
          to: customerId,
          timestamp: formatTimestamp(sentAt),
          ...buildTypedContent('text', { body: text }),
        },
      ],
    }),
  buildRevision: ({ accountId, customerId, id }, revision) =>
    buildWhatsAppWebhook(accountId, 'messages', {
      messages: [
        {
          id: randomUUID(),
          from: customerId,
          timestamp: formatTimestamp(),
          ...buildRevisionContent(id, revision),
        },
      ],
    }),
  buildReceipt: buildStatusWebhook,
};
