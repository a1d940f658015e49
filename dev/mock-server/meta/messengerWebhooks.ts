import { getAccountPlatform } from './credentials';
import type { CustomerMessage, Revision, ThreadKey, WebhookFormat } from './types';

function buildWebhook({ accountId, customerId }: ThreadKey, event: object): object {
  return {
    object: getAccountPlatform(accountId) === 'instagram' ? 'instagram' : 'page',
    entry: [
      {
        id: accountId,
        messaging: [
          {
            sender: { id: customerId },
            recipient: { id: accountId },
            timestamp: Date.now(),
            ...event,
          },
        ],
      },
    ],
  };
}

function buildAttachments(
  { media, location, story }: CustomerMessage,
  url: string,
): object[] | undefined {
  if (story) {
    return story === 'mention' ? [{ type: 'story_mention', payload: { url } }] : undefined;
  }
  if (location) {
    return [
      {
        type: 'location',
        payload: { coordinates: { lat: location.latitude, long: location.longitude } },
      },
    ];
  }
  return media && [{ type: media.type === 'document' ? 'file' : media.type, payload: { url } }];
}

function buildRevisionEvent(mid: string, revision: Revision): object {
  switch (revision.type) {
    case 'reaction':
      return {
        reaction: { mid, action: revision.emoji ? 'react' : 'unreact', emoji: revision.emoji },
      };
    case 'edit':
      return { message_edit: { mid, text: revision.text } };
    case 'unsend':
      return { message: { mid, is_deleted: true } };
  }
}

/** The format of Messenger and Instagram. */
export const messengerFormat: WebhookFormat = {
  buildMessage: (message, mediaUrl) =>
    buildWebhook(message, {
      timestamp: message.sentAt,
      message: {
        mid: message.id,
        text: message.text || undefined,
        attachments: buildAttachments(message, mediaUrl),
        quick_reply: message.buttonPayload && { payload: message.buttonPayload },
        reply_to:
          message.story === 'reply'
            ? { story: { url: mediaUrl } }
            : message.replyToId && { mid: message.replyToId },
        referral: message.adTitle && {
          source: 'ADS',
          ads_context_data: { ad_title: message.adTitle },
        },
        is_unsupported: message.isUnsupported,
      },
    }),
  buildEcho: message =>
    buildWebhook(message, {
      sender: { id: message.accountId },
      recipient: { id: message.customerId },
      message: {
        mid: message.id,
        is_echo: true,
        text: message.text || undefined,
        attachments: message.mediaUrl && [{ type: 'file', payload: { url: message.mediaUrl } }],
        metadata: message.callbackData,
      },
    }),
  buildRevision: (message, revision) =>
    buildWebhook(message, buildRevisionEvent(message.id, revision)),
  buildReceipt: (message, status) =>
    buildWebhook(message, {
      [status === 'read' ? 'read' : 'delivery']:
        getAccountPlatform(message.accountId) === 'instagram'
          ? { mid: message.id }
          : { watermark: message.sentAt },
    }),
};
