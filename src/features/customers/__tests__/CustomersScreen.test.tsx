import { fireEvent, screen } from '@testing-library/react-native';

import type { Customer, Deal, Pipeline } from '@core/api';

import { buildCatalogItem } from '../../../../dev/testing/builders';
import { startFakeBackend } from '../../../../dev/testing/fakeBackend';
import { pressByRole, renderApp } from '../../../../dev/testing/renderApp';

const CUSTOMER: Customer = {
  id: 'customer-1',
  workspaceId: 'workspace-1',
  name: 'Amira Haddad',
  handles: {},
  language: 'en',
  leadScore: 'hot',
  scoreOverride: true,
  tags: ['Regular'],
  totalSpent: '0',
  visitCount: 0,
  createdAt: '2030-03-04T08:00:00Z',
};
const DEAL: Deal = {
  id: 'deal-1',
  customerId: CUSTOMER.id,
  customerName: CUSTOMER.name,
  leadScore: 'hot',
  title: 'Balayage',
  value: '140.00',
  paidAmount: '20.00',
  stageId: 'stage-1',
  ownerId: 'user-1',
  status: 'open',
  openedByAi: true,
  wonByAi: false,
  createdAt: CUSTOMER.createdAt,
};
const PIPELINE: Pipeline = {
  columns: [
    {
      stage: {
        id: 'stage-1',
        workspaceId: 'workspace-1',
        name: 'New',
        order: 0,
        probabilityPct: 10,
      },
      dealCount: 1,
      totalValue: '140.00',
      deals: [DEAL],
    },
  ],
};

async function startCustomerBackend() {
  const backend = await startFakeBackend({
    catalogItems: [buildCatalogItem({ name: { en: 'Haircut', es: 'Corte de pelo' } })],
  });
  backend.stubRoute('GET /customers', { items: [CUSTOMER] });
  backend.stubRoute('GET /customers/customer-1', CUSTOMER);
  backend.stubRoute('GET /deals', { items: [DEAL] });
  backend.stubRoute('GET /pipeline', PIPELINE);
  backend.stubRoute('GET /quotes', { items: [] });
  return backend;
}

async function openCustomerCard(backend: Awaited<ReturnType<typeof startFakeBackend>>) {
  await renderApp(backend);
  await pressByRole('tab', 'Customers');
  await pressByRole('button', /Amira Haddad/);
}

it('weights the expected revenue by the stage probability', async () => {
  await renderApp(await startCustomerBackend());
  await pressByRole('tab', 'Customers');

  await pressByRole('radio', 'Pipeline');

  expect(await screen.findByText('1 open deal · €14 expected')).toBeOnTheScreen();
});

it('restores the score when the server refuses the change', async () => {
  const backend = await startCustomerBackend();
  backend.stubRoute('PATCH /customers/customer-1', { code: 'plan_expired' }, 402);
  await openCustomerCard(backend);

  await pressByRole('button', /set by hand/);
  await pressByRole('button', /Let the AI decide/);

  await screen.findByText('Your workspace needs an active plan for this.');
  expect(await screen.findByText('Hot · set by hand')).toBeOnTheScreen();
});

it('hides merge, export and erase from an agent', async () => {
  const backend = await startCustomerBackend();
  backend.tables.account.user.role = 'agent';

  await openCustomerCard(backend);

  await screen.findByRole('button', { name: 'Edit customer' });
  expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
});

it('translates catalog lines when the quote language changes', async () => {
  await openCustomerCard(await startCustomerBackend());
  await fireEvent.press(await screen.findByText('Quote'));
  await pressByRole('button', /From catalog/);
  await pressByRole('button', /Haircut/);

  await pressByRole('button', 'English');
  await pressByRole('button', /Español/);

  expect(await screen.findByText('Corte de pelo')).toBeOnTheScreen();
});

it('proposes the unpaid balance of the open deal for a payment link', async () => {
  await openCustomerCard(await startCustomerBackend());

  await pressByRole('button', /Pay link/);

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('120.00');
});
