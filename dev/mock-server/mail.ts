import { once } from 'node:events';

import { Router } from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { StackConfig } from '../stack/config';

export interface ReceivedMail {
  recipient: string;
  subject: string;
  text: string;
}

export function buildMailEnvironment(config: StackConfig): Record<string, string> {
  return { SMTP_URL: `smtp://127.0.0.1:${config.ports.smtp}` };
}

/** Accepts all mail. `/mail` shows it, newest first; `/mail/<address>` returns it as JSON. */
export async function startMailSink(config: StackConfig) {
  const mails: ReceivedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        mails.unshift(
          ...envelope.rcptTo.map(({ address }) => ({ recipient: address, subject, text })),
        );
        callback();
      }, callback);
    },
  });
  server.on('error', error => console.warn(`SMTP connection failed: ${error.message}`));
  await once(server.listen(config.ports.smtp, '127.0.0.1'), 'listening');

  const formatMail = ({ recipient, subject, text }: ReceivedMail) =>
    `To: ${recipient}\nSubject: ${subject}\n\n${text}`;
  const router = Router()
    .get('/mail', (_request, response) =>
      response.type('text').send(mails.map(formatMail).join('\n----------\n\n') || 'No mail yet.'),
    )
    .get('/mail/:address', ({ params }, response) =>
      response.json(mails.filter(mail => mail.recipient === params.address)),
    );
  return { router, stop: () => new Promise<void>(resolve => server.close(resolve)) };
}
