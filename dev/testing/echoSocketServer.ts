import type { Server } from 'node:http';

import { WebSocketServer } from 'ws';

import type { ClientCommand, ServerEvent } from '@core/api';

import { buildAccount, buildMessage } from './builders';

/** A WebSocket server that acknowledges each `message:send`. */
export class EchoSocketServer {
  readonly receivedCommands: ClientCommand[] = [];
  private readonly server: WebSocketServer;
  private nextErrorCode: string | undefined;

  constructor(httpServer: Server) {
    this.server = new WebSocketServer({ server: httpServer, path: '/ws' });
    this.server.on('connection', socket =>
      socket.on('message', data => this.handleCommand(JSON.parse(String(data)))),
    );
  }

  rejectNextCommand(code: string): void {
    this.nextErrorCode = code;
  }

  sendEvent(event: ServerEvent): void {
    this.server.clients.forEach(socket => socket.send(JSON.stringify(event)));
  }

  closeConnections(): void {
    this.server.clients.forEach(socket => socket.terminate());
  }

  private handleCommand(command: ClientCommand): void {
    const { clientId, conversationId, text } = command;
    const code = this.nextErrorCode;
    this.nextErrorCode = undefined;
    this.receivedCommands.push(command);
    const message = buildMessage({
      id: `server-${clientId}`,
      clientId,
      conversationId,
      text,
      direction: 'out',
      author: buildAccount().user.id,
      origin: 'app',
      status: 'sent',
      createdAt: new Date().toISOString(),
    });
    this.sendEvent(
      code
        ? { type: 'message:error', clientId, error: { code, message: code }, isRetryable: false }
        : { type: 'message:ack', clientId, message },
    );
  }
}
