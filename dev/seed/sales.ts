import type { Deal, PaymentLink, Quote, QuoteRequest, Stage } from '../../src/core/api/generated';
import { findCustomer } from './customers';
import type { SampleTeam } from './team';

interface SampleDeal {
  customer: string;
  title: string;
  value: string;
  stage: string;
  owner: keyof SampleTeam;
  lostReason?: string;
  quote?: QuoteRequest;
  paidAmount?: string;
  requestedAmount?: string;
}

const DEALS: SampleDeal[] = [
  {
    customer: 'Amira Haddad',
    title: 'Signature facial',
    value: '50',
    stage: 'Booked',
    owner: 'aylin',
    paidAmount: '50',
  },
  {
    customer: 'Ana Petrov',
    title: 'Balayage',
    value: '140',
    stage: 'Booked',
    owner: 'marco',
    paidAmount: '140',
  },
  {
    customer: 'Ben Adler',
    title: 'Fresh look package',
    value: '48',
    stage: 'Booked',
    owner: 'marco',
    paidAmount: '48',
  },
  {
    customer: 'Anton Maier',
    title: 'Colour',
    value: '80',
    stage: 'Quoted',
    owner: 'marco',
    lostReason: 'Price too high',
  },
  {
    customer: 'Luis Ott',
    title: 'Haircut',
    value: '30',
    stage: 'Qualified',
    owner: 'marco',
    lostReason: 'No suitable time',
  },
  { customer: 'Luis Ott', title: 'Beard trim', value: '18', stage: 'New', owner: 'marco' },
  { customer: 'Ben Adler', title: 'Gift voucher', value: '100', stage: 'New', owner: 'lena' },
  {
    customer: 'Ana Petrov',
    title: 'Colour refresh',
    value: '80',
    stage: 'Qualified',
    owner: 'lena',
  },
  { customer: 'Bianca Conti', title: 'Balayage', value: '140', stage: 'Qualified', owner: 'marco' },
  {
    customer: 'Clara Vogel',
    title: 'Team spa day',
    value: '300',
    stage: 'Qualified',
    owner: 'lena',
    quote: { lines: [{ label: 'Signature facial', qty: 6, unitPrice: '50' }] },
  },
  {
    customer: 'Hanna Roth',
    title: 'Bridesmaids',
    value: '189',
    stage: 'Quoted',
    owner: 'lena',
    paidAmount: '50',
    quote: {
      status: 'accepted',
      lines: [
        { label: 'Blow-dry', qty: 3, unitPrice: '25' },
        { label: 'Gel manicure', qty: 3, unitPrice: '38' },
      ],
    },
  },
  {
    customer: 'Amira Haddad',
    title: 'Two facials',
    value: '108',
    stage: 'Quoted',
    owner: 'aylin',
    requestedAmount: '108',
    quote: {
      status: 'sent',
      lines: [{ label: 'Signature facial', qty: 2, unitPrice: '50' }],
      discountPct: '10',
      taxPct: '20',
    },
  },
];

/** Adds payment methods, and deals with their quotes and payment links. */
export async function seedSales(team: SampleTeam): Promise<void> {
  await team.lena.api.sendRequest('PUT', '/payment-methods', {
    paymentUrl: 'https://pay.studiolumen.example/{amount}',
    accountHolder: 'Studio Lumen',
    iban: 'AT61 1904 3002 3457 3201',
  });
  const stages = await team.lena.api.listItems<Stage>('/stages');
  for (const { customer, stage, owner, quote, paidAmount, requestedAmount, ...fields } of DEALS) {
    const { api } = team[owner];
    const customerId = (await findCustomer(team, customer))?.id;
    const { id: dealId } = await api.post<Deal>('/deals', {
      ...fields,
      customerId,
      stageId: stages.find(({ name }) => name === stage)?.id,
      status: fields.lostReason ? 'lost' : 'open',
    });
    const quoteId =
      quote && (await api.post<Quote>('/quotes', { ...quote, customerId, dealId })).id;
    const amount = paidAmount ?? requestedAmount;
    if (amount) {
      const link = await api.post<PaymentLink>('/payment-links', {
        customerId,
        dealId,
        quoteId,
        amount,
        description: quote ? undefined : fields.title,
        isDeposit: amount !== fields.value,
      });
      if (paidAmount) {
        await api.patch(`/payment-links/${link.id}`, { status: 'paid' });
      }
    }
  }
}
