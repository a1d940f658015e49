import path from 'node:path';

import express, { Router } from 'express';

import type { StackConfig } from '../../stack/config';
import { META_APP } from './credentials';
import { createCustomerRouter } from './customerRoutes';
import { createGraphRouter } from './graphRoutes';
import { WhatsAppSimulator } from './WhatsAppSimulator';

export function buildMetaEnvironment(config: StackConfig): Record<string, string> {
  return {
    META_APP_ID: META_APP.ID,
    META_APP_SECRET: META_APP.SECRET,
    META_VERIFY_TOKEN: META_APP.VERIFY_TOKEN,
    META_GRAPH_URL: `${config.mockServerUrl}/graph`,
  };
}

export function createMetaRouter(config: StackConfig): Router {
  const whatsApp = new WhatsAppSimulator(`${config.serverUrl}/webhooks/meta`);
  return Router()
    .use(express.static(path.join(__dirname, 'customer-page')))
    .use('/graph/:version', createGraphRouter(whatsApp))
    .use('/customer', createCustomerRouter(whatsApp, config));
}
