import { screen } from '@testing-library/react-native';

import { startFakeBackend } from '../../../../dev/testing/fakeBackend';
import { pressByRole, renderApp } from '../../../../dev/testing/renderApp';

async function openSettings(role: 'owner' | 'agent') {
  const backend = await startFakeBackend();
  const { user, workspace, permissions } = backend.tables.account;
  user.role = role;
  backend.stubRoute('GET /workspace', { ...workspace, isCurrencyLocked: true });
  backend.stubRoute('GET /departments', {
    items: [{ id: 'department-1', name: 'General', isDefault: true, permissions }],
  });
  backend.stubRoute('GET /invites', {
    items: [{ id: 'invite-1', email: 'nora@example.com', role: 'agent', isExpired: true }],
  });
  backend.stubRoute('GET /subscription', {
    store: 'app_store',
    willRenew: true,
    renewalSeats: 1,
    retainedUserIds: [],
    retainedChannelIds: [],
  });
  await renderApp(backend);
  await pressByRole('tab', 'Settings');
}

it.each([
  [/Your currency stays EUR/, [/Studio Lumen/]],
  ['Store billing continues', ['Delete account', 'Delete workspace']],
  ['Your next plan has 1 seat: yours', [/Subscription/, 'Choose']],
  ['Resend invite', [/Team/, /nora@/]],
  ['Send invite', [/Team/, 'Invite']],
  [/The owner has every permission/, [/Team/, /\(you\)/]],
  [/New conversations start here/, [/Departments/, /General/]],
  ['Your other phones will be signed out.', [/Your profile/, 'Change password']],
])('shows the owner "%s"', async (expectedText, buttonNames) => {
  await openSettings('owner');

  for (const name of buttonNames) {
    await pressByRole('button', new RegExp(name));
  }

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('hides the subscription and the departments from an agent', async () => {
  await openSettings('agent');

  await screen.findByText('Team');
  expect(screen.queryByText(/Subscription|Departments/)).toBeNull();
});
