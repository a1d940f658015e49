/** Stands in for the outside services, so that development runs the server's production code. */
import { createServer } from 'node:http';
import type { RequestListener } from 'node:http';

import express from 'express';

import type { StackConfig } from '../stack/config';
import { allowPreviewOrigin } from '../stack/previewProxy';
import { startHttpServer } from '../stack/processes';
import type { StopFunction } from '../stack/processes';
import { buildApnsEnvironment, createApnsRouter } from './apns';
import { buildGoogleEnvironment, createGoogleRouter } from './google';
import { buildMailEnvironment, startMailSink } from './mail';
import { buildMetaEnvironment, createMetaRouter } from './meta';
import { buildStoreEnvironment, createStoreRouter } from './store';

/** The variables that point the server at this mock. */
export function buildMockEnvironment(config: StackConfig): Record<string, string> {
  return {
    ...buildMetaEnvironment(config),
    ...buildApnsEnvironment(config),
    ...buildGoogleEnvironment(config),
    ...buildMailEnvironment(config),
    ...buildStoreEnvironment(config),
  };
}

export async function startMockServer(
  config: StackConfig,
  wrapListener = (listener: RequestListener) => listener,
): Promise<StopFunction> {
  const mailSink = await startMailSink(config);
  const app = express();
  app.use(express.json());
  app.use(createMetaRouter(config));
  app.use(['/google', '/store'], (request, response, next) => {
    allowPreviewOrigin(config, request, response);
    next();
  });
  app.use(createApnsRouter(), createGoogleRouter(), createStoreRouter(config), mailSink.router);
  const stopHttpServer = await startHttpServer(
    createServer(wrapListener(app)),
    config.ports.mockServer,
    config.host,
  );
  return async () => {
    await Promise.all([stopHttpServer(), mailSink.stop()]);
  };
}
