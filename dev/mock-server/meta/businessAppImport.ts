/** The address book and the chat that a number imports from the WhatsApp Business app. */
import { randomUUID } from 'node:crypto';

import { GraphError } from './types';
import { buildWhatsAppWebhook } from './whatsAppWebhooks';

const BUSINESS_NUMBER = '4315550188';
const CUSTOMER = { full_name: 'Paula Berger', phone_number: '436605550199' };
const CHAT_AGE_SECONDS = 3 * 24 * 60 * 60;
const CHAT = [
  { from: CUSTOMER.phone_number, body: 'Did I leave my scarf with you?' },
  { from: BUSINESS_NUMBER, body: 'Yes, it’s at the front desk.' },
];

/** Builds the webhook that answers `POST /{phone_number_id}/smb_app_data`. */
export function buildImportWebhook(accountId: string, syncType: string): object {
  if (syncType === 'smb_app_state_sync') {
    return buildWhatsAppWebhook(accountId, syncType, {
      state_sync: [{ type: 'contact', action: 'add', contact: CUSTOMER }],
    });
  }
  if (syncType !== 'history') {
    throw new GraphError(100, `sync_type ${syncType} is invalid`);
  }
  const messages = CHAT.map(({ from, body }, index) => ({
    id: randomUUID(),
    from,
    timestamp: String(Math.floor(Date.now() / 1000) - CHAT_AGE_SECONDS + index),
    type: 'text',
    text: { body },
    history_context: { status: 'READ' },
  }));
  return buildWhatsAppWebhook(accountId, syncType, {
    history: [
      {
        metadata: { phase: 1, chunk_order: 1, progress: 100 },
        threads: [{ id: CUSTOMER.phone_number, messages }],
      },
    ],
  });
}
