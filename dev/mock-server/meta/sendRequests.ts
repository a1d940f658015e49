/** Validates and executes the bodies of `POST /{account}/messages`. */
import { getAccountPlatform } from './credentials';
import type { MetaSimulator } from './MetaSimulator';
import type { TemplateSend } from './TemplateStore';
import { GraphError, MEDIA_TYPES } from './types';
import type { BusinessMessage, MediaType } from './types';

type WhatsAppBody = Partial<Record<MediaType, { link: string; caption?: string }>> & {
  to?: string;
  recipient?: string;
  /** Set in a read receipt. */
  message_id?: string;
  text?: { body: string };
  interactive?: {
    body: { text: string };
    action: { buttons: { reply: { id: string; title: string } }[] };
  };
  location?: { latitude: string; longitude: string; name?: string; address?: string };
  contacts?: {
    name: { formatted_name: string };
    phones?: { phone: string }[];
    emails?: { email: string }[];
  }[];
  template?: TemplateSend;
  reaction?: { message_id: string; emoji: string };
  biz_opaque_callback_data?: string;
};

interface MessengerBody {
  recipient: { id: string };
  tag?: string;
  /** Set in a reaction. */
  payload?: { message_id: string; reaction?: string };
  message?: {
    text?: string;
    attachment?: { type: string; payload: { url: string } };
    quick_replies?: { title: string; payload: string }[];
    template?: TemplateSend;
    metadata?: string;
  };
}

const TEXT_LIMITS = { whatsapp: 4096, messenger: 2000, instagram: 1000 };
const BUTTON_LIMITS = { whatsapp: 3, messenger: 13, instagram: 13 };
const MAX_BUTTON_TITLE_LENGTH = 20;
const MAX_STICKER_BYTES = { STATIC: 100_000, ANIMATED: 500_000 };

function validateMessage({
  accountId,
  customerId,
  text,
  buttons,
  mediaUrl,
  location,
  contact,
}: BusinessMessage): void {
  const platform = getAccountPlatform(accountId);
  const textLength = platform === 'instagram' ? Buffer.byteLength(text) : [...text].length;
  if (
    !customerId ||
    !(text || mediaUrl || location || contact) ||
    textLength > TEXT_LIMITS[platform]
  ) {
    throw new GraphError(100, 'The recipient or the text is invalid');
  }
  if (
    buttons.length > BUTTON_LIMITS[platform] ||
    buttons.some(({ title }) => [...title].length > MAX_BUTTON_TITLE_LENGTH)
  ) {
    throw new GraphError(131009, 'The buttons exceed a limit');
  }
}

function validateMedia(type: string, mimeType: string, bytes: Buffer): void {
  const { ANIMATED, STATIC } = MAX_STICKER_BYTES;
  const isSticker =
    mimeType === 'image/webp' && bytes.length <= (bytes.includes('ANIM') ? ANIMATED : STATIC);
  const isImage = ['image/jpeg', 'image/png'].includes(mimeType);
  if ((type === 'sticker' && !isSticker) || (type === 'image' && !isImage)) {
    throw new GraphError(
      100,
      `${bytes.length} bytes of ${mimeType} are not a valid ${type}`,
      2018047,
    );
  }
}

/** Downloads an outbound file from its signed URL, as Meta does. */
async function copyMedia(meta: MetaSimulator, mediaType: string, link: string) {
  const response = await fetch(link);
  if (!response.ok) {
    throw new GraphError(100, `The file URL returned ${response.status}`, 2018008);
  }
  const mimeType = response.headers.get('Content-Type') ?? '';
  const bytes = Buffer.from(await response.arrayBuffer());
  validateMedia(mediaType, mimeType, bytes);
  return { mediaType, mediaUrl: meta.buildMediaUrl(meta.storeMedia(mimeType, bytes)) };
}

/** Instagram accepts one reaction, by name. */
function parseReaction(accountId: string, reaction: string | undefined): string | undefined {
  if (reaction === undefined || getAccountPlatform(accountId) !== 'instagram') {
    return reaction;
  }
  if (reaction !== 'love') {
    throw new GraphError(100, 'payload.reaction must be love');
  }
  return '❤️';
}

export async function executeWhatsAppRequest(
  meta: MetaSimulator,
  accountId: string,
  body: WhatsAppBody,
): Promise<object> {
  if (body.message_id) {
    meta.getMessage(body.message_id).isRead = true;
    return { success: true };
  }
  if (body.reaction) {
    meta.getMessage(body.reaction.message_id).reaction = body.reaction.emoji;
    return { messaging_product: 'whatsapp' };
  }
  const mediaType = MEDIA_TYPES.find(type => type in body);
  const media = mediaType && body[mediaType];
  const { location } = body;
  const card = body.contacts?.[0];
  const message: BusinessMessage = {
    accountId,
    customerId: body.to?.replace('+', '') ?? body.recipient ?? '',
    text: body.text?.body ?? body.interactive?.body.text ?? media?.caption ?? '',
    buttons: body.interactive?.action.buttons.map(button => button.reply) ?? [],
    location: location && {
      ...location,
      latitude: Number(location.latitude),
      longitude: Number(location.longitude),
    },
    contact: card && {
      name: card.name.formatted_name,
      phone: card.phones?.[0]?.phone,
      email: card.emails?.[0]?.email,
    },
    ...(media && (await copyMedia(meta, mediaType, media.link))),
    callbackData: body.biz_opaque_callback_data,
    ...(body.template && meta.templates.renderTemplate(accountId, body.template)),
  };
  validateMessage(message);
  return {
    messaging_product: 'whatsapp',
    messages: [{ id: await meta.acceptBusinessMessage(message) }],
  };
}

export async function executeMessengerRequest(
  meta: MetaSimulator,
  accountId: string,
  { recipient, tag, payload, message: content }: MessengerBody,
): Promise<object> {
  if (payload) {
    meta.getMessage(payload.message_id).reaction = parseReaction(accountId, payload.reaction);
  }
  if (!content) {
    return { recipient_id: recipient.id };
  }
  if ((tag && tag !== 'HUMAN_AGENT') || (content.text && content.attachment)) {
    throw new GraphError(100, 'The tag is retired, or the message has both text and an attachment');
  }
  const message: BusinessMessage = {
    accountId,
    customerId: recipient.id,
    text: content.text ?? '',
    buttons: content.quick_replies?.map(reply => ({ id: reply.payload, title: reply.title })) ?? [],
    ...(content.attachment &&
      (await copyMedia(meta, content.attachment.type, content.attachment.payload.url))),
    exemption: tag ? 'humanAgent' : undefined,
    callbackData: content.metadata,
    ...(content.template && meta.templates.renderTemplate(accountId, content.template)),
  };
  validateMessage(message);
  return { recipient_id: recipient.id, message_id: await meta.acceptBusinessMessage(message) };
}
