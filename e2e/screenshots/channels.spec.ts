import { SAMPLE_MEMBERS } from '../../dev/seed/team';
import { getButton, openSetting, signIn } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('channels', async ({ page }) => {
  await signIn(page, SAMPLE_MEMBERS[0].email);
  await openSetting(page, 'Channels');
  await captureScreen(page, 'channels');
  await getButton(page, 'Connect another number').click();
  await captureScreen(page, 'channels-connect');
});
