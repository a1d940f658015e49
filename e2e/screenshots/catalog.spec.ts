import { SAMPLE_MEMBERS } from '../../dev/seed/team';
import { getButton, openSetting, signIn } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('sample catalog', async ({ page }) => {
  await signIn(page, SAMPLE_MEMBERS[0].email);
  await openSetting(page, 'Catalog');
  await captureScreen(page, 'catalog');
  await getButton(page, /^Balayage/).click();
  await captureScreen(page, 'catalog-editor');
  await getButton(page, 'Back').click();
  await getButton(page, /^Bridal package/).click();
  await getButton(page, 'Add a language').scrollIntoViewIfNeeded();
  await captureScreen(page, 'catalog-package');
});

test('empty catalog', async ({ page, owner }) => {
  await signIn(page, owner.email);
  await openSetting(page, 'Catalog');
  await captureScreen(page, 'catalog-empty');
});
