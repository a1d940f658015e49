import { randomUUID } from 'node:crypto';

import type { Conversation, Platform } from '../../src/core/api/generated';
import {
  buildAccessToken,
  createAccountId,
  getAccountPlatform,
} from '../mock-server/meta/credentials';
import type { CustomerMessage } from '../mock-server/meta/types';
import { ApiClient } from '../stack/ApiClient';
import type { StackConfig } from '../stack/config';
import { runQuery } from '../stack/database';
import { waitUntil } from '../stack/processes';
import type { SeededMember } from './accounts';
import { SAMPLE_CONVERSATIONS } from './sampleConversations';
import type { SampleConversation } from './sampleConversations';
import { uploadSampleMedia } from './sampleMedia';
import type { SampleTeam } from './team';

const getSampleAccountId = (platform: Platform = 'whatsapp') =>
  createAccountId(platform, '0000188');

/** The form of `accountId`, from `createAccountId`, selects the platform. */
export async function connectChannel(owner: SeededMember, accountId: string): Promise<void> {
  const platform = getAccountPlatform(accountId);
  await owner.api.post('/channels', {
    platform,
    externalId: accountId,
    businessAccountId: platform === 'whatsapp' ? accountId : undefined,
    accessToken: buildAccessToken(accountId),
  });
}

/** Moves everything that happened in a conversation `ageMinutes` into the past. */
async function backdateConversation(
  config: StackConfig,
  conversationId: string,
  ageMinutes: number,
): Promise<void> {
  const shiftColumns = (...columns: string[]) =>
    columns.map(column => `${column} = ${column} - make_interval(mins => $2)`).join(', ');
  await runQuery(
    config.databaseUrl,
    `WITH shifted_messages AS (
       UPDATE messages SET ${shiftColumns('created_at', 'received_at')} WHERE conversation_id = $1
     ), shifted_samples AS (
       UPDATE response_samples SET ${shiftColumns('responded_at')} WHERE conversation_id = $1
     ), shifted_handoffs AS (
       UPDATE handoffs SET ${shiftColumns('created_at')} WHERE conversation_id = $1
     ), shifted_conversation AS (
       UPDATE conversations
       SET ${shiftColumns('last_message_at', 'last_inbound_at', 'last_human_reply_at')},
           ${shiftColumns('first_inbound_at', 'first_response_at', 'handoff_at')}
       WHERE id = $1 RETURNING customer_id
     )
     UPDATE customers SET ${shiftColumns('created_at', 'last_inbound_at', 'last_buying_intent_at')}
     FROM shifted_conversation WHERE id = customer_id`,
    [conversationId, ageMinutes],
  );
}

/** Sends the conversation through the mock platform, so the server itself produces the data. */
async function simulateConversation(
  config: StackConfig,
  team: SampleTeam,
  sample: SampleConversation,
  customerId: string,
): Promise<string> {
  const sendAsCustomer = (text: string, media?: CustomerMessage['media']) =>
    new ApiClient(config.mockServerUrl).post('/customer/messages', {
      accountId: getSampleAccountId(sample.platform),
      customerId,
      customerName: sample.customerName,
      text,
      media,
    });
  const waitForDeliveredReply = () =>
    waitUntil(`${sample.customerName} has a reply`, async () => {
      const conversations = await team.lena.api.listItems<Conversation>('/conversations');
      return conversations.find(
        ({ customer, lastMessageAuthor, lastMessageStatus }) =>
          customer.name === sample.customerName &&
          lastMessageAuthor !== 'customer' &&
          lastMessageStatus !== 'queued',
      );
    });

  await sendAsCustomer(sample.question);
  const { id } = await waitForDeliveredReply();
  if (sample.assignee) {
    const assignee = team[sample.assignee];
    await assignee.api.patch(`/conversations/${id}`, { assigneeId: assignee.id });
    await assignee.api.post(`/conversations/${id}/read`);
    if (sample.assigneeReply) {
      await assignee.api.post(`/conversations/${id}/messages`, {
        clientId: randomUUID(),
        text: sample.assigneeReply,
      });
      await waitForDeliveredReply();
    }
  }
  if (sample.customerFollowUp || sample.media) {
    await sendAsCustomer(
      sample.customerFollowUp ?? '',
      sample.media && (await uploadSampleMedia(config.mockServerUrl, sample.media)),
    );
  }
  if (sample.note) {
    await team.marco.api.post(`/conversations/${id}/messages`, {
      clientId: randomUUID(),
      text: sample.note,
      isNote: true,
    });
  }
  return id;
}

export async function seedConversations(config: StackConfig, team: SampleTeam): Promise<void> {
  for (const platform of ['whatsapp', 'instagram', 'messenger'] as const) {
    await connectChannel(team.lena, getSampleAccountId(platform));
  }
  const conversations = await Promise.all(
    SAMPLE_CONVERSATIONS.map(async (sample, index) => ({
      ...sample,
      id: await simulateConversation(config, team, sample, `43660555014${index}`),
    })),
  );

  await waitUntil(
    'the assistant is idle',
    async () =>
      (await runQuery(config.databaseUrl, "SELECT FROM jobs WHERE kind = 'reply_to_customers'"))
        .length === 0,
  );
  for (const { id, ageMinutes } of conversations) {
    await backdateConversation(config, id, ageMinutes);
  }
  await runQuery(
    config.databaseUrl,
    'UPDATE customers SET lead_score = compute_lead_score(customers, now())',
  );
}
