import path from 'node:path';

import express, { Router } from 'express';

import type { StackConfig } from '../../stack/config';
import { INSTAGRAM_APP, META_APP } from './credentials';
import { createCustomerRouter } from './customerRoutes';
import { createGraphRouter, sendGraphError } from './graphRoutes';
import { MetaSimulator } from './MetaSimulator';
import { createSignInRouter } from './signInRoutes';

export function buildMetaEnvironment({ mockServerUrl }: StackConfig): Record<string, string> {
  return {
    META_APP_ID: META_APP.ID,
    META_APP_SECRET: META_APP.SECRET,
    META_VERIFY_TOKEN: META_APP.VERIFY_TOKEN,
    META_WHATSAPP_CONFIG_ID: '100200501',
    META_PAGES_CONFIG_ID: '100200502',
    META_GRAPH_URL: `${mockServerUrl}/graph`,
    META_LOGIN_URL: `${mockServerUrl}/meta`,
    META_SDK_URL: `${mockServerUrl}/meta/sdk.js`,
    INSTAGRAM_APP_ID: INSTAGRAM_APP.ID,
    INSTAGRAM_APP_SECRET: INSTAGRAM_APP.SECRET,
    INSTAGRAM_GRAPH_URL: `${mockServerUrl}/graph`,
    INSTAGRAM_LOGIN_URL: `${mockServerUrl}/meta`,
    INSTAGRAM_API_URL: `${mockServerUrl}/meta`,
  };
}

export function createMetaRouter(config: StackConfig): Router {
  const meta = new MetaSimulator(config);
  return Router()
    .use(express.static(path.join(__dirname, 'customer-page')))
    .use(createSignInRouter(meta, config))
    .use('/graph/:version', createGraphRouter(meta))
    .use('/customer', createCustomerRouter(meta, config))
    .use(sendGraphError);
}
