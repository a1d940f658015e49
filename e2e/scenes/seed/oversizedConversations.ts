import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { SeededMember } from '../../../dev/seed/accounts';
import { getSampleMediaPath } from '../../../dev/seed/sampleMedia';
import { waitUntil } from '../../../dev/stack/processes';
import type { Conversation, Message, Workspace } from '../../../src/core/api/generated';
import { createCustomerOn } from '../../support/messaging';
import { MockCustomer } from '../../support/MockCustomer';
import type { OversizedTeam } from './oversizedTeam';

/** Sends `question` and waits for the assistant's reply. */
async function startConversation({ api }: SeededMember, customer: MockCustomer, question: string) {
  await customer.sendText(question);
  return waitUntil(`a reply to ${customer.name}`, async () => {
    const conversations = await api.listItems<Conversation>('/conversations');
    return conversations.find(
      ({ customer: { name }, lastMessageAuthor, lastMessageStatus }) =>
        name === customer.name && lastMessageAuthor === 'ai' && lastMessageStatus !== 'queued',
    );
  });
}

async function seedMessageTypes(owner: SeededMember, accountId: string) {
  const customer = new MockCustomer(accountId, 'Sofia Marin');
  const { id } = await startConversation(owner, customer, 'Hello');
  await owner.api.patch(`/conversations/${id}`, { aiEnabled: false });
  const questionId = await customer.sendText('Is this still on?', { adTitle: 'Spring offer' });
  await customer.reviseMessage(questionId, { type: 'reaction', emoji: '❤️' });
  await customer.sendText('', {
    location: {
      latitude: 48.2,
      longitude: 16.35,
      name: 'Hotel Altstadt',
      address: 'Kirchengasse 41, Vienna',
    },
  });
  await customer.sendText('', { contact: { name: 'Leila Marin', phone: '+43 660 555 0177' } });
  await customer.sendMedia('document');
  await customer.sendText('', { isUnsupported: true });
  await customer.reviseMessage(await customer.sendText('Wrong chat'), { type: 'unsend' });
  return id;
}

async function seedMedia(owner: SeededMember, accountId: string) {
  const customer = new MockCustomer(accountId, 'Tom Novak');
  const { id } = await startConversation(owner, customer, 'Hello');
  await customer.receiveFromPlatformApp('Which shade would you like?');
  const photoId = await customer.sendMedia('photo', 'The third one, please');
  await customer.sendMedia('voiceNote');
  await customer.sendText('Or the second?', { replyToId: photoId });
  await customer.failNextSend(131026);
  await owner.api.post(`/conversations/${id}/messages`, {
    clientId: randomUUID(),
    text: 'Both would suit you.',
  });
  const photo = await waitUntil('the photo to download', async () => {
    const messages = await owner.api.listItems<Message>(`/conversations/${id}/messages`);
    return messages
      .flatMap(message => message.attachments)
      .find(({ type, file }) => type === 'image' && file);
  });
  return { mediaConversationId: id, photoUrl: photo.url };
}

async function seedLocationAndSticker({ api }: SeededMember) {
  const { name, address } = await api.get<Workspace>('/workspace');
  await api.post('/locations', { name, address, mapLink: '48.2016, 16.3487' });
  const body = new FormData();
  body.append(
    'file',
    new File([await readFile(getSampleMediaPath('photo'))], 'sticker.png', { type: 'image/png' }),
  );
  const response = await fetch(`${api.baseUrl}/stickers`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${api.token}` },
    body,
  });
  if (!response.ok) {
    throw new Error(`POST /stickers returned ${response.status}`);
  }
}

export async function seedOversizedConversations({ owner, manager, department }: OversizedTeam) {
  const customer = await createCustomerOn(
    owner,
    'whatsapp',
    'Alexandrina Featherstonehaugh-Montgomery de la Cruz',
  );
  const { id, customerId, channelId } = await startConversation(
    owner,
    customer,
    'How much is a haircut? Is anything free on Thursday?',
  );
  await owner.api.patch(`/conversations/${id}`, {
    departmentId: department.id,
    assigneeId: manager.id,
  });
  const handoff = await startConversation(
    owner,
    await createCustomerOn(owner, 'instagram', 'Nora Weiss-Schwarzenberg zu Liechtenstein'),
    'How much is a keratin treatment?',
  );
  const duplicate = await startConversation(
    owner,
    await createCustomerOn(owner, 'messenger', 'Jonas Berger'),
    'Do you have parking?',
  );
  await owner.api.post(`/customers/${handoff.customerId}/merge`, {
    duplicateId: duplicate.customerId,
  });
  await seedLocationAndSticker(owner);
  return {
    conversationId: id,
    customerId,
    channelId,
    handoffConversationId: handoff.id,
    mergedCustomerId: handoff.customerId,
    messageTypesConversationId: await seedMessageTypes(owner, customer.accountId),
    ...(await seedMedia(owner, customer.accountId)),
  };
}
