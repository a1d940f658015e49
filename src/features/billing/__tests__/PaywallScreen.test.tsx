import { screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '../../../../dev/testing/createTestServices';
import { startFakeBackend } from '../../../../dev/testing/fakeBackend';
import { pressByRole, renderApp } from '../../../../dev/testing/renderApp';

const RECEIPT = { store: 'app_store', receipt: 'signed-transaction' };
const PURCHASE_ROUTE = 'POST /subscription/purchases';

async function openPaywall(billingMethods) {
  const backend = await startFakeBackend();
  Object.assign(backend.tables.account.workspace, { planStatus: 'expired', planSeats: 0 });
  const services = createTestServices(backend.url);
  await renderApp(backend, { ...services, billing: { ...services.billing, ...billingMethods } });
  const listReceipts = () =>
    backend.requests.filter(({ route }) => route === PURCHASE_ROUTE).map(({ body }) => body);
  return { backend, listReceipts };
}

it('shows a toast and submits nothing when the store refuses the payment', async () => {
  const { listReceipts } = await openPaywall({
    purchase: () => Promise.reject(new Error('declined')),
  });

  await pressByRole('button', 'Subscribe for €48 a month');

  expect(await screen.findByText(/The store couldn’t complete this/)).toBeOnTheScreen();
  expect(listReceipts()).toEqual([]);
});

it('explains a restored purchase that belongs to another workspace', async () => {
  const { backend } = await openPaywall({ restore: async () => RECEIPT });
  backend.stubRoute(PURCHASE_ROUTE, { code: 'purchase_in_use' }, 409);

  await pressByRole('button', 'Restore purchase');

  expect(await screen.findByText(/belongs to another workspace/)).toBeOnTheScreen();
});

it('submits a paid but unverified purchase at startup', async () => {
  const { listReceipts } = await openPaywall({ status: async () => RECEIPT });

  await waitFor(() => expect(listReceipts()).toEqual([RECEIPT]));
});

it('loads the plans when the user retries', async () => {
  await openPaywall({
    getPlans: jest
      .fn()
      .mockResolvedValueOnce([])
      .mockResolvedValue([{ seats: 3, price: 49.99, currency: 'GBP' }]),
  });

  await pressByRole('button', 'Retry');

  expect(await screen.findByText('Subscribe for £49.99 a month')).toBeOnTheScreen();
});
