import { act, fireEvent, screen } from '@testing-library/react-native';

import { endSession } from '@core/session/sessionThunks';

import { startFakeBackend } from '../../../../dev/testing/fakeBackend';
import { pressByRole, renderApp } from '../../../../dev/testing/renderApp';

async function openSignIn() {
  const backend = await startFakeBackend();
  backend.tables.account.workspace = null;
  const { store, services } = await renderApp(backend);
  await act(() => store.dispatch(endSession({ isExpired: false })));
  return { backend, requestIdToken: services.googleSignIn.requestIdToken };
}

it('opens Create workspace after a first Google sign-in', async () => {
  const { requestIdToken } = await openSignIn();
  requestIdToken.mockResolvedValue('id-token');

  await pressByRole('button', 'Continue with Google');

  expect(await screen.findByLabelText('Business name')).toBeOnTheScreen();
});

it('sends nothing when the user cancels Google sign-in', async () => {
  const { backend, requestIdToken } = await openSignIn();
  requestIdToken.mockResolvedValue(null);

  await pressByRole('button', 'Continue with Google');

  expect(backend.requests).toEqual([]);
});

it('reports a wrong invite code that was typed before signing in', async () => {
  const { backend, requestIdToken } = await openSignIn();
  requestIdToken.mockResolvedValue('id-token');
  backend.stubRoute(
    'POST /invites/accept',
    { code: 'invalid_input', fields: { code: 'invite_code' } },
    422,
  );
  await pressByRole('button', 'Join with a code');
  await fireEvent.changeText(screen.getByLabelText('Invite code'), 'AAAAA-AAAAA');
  await pressByRole('button', 'Continue');

  await pressByRole('button', 'Continue with Google');

  expect(await screen.findByText(/This code is wrong, used or expired/)).toBeOnTheScreen();
});
