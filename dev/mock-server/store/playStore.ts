import { randomUUID } from 'node:crypto';

import express, { Router } from 'express';

import type { StackConfig } from '../../stack/config';
import { createSigningKey, getBearerToken } from '../jwt';
import { buildProductId } from './subscriptions';
import type { FindSubscription, MockSubscription } from './subscriptions';

const PURCHASES_PATH = '/androidpublisher/v3/applications/com.deskbell.app/purchases';
const STATE_NAMES = {
  active: 'ACTIVE',
  cancelled: 'CANCELED',
  grace: 'IN_GRACE_PERIOD',
  expired: 'EXPIRED',
};
const serviceAccountKey = createSigningKey('RS256');
const accessToken = randomUUID();

function buildPurchaseResponse({
  status,
  isAcknowledged,
  workspaceId,
  seats,
  renewalSeats,
  expiresAt,
}: MockSubscription) {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${STATE_NAMES[status]}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    externalAccountIdentifiers: { obfuscatedExternalAccountId: workspaceId },
    lineItems: [
      {
        productId: buildProductId(seats),
        expiryTime: new Date(expiresAt).toISOString(),
        deferredItemReplacement:
          renewalSeats === seats ? undefined : { productId: buildProductId(renewalSeats) },
      },
    ],
  };
}

function createRouter(findSubscription: FindSubscription): Router {
  return Router()
    .post('/google/oauth-token', express.urlencoded(), ({ body }, response) =>
      serviceAccountKey.verifyToken(body.assertion)
        ? response.json({ access_token: accessToken, expires_in: 3600 })
        : response.status(400).json({ error: 'invalid_grant' }),
    )
    .use(PURCHASES_PATH, (request, response, next) =>
      getBearerToken(request) === accessToken ? next() : response.sendStatus(401),
    )
    .get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, ({ params }, response) => {
      const subscription = findSubscription(params.token);
      return subscription
        ? response.json(buildPurchaseResponse(subscription))
        : response.sendStatus(404);
    })
    .post(`${PURCHASES_PATH}/subscriptions/:productId/tokens/:action`, ({ params }, response) => {
      const subscription = findSubscription(params.action.replace(/:acknowledge$/, ''));
      if (!subscription) {
        return response.sendStatus(404);
      }
      subscription.isAcknowledged = true;
      return response.sendStatus(204);
    });
}

export const playStore = {
  webhookPath: '/webhooks/play-store',
  buildReceipt: ({ token }: MockSubscription) => token,
  buildNotification: ({ token }: MockSubscription) => ({
    message: { data: btoa(JSON.stringify({ subscriptionNotification: { purchaseToken: token } })) },
  }),
  buildEnvironment: ({ mockServerUrl }: StackConfig) => ({
    PLAY_STORE_URL: mockServerUrl,
    PLAY_SERVICE_ACCOUNT: JSON.stringify({
      client_email: 'deskbell@mock.example',
      private_key: serviceAccountKey.privatePem,
      token_uri: `${mockServerUrl}/google/oauth-token`,
    }),
  }),
  createRouter,
};
