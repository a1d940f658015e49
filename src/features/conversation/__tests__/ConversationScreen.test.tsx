import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useAudioPlayerStatus } from 'expo-audio';
import type { AudioStatus } from 'expo-audio';

import { buildConversation, buildMessage } from '../../../../dev/testing/builders';
import { startFakeBackend } from '../../../../dev/testing/fakeBackend';
import { pressByRole, renderApp } from '../../../../dev/testing/renderApp';

const TEMPLATE = {
  id: 'template-1',
  name: 'intro',
  language: 'en',
  status: 'approved',
  layout: { header: 'From {{agent}}', body: 'Can we help?', footer: '', buttons: [] },
};
const CLOSED_WINDOW = { isOpen: false, closesAt: '2020-01-01T00:00:00Z' };

async function openConversation(conversation = buildConversation(), message = buildMessage()) {
  const backend = await startFakeBackend({
    conversations: [conversation],
    messages: [message],
  });
  backend.stubRoute('GET /channels/channel-1/templates', { items: [TEMPLATE] });
  const { services } = await renderApp(backend);
  await pressByRole('button', /Sofia Marin/);
  await fireEvent(await screen.findByTestId('GC_WRAPPER'), 'layout', {
    nativeEvent: { layout: { height: 600 } },
  });
  return { ...backend, services };
}

async function sendReply(text) {
  await fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressByRole('button', 'Send');
}

it('shows why the server refused a message', async () => {
  const backend = await openConversation();
  backend.socketServer.rejectNextCommand('window_closed');

  await sendReply('Still interested?');

  expect(
    await screen.findByText('The reply window closed before this could be sent.'),
  ).toBeOnTheScreen();
});

it('retries a refused message with the same client id', async () => {
  const { socketServer } = await openConversation();
  socketServer.rejectNextCommand('channel_disconnected');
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

it('offers templates for a text that arrived after the window closed', async () => {
  const { socketServer } = await openConversation();
  socketServer.rejectNextCommand('window_closed');
  await sendReply('Still interested?');

  await pressByRole('button', 'Use a template instead');

  expect(await screen.findByText('Can we help?')).toBeOnTheScreen();
});

it('asks for a template parameter that only the header has', async () => {
  const { socketServer } = await openConversation(
    buildConversation({ replyWindow: CLOSED_WINDOW }),
  );
  await pressByRole('button', 'Send a template');

  await fireEvent.changeText(await screen.findByLabelText('Agent'), 'Lena');
  await pressByRole('button', 'Send template');

  await waitFor(() =>
    expect(socketServer.receivedCommands[0]?.template?.values?.header).toEqual({ agent: 'Lena' }),
  );
});

it('keeps the composer while Instagram still accepts a person’s reply', async () => {
  await openConversation(
    buildConversation({
      platform: 'instagram',
      replyWindow: { ...CLOSED_WINDOW, closesForMembersAt: '2999-01-01T00:00:00Z' },
    }),
  );

  expect(screen.getByLabelText('Message')).toBeOnTheScreen();
});

it('shows the choices that the AI offered', async () => {
  await openConversation(
    undefined,
    buildMessage({
      author: 'ai',
      direction: 'out',
      buttons: [{ title: 'Thu 14:00', payload: 'a' }],
    }),
  );

  expect(await screen.findByText('Thu 14:00')).toBeOnTheScreen();
});

it('links a story reply to its story', async () => {
  await openConversation(
    undefined,
    buildMessage({ context: { kind: 'story_reply', url: 'https://story.example/1' } }),
  );

  expect(await screen.findByRole('link', { name: /Replied to your story/ })).toBeOnTheScreen();
});

it('copies the text of a message', async () => {
  const { services } = await openConversation();
  jest.mocked(services.copyText).mockResolvedValue(true);

  await fireEvent(await screen.findByTestId('message-bubble'), 'longPress');
  await pressByRole('button', /Copy text/);

  expect(services.copyText).toHaveBeenCalledWith('Hello');
});

it('shows that a voice note failed to play', async () => {
  jest.mocked(useAudioPlayerStatus).mockReturnValue({ error: 'Unreadable' } as AudioStatus);
  const file = { id: 'file-1', mimeType: 'audio/ogg', sizeBytes: 1, waveform: [] };

  await openConversation(
    undefined,
    buildMessage({ attachments: [{ type: 'audio', url: '/attachments/file-1', file }] }),
  );

  expect(await screen.findByText('This didn’t play. Tap play to try again.')).toBeOnTheScreen();
});
