import { getSampleMediaPath } from '../../dev/seed/sampleMedia';
import { SAMPLE_MEMBERS } from '../../dev/seed/team';
import {
  getBubble,
  getButton,
  getField,
  openConversation,
  openSetting,
  signIn,
} from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { chooseFile, disableAi, FAKE_MICROPHONE_OPTIONS, swipeRow } from '../support/messaging';

test.use(FAKE_MICROPHONE_OPTIONS);

test('search, swipe actions, templates and quick replies', async ({ page }) => {
  await signIn(page, SAMPLE_MEMBERS[0].email);
  await swipeRow(page, 'Amira Haddad', -170);
  await captureScreen(page, 'inbox-swipe');
  await page.getByRole('searchbox').fill('invoice');
  await getButton(page, /David Stern.*invoice/).waitFor();
  await captureScreen(page, 'inbox-search');
  await page.getByRole('searchbox').fill('zebra');
  await captureScreen(page, 'inbox-search-empty');
  await page.getByRole('searchbox').fill('gloss');
  await getButton(page, /Greta Lind.*gloss/).click();
  await captureScreen(page, 'conversation-search-result');
  await getButton(page, 'Send a template').click();
  await getField(page, 'Topic').fill('balayage');
  await captureScreen(page, 'conversation-template');
  await page.reload();
  await openSetting(page, 'Quick replies');
  await captureScreen(page, 'quick-replies');
  await getButton(page, /thanks/).click();
  await captureScreen(page, 'quick-reply-editor');
});

test('composer', async ({ page }) => {
  await signIn(page, SAMPLE_MEMBERS[0].email);
  await openConversation(page, 'Nora Weiss');
  await getField(page, 'Message').fill('/');
  await captureScreen(page, 'composer-quick-replies');
  await getField(page, 'Message').fill('');
  await getButton(page, 'Record a voice note').click();
  await captureScreen(page, 'composer-recording');
  await getButton(page, 'Discard recording').click();
  await getButton(page, 'Add to conversation').click();
  await captureScreen(page, 'composer-add');
  await getButton(page, 'Internal note').click();
  await getField(page, 'Internal note').fill('Thanks @');
  await captureScreen(page, 'composer-note');
});

test('message types', async ({ page, owner, customer }) => {
  await disableAi(owner);
  const questionId = await customer.sendText('Is this still on?', { adTitle: 'Spring offer' });
  await customer.reviseMessage(questionId, { type: 'reaction', emoji: '❤️' });
  await customer.sendText('', {
    location: {
      latitude: 48.2,
      longitude: 16.35,
      name: 'Hotel Altstadt',
      address: 'Kirchengasse 41, Vienna',
    },
  });
  await customer.sendText('', { contact: { name: 'Leila Marin', phone: '+43 660 555 0177' } });
  await customer.sendMedia('document');
  await customer.sendText('', { isUnsupported: true });
  await customer.reviseMessage(await customer.sendText('Wrong chat'), { type: 'unsend' });
  await signIn(page, owner.email);
  await openConversation(page, customer.name);
  await captureScreen(page, 'conversation-types');
  await customer.sendMedia('photo', 'The third one, please');
  await customer.sendMedia('voiceNote');
  await customer.sendText('And this?', { replyToId: questionId });
  await customer.receiveFromPlatformApp('Yes, until Sunday.');
  await captureScreen(page, 'conversation-media');
  await getButton(page, 'Photo').click();
  await captureScreen(page, 'media-viewer');
  await getButton(page, 'Close').click();
  await getBubble(page, 'And this?').getByText('And this?').click({ delay: 900 });
  await captureScreen(page, 'conversation-menu');
  await getButton(page, 'Reply').click();
  await chooseFile(page, getSampleMediaPath('photo'));
  await captureScreen(page, 'composer-attachment');
});
