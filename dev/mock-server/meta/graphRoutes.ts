import { Router } from 'express';
import type { ErrorRequestHandler, Request } from 'express';

import { buildImportWebhook } from './businessAppImport';
import {
  buildAccessToken,
  getAccountPlatform,
  getTokenAccountId,
  INSTAGRAM_APP,
  META_APP,
} from './credentials';
import type { MetaSimulator } from './MetaSimulator';
import { executeMessengerRequest, executeWhatsAppRequest } from './sendRequests';
import { GraphError } from './types';

function getBearerToken(request: Request): string {
  return request.get('Authorization')?.replace('Bearer ', '') ?? '';
}

function describeAccount(id: string) {
  return {
    id,
    user_id: id,
    display_phone_number: `+43 1 555 ${id.slice(-4)}`,
    name: 'Studio Lumen page',
    username: 'studiolumen',
  };
}

export const sendGraphError: ErrorRequestHandler = (error, _request, response, next) => {
  if (!(error instanceof GraphError)) {
    return next(error);
  }
  const { code, message, subcode } = error;
  response
    .status(code === 190 ? 401 : 400)
    .json({ error: { message, type: 'OAuthException', code, error_subcode: subcode } });
};

export function createGraphRouter(meta: MetaSimulator): Router {
  const router = Router();
  const findAccountId = (token: string) =>
    meta.expiredTokens.has(token) ? undefined : getTokenAccountId(token);

  /** Returns the account that the request's token controls. */
  function authenticateRequest(request: Request): string {
    const accountId = findAccountId(getBearerToken(request));
    if (!accountId) {
      throw new GraphError(190, 'Invalid or expired access token');
    }
    return accountId;
  }

  router.get('/debug_token', (request, response) => {
    const token = String(request.query.input_token);
    const app = token.startsWith('IG') ? INSTAGRAM_APP : META_APP;
    if (getBearerToken(request) !== `${app.ID}|${app.SECRET}`) {
      throw new GraphError(190, 'Invalid app access token');
    }
    response.json({
      data: { is_valid: findAccountId(token) !== undefined, app_id: app.ID, expires_at: 0 },
    });
  });

  router.get(['/me/accounts', '/:businessAccountId/phone_numbers'], (request, response) => {
    const accountId = authenticateRequest(request);
    response.json({
      data: [
        {
          ...describeAccount(accountId),
          access_token: `${buildAccessToken(accountId)}-${Date.now()}`,
        },
      ],
    });
  });

  router.get('/:nodeId', (request, response) => {
    const accountId = authenticateRequest(request);
    const { nodeId } = request.params;
    const media = meta.mediaFiles.get(nodeId);
    const customerName = meta
      .listThread({ accountId, customerId: nodeId })
      .findLast(message => message.sender === 'customer')?.customerName;
    if (nodeId === 'me' || nodeId === accountId) {
      response.json(describeAccount(accountId));
    } else if (media) {
      response.json({ url: meta.buildMediaUrl(nodeId), mime_type: media.mimeType });
    } else if (customerName) {
      const isInstagram = getAccountPlatform(accountId) === 'instagram';
      response.json({
        name: customerName,
        username: isInstagram ? customerName.toLowerCase().replaceAll(' ', '.') : undefined,
      });
    } else {
      throw new GraphError(100, `Object ${nodeId} does not exist or is not accessible`);
    }
  });

  router.post(['/:nodeId/subscribed_apps', '/:nodeId/register'], (request, response) => {
    authenticateRequest(request);
    response.json({ success: true });
  });

  router.post('/:nodeId/smb_app_data', async (request, response) => {
    await meta.postWebhook(
      buildImportWebhook(authenticateRequest(request), request.body.sync_type),
    );
    response.json({ success: true });
  });

  router.get('/:ownerId/message_templates', (request, response) => {
    response.json({ data: meta.templates.listTemplates(authenticateRequest(request)) });
  });

  router.post('/:ownerId/message_templates', (request, response) => {
    meta.templates.saveTemplate(authenticateRequest(request), {
      ...request.body,
      status: 'APPROVED',
    });
    response.json({ status: 'APPROVED' });
  });

  router.post('/:accountId/messages', async (request, response) => {
    const accountId = authenticateRequest(request);
    const injectedError = meta.nextSendErrors.get(accountId);
    const isMessage = request.body.type !== undefined || request.body.message !== undefined;
    if (request.params.accountId !== accountId) {
      throw new GraphError(100, `The token does not control ${request.params.accountId}`);
    }
    if (injectedError && isMessage) {
      meta.nextSendErrors.delete(accountId);
      throw injectedError;
    }
    const executeRequest =
      getAccountPlatform(accountId) === 'whatsapp'
        ? executeWhatsAppRequest
        : executeMessengerRequest;
    response.json(await executeRequest(meta, accountId, request.body));
  });

  return router;
}
