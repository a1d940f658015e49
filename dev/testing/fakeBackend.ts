import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import express from 'express';

import type {
  Account,
  AuthResponse,
  CatalogItem,
  Channel,
  Conversation,
  ConversationSync,
  Message,
} from '@core/api';

import { buildAccount } from './builders';
import { EchoSocketServer } from './echoSocketServer';

interface Tables {
  account: Account;
  catalogItems: CatalogItem[];
  channels: Channel[];
  conversations: Conversation[];
  messages: Message[];
}

export type FakeBackend = Awaited<ReturnType<typeof startFakeBackend>>;

function createTableRouter(tables: Tables) {
  return express
    .Router()
    .post(['/auth/login', '/auth/google'], (_request, response) =>
      response.json({ token: 'token', ...tables.account } satisfies AuthResponse),
    )
    .get('/me', (_request, response) => response.json(tables.account))
    .get('/users', (_request, response) => response.json({ items: [tables.account.user] }))
    .get('/catalog-items', (_request, response) => response.json({ items: tables.catalogItems }))
    .get('/channels', (_request, response) => response.json({ items: tables.channels }))
    .get('/conversations', (_request, response) => response.json({ items: tables.conversations }))
    .get('/conversations/sync', (_request, response) =>
      response.json({
        items: tables.conversations,
        removedIds: [],
        isReset: false,
        cursor: 'cursor',
      } satisfies ConversationSync),
    )
    .get('/conversations/:id', ({ params }, response) =>
      response.json(tables.conversations.find(({ id }) => id === params.id)),
    )
    .get('/conversations/:id/messages', ({ params }, response) =>
      response.json({
        items: tables.messages.filter(message => message.conversationId === params.id),
      }),
    );
}

/** An HTTP server that returns in-memory tables. It holds no business rules. */
export async function startFakeBackend(initialTables: Partial<Tables> = {}) {
  const tables: Tables = {
    account: buildAccount(),
    catalogItems: [],
    channels: [],
    conversations: [],
    messages: [],
    ...initialTables,
  };
  const stubs = new Map<string, { status: number; body: unknown }>();
  const requests: { route: string; body: unknown }[] = [];
  let isPaused = false;

  const app = express()
    .use(express.json(), (request, response, next) => {
      const route = `${request.method} ${request.path}`;
      const stub = stubs.get(route);
      requests.push({ route, body: request.body });
      if (!isPaused) {
        return stub ? response.status(stub.status).json(stub.body) : next();
      }
    })
    .use(createTableRouter(tables));
  const server = createServer(app);
  const socketServer = new EchoSocketServer(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    tables,
    requests,
    socketServer,
    /** Answers `route`, such as "GET /me", with `body`. Returns a function that removes the stub. */
    stubRoute(route: string, body: unknown, status = 200) {
      stubs.set(route, { status, body });
      return () => stubs.delete(route);
    },
    /** Later requests are recorded and get no response. */
    pauseResponses() {
      isPaused = true;
    },
    async stop() {
      socketServer.closeConnections();
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
