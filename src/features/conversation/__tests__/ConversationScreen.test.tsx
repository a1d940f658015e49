import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildConversation, buildMessage } from '../../../../dev/testing/builders';
import { startFakeBackend } from '../../../../dev/testing/fakeBackend';
import { pressByRole, renderApp } from '../../../../dev/testing/renderApp';

async function openConversation(conversation = buildConversation()) {
  const backend = await startFakeBackend({
    conversations: [conversation],
    messages: [buildMessage()],
  });
  await renderApp(backend);
  await pressByRole('button', /Sofia Marin/);
  await fireEvent(await screen.findByTestId('GC_WRAPPER'), 'layout', {
    nativeEvent: { layout: { height: 600 } },
  });
  return backend;
}

async function sendReply(text) {
  await fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressByRole('button', 'Send');
}

it('shows why the server refused a message', async () => {
  const backend = await openConversation();
  backend.socketServer.refuseNextCommand('window_closed');

  await sendReply('Still interested?');

  expect(
    await screen.findByText('The reply window closed before this could be sent.'),
  ).toBeOnTheScreen();
});

it('retries a refused message with the same client id', async () => {
  const { socketServer } = await openConversation();
  socketServer.refuseNextCommand('channel_disconnected');
  await sendReply('Still interested?');

  await pressByRole('button', 'Retry');

  await waitFor(() => expect(socketServer.receivedCommands).toHaveLength(2));
  expect(socketServer.receivedCommands[1]).toEqual(socketServer.receivedCommands[0]);
});

it('shows when a paused AI resumes, in the workspace time zone', async () => {
  await openConversation(
    buildConversation({ aiState: { status: 'paused', resumesAt: '2037-01-05T13:32:00Z' } }),
  );

  expect(screen.getByText('AI resumes at 14:32')).toBeOnTheScreen();
});
