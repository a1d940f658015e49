import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { nativeLinks } from '@core/services/nativeLinks';

import { buildConversation } from '../../../dev/testing/builders';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { startFakeBackend } from '../../../dev/testing/fakeBackend';
import { pressByRole, renderApp } from '../../../dev/testing/renderApp';

const ID = '0195b2c4-7e1a-7c3d-9f20-5a6b7c8d9e0f';

beforeEach(() => {
  jest.mocked(Linking.addEventListener).mockClear();
});

async function renderAppWithNativeLinks() {
  const backend = await startFakeBackend({ conversations: [buildConversation({ id: ID })] });
  await renderApp(backend, { ...createTestServices(backend.url), links: nativeLinks });
  return backend;
}

async function openLink(url: string) {
  const { calls } = jest.mocked(Linking.addEventListener).mock;
  await act(() => calls.forEach(([, listener]) => listener({ url })));
}

it.each([
  ['appointments', `GET /appointments/${ID}`],
  ['channel-authorizations', `GET /channel-authorizations/${ID}/accounts`],
  ['conversations', `GET /conversations/${ID}`],
  ['customers', `GET /customers/${ID}`],
])('loads the record of a link to %s', async (resource, expectedRoute) => {
  const backend = await renderAppWithNativeLinks();

  await openLink(`deskbell://${resource}/${ID}`);

  await waitFor(() => expect(backend.requests.map(({ route }) => route)).toContain(expectedRoute));
});

it('opens the link that started the app', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`deskbell://customers/${ID}`);

  await renderAppWithNativeLinks();

  expect(await screen.findByRole('heading', { name: 'Customer' })).toBeOnTheScreen();
});

it.each([
  `deskbell://invoices/${ID}`,
  'deskbell://customers/../me',
  `https://example.com/?deskbell://customers/${ID}`,
])('ignores %s', async url => {
  await renderAppWithNativeLinks();

  await openLink(url);

  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

it('closes a sheet that would cover the linked screen', async () => {
  await renderAppWithNativeLinks();
  await pressByRole('tab', 'Settings');
  await pressByRole('button', /Language/);
  await screen.findByText('Español');

  await openLink(`deskbell://customers/${ID}`);

  await waitFor(() => expect(screen.queryByText('Español')).toBeNull());
});
