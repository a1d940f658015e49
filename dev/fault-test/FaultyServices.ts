import { createHmac, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import express from 'express';
import type { Request, Response } from 'express';

import { META_APP } from '../mock-server/meta/credentials';
import { waitUntil } from '../stack/processes';
import type { SeededRandom } from './support';

export const PHONE_NUMBER_ID = '109000001234567';
const SLOW_RESPONSE_MS = 2000;
/** Longer than the server waits for the model. */
const STALLED_RESPONSE_MS = 8000;
const GRAPH_ERROR_CODES = { RATE_LIMITED: 130429, UNKNOWN: 1 } as const;

/** The percentage of requests that get each fault. */
const SEND_FAULTS = { slow: 3, rateLimited: 5, lostRequest: 1, lostResponse: 1, errorAfterSend: 1 };
const MODEL_FAULTS = { stalled: 1, slow: 3, invalidOutput: 40 };

/** Meta's webhook sender, the Graph API and a chat model, each slow or failing at random. */
export class FaultyServices {
  /** The messages that reached a customer, in order of arrival. */
  readonly acceptedSends: { recipient: string; messageId: string }[] = [];
  readonly statusDeliveries: Promise<void>[] = [];
  hasFaults = true;

  constructor(
    private readonly serverUrls: string[],
    private readonly random: SeededRandom,
  ) {}

  createApp() {
    return express()
      .use(express.json())
      .post('/model/chat/completions', (_request, response) => this.handleModelRequest(response))
      .post('/graph/:version/:id/messages', (request, response) =>
        this.handleSendRequest(request, response),
      )
      .get('/graph/:version/debug_token', (_request, response) =>
        response.json({ data: { is_valid: true, app_id: META_APP.ID } }),
      )
      .use('/graph', (_request, response) =>
        response.json({
          id: PHONE_NUMBER_ID,
          display_phone_number: '+43 1 555 0188',
          success: true,
          data: [],
        }),
      );
  }

  /** Posts the webhook to random instances until one acknowledges it, as Meta does. */
  async deliverWebhook(events: { messages: object[] } | { statuses: object[] }): Promise<void> {
    const value = { metadata: { phone_number_id: PHONE_NUMBER_ID }, ...events };
    const body = JSON.stringify({
      object: 'whatsapp_business_account',
      entry: [{ id: '3000', changes: [{ field: 'messages', value }] }],
    });
    const signature = createHmac('sha256', META_APP.SECRET).update(body).digest('hex');
    const request = {
      method: 'POST',
      body,
      headers: { 'X-Hub-Signature-256': `sha256=${signature}` },
    };
    await waitUntil('a webhook is acknowledged', () =>
      fetch(`${this.random.pickItem(this.serverUrls)}/webhooks/meta`, request).then(
        response => response.ok,
        () => false,
      ),
    );
  }

  private pickFault<Fault extends string>(percentages: Record<Fault, number>): Fault | undefined {
    let remainder = this.random.generateInteger(100);
    const faults = this.hasFaults ? (Object.keys(percentages) as Fault[]) : [];
    return faults.find(fault => (remainder -= percentages[fault]) < 0);
  }

  /** The model never gives a valid answer, so each reply comes from the built-in interpreter. */
  private async handleModelRequest(response: Response) {
    const fault = this.pickFault(MODEL_FAULTS);
    if (fault === 'invalidOutput') {
      return response.json({ choices: [{ message: { content: 'not JSON' } }] });
    }
    if (fault) {
      await sleep(fault === 'slow' ? SLOW_RESPONSE_MS : STALLED_RESPONSE_MS);
    }
    return response.sendStatus(500);
  }

  private async handleSendRequest({ body }: Request, response: Response) {
    if (body.status === 'read') {
      return response.json({ success: true });
    }
    const fault = this.pickFault(SEND_FAULTS);
    if (fault === 'rateLimited') {
      return response.status(400).json({ error: { code: GRAPH_ERROR_CODES.RATE_LIMITED } });
    }
    if (fault === 'lostRequest') {
      return response.sendStatus(502);
    }

    const id = `wamid.${randomUUID()}`;
    const callbackData: string = body.biz_opaque_callback_data;
    this.acceptedSends.push({
      recipient: body.to,
      messageId: /[\da-f-]{36}/.exec(callbackData)![0],
    });
    if (fault) {
      const status = {
        id,
        status: 'delivered',
        timestamp: String(Math.floor(Date.now() / 1000)),
        recipient_id: body.to.slice(1),
        biz_opaque_callback_data: callbackData,
      };
      this.statusDeliveries.push(this.deliverWebhook({ statuses: [status] }));
    }
    if (fault === 'lostResponse') {
      return response.destroy();
    }
    if (fault === 'errorAfterSend') {
      return response.status(500).json({ error: { code: GRAPH_ERROR_CODES.UNKNOWN } });
    }
    if (fault === 'slow') {
      await sleep(SLOW_RESPONSE_MS);
    }
    return response.json({ messages: [{ id }] });
  }
}
