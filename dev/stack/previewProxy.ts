import { createServer } from 'node:http';
import type { IncomingMessage, ServerResponse } from 'node:http';

import { createProxyServer } from 'http-proxy-3';

import type { StackConfig } from './config';
import { startHttpServer } from './processes';
import type { StopFunction } from './processes';
import { proxySignInPage } from './signInPages';

function moveTokenToHeader(request: IncomingMessage): void {
  const url = new URL(request.url ?? '/', 'http://localhost');
  const token = url.searchParams.get('access_token');
  if (token) {
    url.searchParams.delete('access_token');
    request.url = url.pathname + url.search;
    request.headers.authorization = `Bearer ${token}`;
  }
}

export function allowPreviewOrigin(
  config: StackConfig,
  request: IncomingMessage,
  response: ServerResponse,
): void {
  const { origin } = request.headers;
  if (origin?.endsWith(`:${config.ports.metro}`)) {
    response.setHeader('Access-Control-Allow-Origin', origin);
    response.setHeader('Access-Control-Allow-Headers', 'Authorization, Content-Type, Range');
    response.setHeader('Access-Control-Allow-Methods', '*');
  }
}

/** Adds what only the browser preview needs: CORS, and a bearer token from the query string. */
export function startPreviewProxy(config: StackConfig): Promise<StopFunction> {
  const proxy = createProxyServer({ target: config.serverUrl });
  proxy.on('error', (_error, _request, connection) => connection.destroy());

  const server = createServer((request, response) => {
    allowPreviewOrigin(config, request, response);
    if (request.method === 'OPTIONS') {
      response.writeHead(204).end();
    } else if (request.url?.startsWith('/connect/')) {
      proxySignInPage(config, request, response).catch(() => response.destroy());
    } else {
      moveTokenToHeader(request);
      proxy.web(request, response);
    }
  });
  server.on('upgrade', (request, socket, head) => {
    moveTokenToHeader(request);
    proxy.ws(request, socket, head);
  });
  return startHttpServer(server, config.ports.previewProxy, config.host);
}
