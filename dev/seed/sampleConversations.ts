import type { Platform } from '../../src/core/api/generated';
import type { SampleMediaName } from './sampleMedia';
import type { SampleTeam } from './team';

const DAY_MINUTES = 24 * 60;

export interface SampleConversation {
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

export const SAMPLE_CONVERSATIONS: SampleConversation[] = [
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
