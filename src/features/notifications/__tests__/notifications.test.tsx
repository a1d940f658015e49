import { act, screen, waitFor } from '@testing-library/react-native';

import { signOut } from '@core/session/sessionThunks';

import { buildConversation } from '../../../../dev/testing/builders';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { startFakeBackend } from '../../../../dev/testing/fakeBackend';
import { pressByRole, renderApp } from '../../../../dev/testing/renderApp';

const NOTIFICATION = {
  id: 'notification-1',
  collapseKey: 'conversation-1',
  target: { type: 'conversation', id: 'conversation-1' },
};

async function createFixture() {
  const backend = await startFakeBackend({ conversations: [buildConversation()] });
  backend.stubRoute('GET /me/notifications', { pushEnabled: true, mutedCategories: [] });
  const services = createTestServices(backend.url);
  return { ...services, backend, startApp: () => renderApp(backend, services) };
}

it('sends the device token to the server', async () => {
  const { backend, push, startApp } = await createFixture();

  await startApp();

  await waitFor(() =>
    expect(backend.requests).toContainEqual({
      route: 'POST /me/device',
      body: { token: push.deviceToken },
    }),
  );
});

it('opens the conversation of the notification that started the app', async () => {
  const { notifications, startApp } = await createFixture();
  notifications.pressNotification(NOTIFICATION);

  await startApp();

  expect(await screen.findByRole('switch', { name: /AI/ })).toBeOnTheScreen();
});

it.each([
  ['appointment', 'GET /appointments/record-1'],
  ['customer', 'GET /customers/record-1'],
])('opens the %s of a tapped notification', async (type, expectedRoute) => {
  const { backend, notifications, startApp } = await createFixture();
  await startApp();

  await act(() => notifications.pressNotification({ target: { type, id: 'record-1' } }));

  await waitFor(() => expect(backend.requests.map(({ route }) => route)).toContain(expectedRoute));
});

it('displays no notification for the open thread', async () => {
  const { notifications, push, startApp } = await createFixture();
  await startApp();
  await pressByRole('button', /Sofia Marin/);

  push.emitNotification(NOTIFICATION);
  push.emitNotification({ collapseKey: 'conversation-2' });

  expect([...notifications.displayed.keys()]).toEqual(['conversation-2']);
});

it('displays a notification that arrives twice once', async () => {
  const { notifications, push, startApp } = await createFixture();
  const displayNotification = jest.spyOn(notifications, 'displayNotification');
  await startApp();

  push.emitNotification(NOTIFICATION);
  push.emitNotification(NOTIFICATION);

  expect(displayNotification).toHaveBeenCalledTimes(1);
});

it('sets the badge to the number of unread conversations', async () => {
  const { backend, notifications, startApp } = await createFixture();
  backend.stubRoute('GET /conversations/counts', { all: 9, unread: 4, unassigned: 0, mine: 0 });

  await startApp();

  await waitFor(() => expect(notifications.badgeCount).toBe(4));
});

it('links to the system settings when the permission is denied', async () => {
  const { notifications, startApp } = await createFixture();
  notifications.isPermissionGranted = false;
  const openSettings = jest.spyOn(notifications, 'openSettings');
  await startApp();
  await pressByRole('tab', 'Settings');
  await pressByRole('button', /Notifications/);

  await pressByRole('button', 'Open settings');

  expect(openSettings).toHaveBeenCalled();
});

it('removes displayed notifications on sign-out', async () => {
  const { notifications, push, startApp } = await createFixture();
  const { store } = await startApp();
  push.emitNotification();

  await act(() => store.dispatch(signOut()));

  expect(notifications.displayed.size).toBe(0);
});
