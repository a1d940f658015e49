import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { startFakeBackend } from '../../../dev/testing/fakeBackend';
import { pressByRole, renderApp } from '../../../dev/testing/renderApp';

it.each([
  ['sheet', /Language/],
  ['dialog', /Sign out/],
])('hides the screen behind a %s', async (_kind, buttonName) => {
  await renderApp(await startFakeBackend());
  await pressByRole('tab', 'Settings');

  await pressByRole('button', buttonName);

  expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull();
});

it('announces a toast', async () => {
  const backend = await startFakeBackend();
  backend.stubRoute('PATCH /me', { code: 'forbidden' }, 403);
  await renderApp(backend);
  await pressByRole('tab', 'Settings');
  await pressByRole('button', /Your profile/);

  await pressByRole('button', 'Save');

  await screen.findByText('No permission');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('No permission');
});

it('reads the unread count with the Inbox tab', async () => {
  const backend = await startFakeBackend();
  backend.stubRoute('GET /conversations/counts', { all: 5, unread: 3, unassigned: 0, mine: 0 });

  await renderApp(backend);

  expect(
    await screen.findByRole('tab', { name: 'Inbox', value: { text: 'Unread: 3' } }),
  ).toBeOnTheScreen();
});
