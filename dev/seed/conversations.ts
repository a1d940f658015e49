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
import { uploadSampleMedia } from './sampleMedia';
import type { SampleMediaName } from './sampleMedia';
import type { SampleTeam } from './team';

const DAY_MINUTES = 24 * 60;

const getSampleAccountId = (platform: Platform = 'whatsapp') =>
  createAccountId(platform, '0000188');

const SAMPLE_QUICK_REPLIES = {
  address: {
    en: 'We’re at Lindenhof 12, 1070 Vienna.',
    es: 'Estamos en Lindenhof 12, 1070 Viena.',
  },
  deposit: {
    en: 'A €20 deposit holds your time.',
    es: 'Con una señal de 20 € te guardamos la hora.',
  },
  hours: {
    en: 'Mon–Fri 9–18, Saturday 9–15.',
    es: 'De lunes a viernes de 9 a 18, sábados de 9 a 15.',
  },
  thanks: { en: 'Thank you, {name}! See you soon.', es: '¡Gracias, {name}! Hasta pronto.' },
};

interface SampleConversation {
  customerName: string;
  platform?: Platform;
  ageMinutes: number;
  /** The real assistant answers it. */
  question: string;
  assignee?: keyof SampleTeam;
  assigneeReply?: string;
  customerFollowUp?: string;
  /** Sent with `customerFollowUp` as its caption. */
  media?: SampleMediaName;
  /** Marco's internal note. */
  note?: string;
}

const SAMPLE_CONVERSATIONS: SampleConversation[] = [
  {
    customerName: 'Sofia Marin',
    ageMinutes: 1,
    question: 'Hi! How much is a haircut?',
    assignee: 'marco',
  },
  {
    customerName: 'Nora Weiss',
    platform: 'instagram',
    note: '@Lena I can do it on Friday at 10:00 for €120.',
    ageMinutes: 4,
    question: 'How much is a keratin treatment?',
  },
  {
    customerName: 'Amira Haddad',
    ageMinutes: 12,
    question: 'What does the signature facial cost?',
    assignee: 'aylin',
    assigneeReply:
      'Hi Amira, Aylin here. I have time on Saturday at 10:00, and I can put your company on the invoice.',
    customerFollowUp: 'Can my sister come too?',
  },
  {
    customerName: 'Carmen Ruiz',
    platform: 'instagram',
    ageMinutes: 28,
    question: '¡Hola! ¿Cuánto cuesta la manicura?',
  },
  {
    customerName: 'Jonas Berger',
    platform: 'messenger',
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
    ageMinutes: 11 * DAY_MINUTES,
    question: 'How much is balayage?',
    assignee: 'marco',
    assigneeReply: 'That includes the gloss, Greta.',
    customerFollowUp: 'Thanks, I’ll think about it',
  },
  {
    customerName: 'Hanna Roth',
    ageMinutes: 95,
    question: 'How much is balayage?',
    assignee: 'marco',
    assigneeReply: 'Which shade do you have in mind, Hanna?',
    customerFollowUp: 'Something like the third one',
    media: 'photo',
  },
  {
    customerName: 'Tom Novak',
    ageMinutes: 140,
    question: 'How much is a haircut?',
    assignee: 'lena',
    assigneeReply: 'When would suit you, Tom?',
    media: 'voiceNote',
  },
  {
    customerName: 'David Stern',
    platform: 'messenger',
    ageMinutes: 92 * DAY_MINUTES,
    question: 'How much is a manicure?',
    assignee: 'aylin',
    assigneeReply: 'We also sell it as a gift voucher, David.',
    customerFollowUp:
      'Lovely, then I’d like to buy a gift voucher for my wife. Can I get an invoice by email as well?',
  },
];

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

/** Plays the conversation through the mock platform, so the server itself produces the data. */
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
  for (const [shortcut, text] of Object.entries(SAMPLE_QUICK_REPLIES)) {
    await team.lena.api.post('/quick-replies', { shortcut, text });
  }
  await team.lena.api.post('/locations', {
    name: 'Studio Lumen',
    address: 'Lindenhof 12, 1070 Vienna',
    mapLink: '48.2016, 16.3487',
  });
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
