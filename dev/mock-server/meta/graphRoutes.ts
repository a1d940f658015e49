import { Router } from 'express';
import type { Request, Response } from 'express';

import { ACCESS_TOKEN_PREFIX, buildAccessToken, META_APP } from './credentials';
import type { WhatsAppSimulator } from './WhatsAppSimulator';

interface SendBody {
  to?: string;
  recipient?: string;
  text?: { body: string };
  interactive?: {
    body: { text: string };
    action: { buttons: { reply: { id: string; title: string } }[] };
  };
  biz_opaque_callback_data?: string;
}

const LIMITS = { TEXT_LENGTH: 4096, BUTTON_COUNT: 3, BUTTON_TITLE_LENGTH: 20 };

function getBearerToken(request: Request): string {
  return request.get('Authorization')?.replace('Bearer ', '') ?? '';
}

function sendGraphError(response: Response, code: number, message: string): void {
  response
    .status(code === 190 ? 401 : 400)
    .json({ error: { message, type: 'OAuthException', code } });
}

export function createGraphRouter(whatsApp: WhatsAppSimulator): Router {
  const router = Router();
  const isTokenValid = (token: string) =>
    token.startsWith(ACCESS_TOKEN_PREFIX) && !whatsApp.expiredTokens.has(token);

  router.get('/debug_token', (request, response) => {
    if (getBearerToken(request) !== `${META_APP.ID}|${META_APP.SECRET}`) {
      return sendGraphError(response, 190, 'Invalid app access token');
    }
    response.json({
      data: {
        is_valid: isTokenValid(String(request.query.input_token)),
        app_id: META_APP.ID,
        expires_at: 0,
      },
    });
  });

  router.use((request, response, next) =>
    isTokenValid(getBearerToken(request))
      ? next()
      : sendGraphError(response, 190, 'Invalid or expired access token'),
  );

  router.param('accountId', (request, response, next, accountId) =>
    getBearerToken(request).startsWith(buildAccessToken(accountId))
      ? next()
      : sendGraphError(response, 100, `Object ${accountId} does not exist or is not accessible`),
  );

  router.get('/:accountId', ({ params: { accountId } }, response) => {
    response.json({ id: accountId, display_phone_number: `+43 1 555 ${accountId.slice(-4)}` });
  });

  router.post('/:businessAccountId/subscribed_apps', (_request, response) => {
    response.json({ success: true });
  });

  router.post('/:accountId/messages', (request, response) => {
    const { accountId } = request.params;
    const body: SendBody = request.body;
    const customerId = body.to?.replace('+', '') ?? body.recipient;
    const text = body.text?.body ?? body.interactive?.body.text;
    const buttons = body.interactive?.action.buttons.map(button => button.reply) ?? [];
    const injectedCode = whatsApp.nextSendErrors.get(accountId);
    whatsApp.nextSendErrors.delete(accountId);

    if (injectedCode) {
      return sendGraphError(response, injectedCode, 'Injected failure');
    }
    if (!customerId || !text || [...text].length > LIMITS.TEXT_LENGTH) {
      return sendGraphError(response, 100, 'The recipient or the text is invalid');
    }
    if (
      buttons.length > LIMITS.BUTTON_COUNT ||
      buttons.some(({ title }) => [...title].length > LIMITS.BUTTON_TITLE_LENGTH)
    ) {
      return sendGraphError(response, 131009, 'The buttons exceed a limit');
    }
    const id = whatsApp.acceptBusinessMessage({
      accountId,
      customerId,
      text,
      buttons,
      callbackData: body.biz_opaque_callback_data,
    });
    response.json({ messaging_product: 'whatsapp', messages: [{ id }] });
  });

  return router;
}
