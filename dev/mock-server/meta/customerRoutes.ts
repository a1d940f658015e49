import { Router } from 'express';

import type { StackConfig } from '../../stack/config';
import { runQuery } from '../../stack/database';
import type { WhatsAppSimulator } from './WhatsAppSimulator';

/** The routes behind the customer page, which the seed and the end-to-end tests also use. */
export function createCustomerRouter(whatsApp: WhatsAppSimulator, config: StackConfig): Router {
  const router = Router();

  router.get('/accounts', async (_request, response) => {
    const accounts = await runQuery(
      config.databaseUrl,
      `SELECT external_id AS id, workspaces.name || ' · ' || display_name AS label
       FROM channels JOIN workspaces ON workspaces.id = workspace_id
       WHERE status <> 'disconnected' ORDER BY channels.id`,
    );
    response.json(accounts);
  });

  router.post('/messages', async (request, response) => {
    await whatsApp.sendAsCustomer(request.body);
    response.sendStatus(204);
  });

  router.get('/threads/:accountId/:customerId', (request, response) => {
    response.json(whatsApp.listThread(request.params));
  });

  router.post('/threads/:accountId/:customerId/read', async (request, response) => {
    await whatsApp.markThreadRead(request.params);
    response.sendStatus(204);
  });

  router.post('/accounts/:accountId/next-send-error', (request, response) => {
    whatsApp.nextSendErrors.set(request.params.accountId, request.body.code);
    response.sendStatus(204);
  });

  router.post('/expired-tokens', (request, response) => {
    whatsApp.expiredTokens.add(request.body.token);
    response.sendStatus(204);
  });

  return router;
}
