import express, { Router } from 'express';

import type { StackConfig } from '../../stack/config';
import { runQuery } from '../../stack/database';
import type { MetaSimulator } from './MetaSimulator';
import { GraphError } from './types';
import { buildWhatsAppWebhook } from './whatsAppWebhooks';

/** The routes behind the customer page, which the seed and the end-to-end tests also use. */
export function createCustomerRouter(meta: MetaSimulator, config: StackConfig): Router {
  const router = Router();

  router.get('/accounts', async (_request, response) => {
    const accounts = await runQuery(
      config.databaseUrl,
      `SELECT external_id AS id, concat_ws(' · ', workspaces.name, platform, display_name) AS label
       FROM channels JOIN workspaces ON workspaces.id = workspace_id
       WHERE status <> 'disconnected' ORDER BY channels.id`,
    );
    response.json(accounts);
  });

  router.post('/media', express.raw({ type: () => true, limit: '100mb' }), (request, response) => {
    response.json({
      id: meta.storeMedia(request.get('Content-Type') || 'application/octet-stream', request.body),
    });
  });

  router.get('/media/:id/:fileName', (request, response) => {
    const media = meta.mediaFiles.get(request.params.id);
    return media ? response.type(media.mimeType).send(media.bytes) : response.sendStatus(404);
  });

  router.post('/messages', async (request, response) => {
    response.json({ id: await meta.sendAsCustomer(request.body) });
  });

  router.post('/messages/:id/revisions', async (request, response) => {
    await meta.reviseAsCustomer(request.params.id, request.body);
    response.sendStatus(204);
  });

  router.get('/threads/:accountId/:customerId', (request, response) => {
    response.json(meta.listThread(request.params));
  });

  router.post('/threads/:accountId/:customerId/read', async (request, response) => {
    await meta.markThreadRead(request.params);
    response.sendStatus(204);
  });

  router.post('/threads/:accountId/:customerId/echoes', async (request, response) => {
    await meta.sendFromPlatformApp(request.params, request.body.text);
    response.sendStatus(204);
  });

  router.post('/accounts/:accountId/next-send-error', ({ params, body }, response) => {
    meta.nextSendErrors.set(
      params.accountId,
      new GraphError(body.code, 'Injected failure', body.subcode),
    );
    response.sendStatus(204);
  });

  // Creates or reviews a template, as in WhatsApp Manager.
  router.post('/accounts/:accountId/templates', async ({ params, body }, response) => {
    meta.templates.saveTemplate(params.accountId, body);
    await meta.postWebhook(
      buildWhatsAppWebhook(params.accountId, 'message_template_status_update', {
        event: body.status,
        message_template_name: body.name,
        message_template_language: body.language,
      }),
    );
    response.sendStatus(204);
  });

  router.post('/expired-tokens', (request, response) => {
    meta.expiredTokens.add(request.body.token);
    response.sendStatus(204);
  });

  return router;
}
