import { SAMPLE_MEMBERS } from '../../dev/seed/team';
import { getButton, openTab, signIn } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('settings', async ({ page }) => {
  await signIn(page, SAMPLE_MEMBERS[0].email);
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings');
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'settings-sign-out');
});
