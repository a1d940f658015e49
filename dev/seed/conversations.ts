import { randomUUID } from 'node:crypto';

import type { Conversation } from '../../src/core/api/generated';
import { buildAccessToken } from '../mock-server/meta/credentials';
import { ApiClient } from '../stack/ApiClient';
import type { StackConfig } from '../stack/config';
import { runQuery } from '../stack/database';
import { waitUntil } from '../stack/processes';
import type { SeededMember } from './accounts';
import type { SampleTeam } from './team';

const SAMPLE_ACCOUNT_ID = '109000000000188';

interface SampleConversation {
  customerName: string;
  ageMinutes: number;
  /** The real assistant answers it. */
  question: string;
  assignee?: keyof SampleTeam;
  assigneeReply?: string;
  customerFollowUp?: string;
}

const SAMPLE_CONVERSATIONS: SampleConversation[] = [
  {
    customerName: 'Sofia Marin',
    ageMinutes: 1,
    question: 'Hi! How much is a haircut?',
    assignee: 'marco',
  },
  { customerName: 'Nora Weiss', ageMinutes: 4, question: 'How much is a keratin treatment?' },
  {
    customerName: 'Amira Haddad',
    ageMinutes: 12,
    question: 'What does the signature facial cost?',
    assignee: 'aylin',
    assigneeReply: 'Hi Amira, Aylin here. I have time on Saturday at 10:00.',
    customerFollowUp: 'Can my sister come too?',
  },
  { customerName: 'Carmen Ruiz', ageMinutes: 28, question: '¡Hola! ¿Cuánto cuesta la manicura?' },
  {
    customerName: 'Jonas Berger',
    ageMinutes: 49,
    question: 'Price for a beard trim?',
    assignee: 'lena',
    assigneeReply: 'You can drop in any time after 16:00, Jonas.',
    customerFollowUp: 'Is there parking nearby?',
  },
  {
    customerName: 'Elif Kaya',
    ageMinutes: 196,
    question: 'Good morning, how much is colour?',
    assignee: 'lena',
    assigneeReply: 'See you at 10:00, Elif!',
  },
  {
    customerName: 'Greta Lind',
    ageMinutes: 11 * 24 * 60,
    question: 'How much is balayage?',
    assignee: 'marco',
    assigneeReply: 'That includes the gloss, Greta.',
    customerFollowUp: 'Thanks, I’ll think about it',
  },
];

export async function connectWhatsApp(owner: SeededMember, accountId: string): Promise<void> {
  await owner.api.post('/channels', {
    platform: 'whatsapp',
    externalId: accountId,
    businessAccountId: accountId,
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

/** Plays the conversation through the mock platform, so the server itself produces the data. */
async function playConversation(
  config: StackConfig,
  team: SampleTeam,
  sample: SampleConversation,
  customerId: string,
): Promise<string> {
  const sendAsCustomer = (text: string) =>
    new ApiClient(config.mockServerUrl).post('/customer/messages', {
      accountId: SAMPLE_ACCOUNT_ID,
      customerId,
      customerName: sample.customerName,
      text,
    });
  const waitForDeliveredReply = () =>
    waitUntil(`${sample.customerName} has a reply`, async () => {
      const conversations = await team.lena.api.listItems<Conversation>('/conversations');
      return conversations.find(
        ({ customer, lastMessageAuthor, lastMessageStatus }) =>
          customer.name === sample.customerName &&
          lastMessageAuthor !== 'customer' &&
          lastMessageStatus === 'delivered',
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
  if (sample.customerFollowUp) {
    await sendAsCustomer(sample.customerFollowUp);
  }
  return id;
}

export async function seedConversations(config: StackConfig, team: SampleTeam): Promise<void> {
  await connectWhatsApp(team.lena, SAMPLE_ACCOUNT_ID);
  const conversations = await Promise.all(
    SAMPLE_CONVERSATIONS.map(async (sample, index) => ({
      ...sample,
      id: await playConversation(config, team, sample, `43660555014${index}`),
    })),
  );

  await waitUntil(
    'the assistant is idle',
    async () =>
      (await runQuery(config.databaseUrl, "SELECT FROM jobs WHERE kind = 'reply_to_customer'"))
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
