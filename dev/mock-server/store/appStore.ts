import { Router } from 'express';

import type { StackConfig } from '../../stack/config';
import { createSigningKey, getBearerToken } from '../jwt';
import { buildProductId } from './subscriptions';
import type { FindSubscription, MockSubscription } from './subscriptions';

const STATUS_CODES = { active: 1, cancelled: 1, expired: 2, grace: 3 };
const apiKey = createSigningKey('ES256');
const transactionKey = createSigningKey('ES256');

function signTransaction({ token, seats, workspaceId, expiresAt }: MockSubscription): string {
  return transactionKey.signToken({
    originalTransactionId: token,
    productId: buildProductId(seats),
    appAccountToken: workspaceId,
    expiresDate: expiresAt,
  });
}

function buildStatusResponse(subscription: MockSubscription) {
  const transaction = {
    originalTransactionId: subscription.token,
    status: STATUS_CODES[subscription.status],
    signedTransactionInfo: signTransaction(subscription),
    signedRenewalInfo: transactionKey.signToken({
      autoRenewStatus: subscription.status === 'cancelled' ? 0 : 1,
      autoRenewProductId: buildProductId(subscription.renewalSeats),
    }),
  };
  return { data: [{ lastTransactions: [transaction] }] };
}

export const appStore = {
  webhookPath: '/webhooks/app-store',
  buildReceipt: signTransaction,
  buildNotification: (subscription: MockSubscription) => ({
    signedPayload: transactionKey.signToken({
      data: { signedTransactionInfo: signTransaction(subscription) },
    }),
  }),
  buildEnvironment: ({ mockServerUrl }: StackConfig) => ({
    APP_STORE_KEY: apiKey.privatePem,
    APP_STORE_KEY_ID: apiKey.id,
    APP_STORE_ISSUER_ID: 'mock-issuer',
    APP_STORE_URL: mockServerUrl,
    APP_STORE_SANDBOX_URL: mockServerUrl,
  }),
  createRouter: (findSubscription: FindSubscription) =>
    Router().get('/inApps/v1/subscriptions/:token', (request, response) => {
      if (apiKey.verifyToken(getBearerToken(request))?.aud !== 'appstoreconnect-v1') {
        return response.sendStatus(401);
      }
      const subscription = findSubscription(request.params.token);
      return subscription
        ? response.json(buildStatusResponse(subscription))
        : response.sendStatus(404);
    }),
};
