/** Stands in for the outside services, so that development runs the server's production code. */
import { createServer } from 'node:http';

import express from 'express';

import type { StackConfig } from '../stack/config';
import { startHttpServer } from '../stack/processes';
import type { StopFunction } from '../stack/processes';
import { buildMetaEnvironment, createMetaRouter } from './meta';

/** The variables that point the server at this mock. */
export function buildMockEnvironment(config: StackConfig): Record<string, string> {
  return { ...buildMetaEnvironment(config) };
}

export function startMockServer(config: StackConfig): Promise<StopFunction> {
  const app = express();
  app.use(express.json());
  app.use(createMetaRouter(config));
  return startHttpServer(createServer(app), config.ports.mockServer, config.host);
}
