import { randomInt } from 'node:crypto';

import type {
  CustomerMessage,
  SimulatedMessage,
} from '../../dev/mock-server/meta/WhatsAppSimulator';
import { ApiClient } from '../../dev/stack/ApiClient';
import { buildE2eConfig } from '../../dev/stack/config';

export const mockServer = new ApiClient(buildE2eConfig().mockServerUrl);

/** A customer's phone, driven through the mock server. */
export class MockCustomer {
  readonly customerId = `43660${randomInt(10 ** 6, 10 ** 7)}`;

  constructor(
    readonly accountId: string,
    readonly name: string,
  ) {}

  async sendText(text: string, options: Partial<CustomerMessage> = {}) {
    await mockServer.post('/customer/messages', {
      accountId: this.accountId,
      customerId: this.customerId,
      customerName: this.name,
      text,
      ...options,
    });
  }

  async listReceivedTexts() {
    const messages = await mockServer.get<SimulatedMessage[]>(
      `/customer/threads/${this.accountId}/${this.customerId}`,
    );
    return messages.filter(message => message.sender === 'business').map(message => message.text);
  }

  async markThreadRead() {
    await mockServer.post(`/customer/threads/${this.accountId}/${this.customerId}/read`);
  }

  async failNextSend(code: number) {
    await mockServer.post(`/customer/accounts/${this.accountId}/next-send-error`, { code });
  }
}
