import express, { Router } from 'express';

import { ApiClient } from '../../stack/ApiClient';
import type { StackConfig } from '../../stack/config';
import { appStore } from './appStore';
import { playStore } from './playStore';
import { applyOrder, applyStatus } from './subscriptions';
import type { MockSubscription } from './subscriptions';

const STORES = { app_store: appStore, play_store: playStore };

const MANAGEMENT_PAGE = `<!doctype html>
<meta name="viewport" content="width=device-width">
<title>Mock store</title>
<form method="post" style="display: grid; gap: 12px; max-width: 320px; margin: auto; font-family: system-ui">
  <h1>Mock store</h1>
  <button name="status" value="active">Renew now</button>
  <button name="status" value="grace">Fail the renewal</button>
  <button name="status" value="cancelled">Cancel at the end of the period</button>
  <button name="status" value="expired">Expire now</button>
</form>`;

export function buildStoreEnvironment(config: StackConfig): Record<string, string> {
  return { ...appStore.buildEnvironment(config), ...playStore.buildEnvironment(config) };
}

function buildReceipt(subscription: MockSubscription) {
  return {
    store: subscription.store,
    receipt: STORES[subscription.store].buildReceipt(subscription),
  };
}

/** Both stores' server APIs, and under `/store` the side that `dev/fakeBilling.ts` buys from. */
export function createStoreRouter(config: StackConfig): Router {
  const subscriptionsByAccount = new Map<string, MockSubscription>();
  const findSubscription = (token: string) =>
    [...subscriptionsByAccount.values()].find(subscription => subscription.token === token);

  return Router()
    .use(appStore.createRouter(findSubscription), playStore.createRouter(findSubscription))
    .get('/store/legal', (_request, response) =>
      response
        .type('text')
        .send('A release opens EXPO_PUBLIC_TERMS_URL or EXPO_PUBLIC_PRIVACY_URL here.'),
    )
    .get('/store/accounts/:id', (_request, response) => response.send(MANAGEMENT_PAGE))
    .get('/store/accounts/:id/receipt', ({ params }, response) => {
      const subscription = subscriptionsByAccount.get(params.id);
      return response.json(
        subscription && subscription.status !== 'expired' ? buildReceipt(subscription) : null,
      );
    })
    .post('/store/accounts/:id/purchases', ({ params, body }, response) => {
      const subscription = applyOrder(subscriptionsByAccount.get(params.id), body);
      subscriptionsByAccount.set(params.id, subscription);
      return response.json(buildReceipt(subscription));
    })
    .post('/store/accounts/:id', express.urlencoded(), async ({ params, body }, response) => {
      const current = subscriptionsByAccount.get(params.id);
      if (!current) {
        return response.status(404).send('This store account has no subscription.');
      }
      subscriptionsByAccount.set(params.id, applyStatus(current, body.status));
      const { webhookPath, buildNotification } = STORES[current.store];
      await new ApiClient(config.serverUrl).post(webhookPath, buildNotification(current));
      return response.sendStatus(204);
    });
}
