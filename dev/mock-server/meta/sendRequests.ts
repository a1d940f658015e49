/** Validates and executes the bodies of `POST /{account}/messages`. */
import { getAccountPlatform } from './credentials';
import type { MetaSimulator } from './MetaSimulator';
import type { TemplateSend } from './TemplateStore';
import { GraphError } from './types';
import type { BusinessMessage } from './types';

const MEDIA_TYPES = ['image', 'video', 'audio', 'document'] as const;

type WhatsAppBody = Partial<
  Record<(typeof MEDIA_TYPES)[number], { link: string; caption?: string }>
> & {
  to?: string;
  recipient?: string;
  /** Set in a read receipt. */
  message_id?: string;
  text?: { body: string };
  interactive?: {
    body: { text: string };
    action: { buttons: { reply: { id: string; title: string } }[] };
  };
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
    attachment?: { payload: { url: string } };
    quick_replies?: { title: string; payload: string }[];
    template?: TemplateSend;
    metadata?: string;
  };
}

const TEXT_LIMITS = { whatsapp: 4096, messenger: 2000, instagram: 1000 };
const BUTTON_LIMITS = { whatsapp: 3, messenger: 13, instagram: 13 };
const MAX_BUTTON_TITLE_LENGTH = 20;

function validateMessage({
  accountId,
  customerId,
  text,
  buttons,
  mediaUrl,
}: BusinessMessage): void {
  const platform = getAccountPlatform(accountId);
  const textLength = platform === 'instagram' ? Buffer.byteLength(text) : [...text].length;
  if (!customerId || (!text && !mediaUrl) || textLength > TEXT_LIMITS[platform]) {
    throw new GraphError(100, 'The recipient or the text is invalid');
  }
  if (
    buttons.length > BUTTON_LIMITS[platform] ||
    buttons.some(({ title }) => [...title].length > MAX_BUTTON_TITLE_LENGTH)
  ) {
    throw new GraphError(131009, 'The buttons exceed a limit');
  }
}

/** Downloads an outbound file from its signed URL, as Meta does. */
async function copyMedia(meta: MetaSimulator, link: string): Promise<string> {
  const response = await fetch(link);
  if (!response.ok) {
    throw new GraphError(100, `The file URL returned ${response.status}`, 2018008);
  }
  return meta.buildMediaUrl(
    meta.storeMedia(
      response.headers.get('Content-Type') ?? '',
      Buffer.from(await response.arrayBuffer()),
    ),
  );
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
  const media = MEDIA_TYPES.map(type => body[type]).find(Boolean);
  const message: BusinessMessage = {
    accountId,
    customerId: body.to?.replace('+', '') ?? body.recipient ?? '',
    text: body.text?.body ?? body.interactive?.body.text ?? media?.caption ?? '',
    buttons: body.interactive?.action.buttons.map(button => button.reply) ?? [],
    mediaUrl: media && (await copyMedia(meta, media.link)),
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
    meta.getMessage(payload.message_id).reaction = payload.reaction;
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
    mediaUrl: content.attachment && (await copyMedia(meta, content.attachment.payload.url)),
    exemption: tag ? 'humanAgent' : undefined,
    callbackData: content.metadata,
    ...(content.template && meta.templates.renderTemplate(accountId, content.template)),
  };
  validateMessage(message);
  return { recipient_id: recipient.id, message_id: await meta.acceptBusinessMessage(message) };
}
