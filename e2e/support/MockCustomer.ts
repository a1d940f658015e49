import { randomInt } from 'node:crypto';

import type { CustomerMessage, Revision, SimulatedMessage } from '../../dev/mock-server/meta/types';
import { uploadSampleMedia } from '../../dev/seed/sampleMedia';
import type { SampleMediaName } from '../../dev/seed/sampleMedia';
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

  /** Returns the message id. */
  async sendText(text: string, options: Partial<CustomerMessage> = {}) {
    const { id } = await mockServer.post<{ id: string }>('/customer/messages', {
      accountId: this.accountId,
      customerId: this.customerId,
      customerName: this.name,
      text,
      ...options,
    });
    return id;
  }

  async sendMedia(name: SampleMediaName, caption = '') {
    return this.sendText(caption, { media: await uploadSampleMedia(mockServer.baseUrl, name) });
  }

  async reviseMessage(messageId: string, revision: Revision) {
    await mockServer.post(`/customer/messages/${messageId}/revisions`, revision);
  }

  /** Replies to this customer from one of Meta's own apps. */
  async receiveFromPlatformApp(text: string) {
    await mockServer.post(`/customer/threads/${this.accountId}/${this.customerId}/echoes`, {
      text,
    });
  }

  listMessages() {
    return mockServer.get<SimulatedMessage[]>(
      `/customer/threads/${this.accountId}/${this.customerId}`,
    );
  }

  async listReceivedMessages() {
    return (await this.listMessages()).filter(message => message.sender === 'business');
  }

  async listReceivedTexts() {
    return (await this.listReceivedMessages()).map(message => message.text);
  }

  async markThreadRead() {
    await mockServer.post(`/customer/threads/${this.accountId}/${this.customerId}/read`);
  }

  async failNextSend(code: number) {
    await mockServer.post(`/customer/accounts/${this.accountId}/next-send-error`, { code });
  }
}
