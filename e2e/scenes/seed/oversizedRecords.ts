import moment from 'moment';

import { seedAgenda } from '../../../dev/seed/agenda';
import { seedCatalog } from '../../../dev/seed/catalog';
import { seedCustomers } from '../../../dev/seed/customers';
import { seedFaq } from '../../../dev/seed/faq';
import { seedHistory } from '../../../dev/seed/history';
import { seedSales } from '../../../dev/seed/sales';
import type { ApiClient } from '../../../dev/stack/ApiClient';
import { config } from '../../support/fixtures';
import { seedOversizedConversations } from './oversizedConversations';
import type { OversizedTeam } from './oversizedTeam';

const LONG_TITLE = 'All-inclusive wedding weekend with styling for the entire party';
const LARGE_AMOUNT = '1234567.89';
const LONG_NOTE =
  'Allergic to ammonia and to most fragrances, so always do a patch test two days ahead. Prefers the quiet room, and pays by company invoice.';
/** A working day after the last sample appointment. */
const APPOINTMENT_DATE = moment().add(3, 'weeks').isoWeekday(3).format('YYYY-MM-DD');

async function createRecord(api: ApiClient, path: string, fields: object) {
  return (await api.post<{ id: string }>(path, fields)).id;
}

async function seedLargeSales(api: ApiClient, customerId: string, conversationId: string) {
  const deal = { customerId, title: LONG_TITLE, value: LARGE_AMOUNT };
  const paidLinkId = await createRecord(api, '/payment-links', {
    customerId,
    dealId: await createRecord(api, '/deals', deal),
    amount: LARGE_AMOUNT,
  });
  await api.patch(`/payment-links/${paidLinkId}`, { status: 'paid' });
  await api.post('/deals', {
    ...deal,
    status: 'lost',
    lostReason: 'Postponed until the new venue has been confirmed',
  });
  const quote = {
    customerId,
    dealId: await createRecord(api, '/deals', deal),
    lines: [
      { label: LONG_TITLE, qty: 2, unitPrice: LARGE_AMOUNT },
      { label: 'Blow-dry', qty: 1200, unitPrice: '25' },
    ],
    discountPct: '12.5',
    taxPct: '20',
  };
  const quoteId = await createRecord(api, '/quotes', quote);
  await api.post(`/quotes/${quoteId}/send`, { conversationId });
  return {
    quoteId,
    draftQuoteId: await createRecord(api, '/quotes', quote),
    paymentLinkId: await createRecord(api, '/payment-links', {
      customerId,
      quoteId,
      conversationId,
    }),
  };
}

/** The sample data, plus one record of each kind with a long name and a large amount. */
export async function seedOversizedRecords(team: OversizedTeam) {
  const { owner, manager, agent, inactiveMember, department } = team;
  const { api } = owner;
  const sampleTeam = { lena: owner, marco: manager, aylin: agent };
  await seedCatalog(sampleTeam);
  await seedFaq(sampleTeam);
  const conversations = await seedOversizedConversations(team);
  await seedCustomers(sampleTeam);
  await seedSales(sampleTeam);
  await seedAgenda(config, sampleTeam);
  await seedHistory(config, sampleTeam);

  const { customerId, conversationId } = conversations;
  await api.patch(`/departments/${department.id}`, {
    name: 'Hair colouring, extensions and bridal styling',
  });
  await api.patch(`/customers/${customerId}`, {
    email: 'alexandrina.featherstonehaugh@montgomery-holdings.example',
    tags: ['Corporate account with monthly invoice', 'Bridal'],
  });
  await manager.api.post(`/customers/${customerId}/notes`, { text: LONG_NOTE });
  const itemId = await createRecord(api, '/catalog-items', {
    name: { en: LONG_TITLE },
    price: LARGE_AMOUNT,
    isFromPrice: true,
    deposit: '250000',
    durationMin: 255,
  });
  const appointmentId = await createRecord(api, '/appointments', {
    customerId,
    catalogItemId: itemId,
    ownerId: manager.id,
    start: `${APPOINTMENT_DATE}T10:00`,
    note: LONG_NOTE,
  });
  await api.post('/time-off', {
    userId: manager.id,
    start: `${APPOINTMENT_DATE}T09:00`,
    end: `${APPOINTMENT_DATE}T18:00`,
    note: 'Advanced colour correction course in Salzburg',
  });

  return {
    ...conversations,
    ...(await seedLargeSales(api, customerId, conversationId)),
    itemId,
    appointmentId,
    appointmentDate: APPOINTMENT_DATE,
    departmentId: department.id,
    managerId: manager.id,
    inactiveMemberId: inactiveMember.id,
    entryId: await createRecord(api, '/faq-entries', {
      question: 'Can I bring my own products if I am allergic to the ones that you use?',
      answer: {
        en: 'Yes. Tell us when you book, so that we can plan a patch test two days ahead.',
      },
    }),
    quickReplyId: await createRecord(api, '/quick-replies', {
      shortcut: 'cancellation-and-refund-policy',
      text: {
        en: 'You can cancel free of charge until 24 hours before, {name}. After that we keep the deposit.',
      },
    }),
  };
}
