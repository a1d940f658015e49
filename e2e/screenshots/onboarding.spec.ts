import { getButton, getField } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { createEmail, test } from '../support/fixtures';

test('onboarding', async ({ page }) => {
  await page.goto('/');
  await captureScreen(page, 'onboarding-sign-in');
  await getButton(page, 'Create workspace').click();
  await getField(page, 'Your name').fill('Lena Hofer');
  await getField(page, 'Email').fill('lena');
  await getField(page, 'Password').fill('a long password');
  await getButton(page, 'Create account').click();
  await captureScreen(page, 'onboarding-account');
  await getField(page, 'Email').fill(createEmail());
  await getButton(page, 'Create account').click();
  await getField(page, 'Business name').fill('Studio Lumen');
  await captureScreen(page, 'onboarding-workspace');
  await getButton(page, /^Time zone/).click();
  await page.getByRole('searchbox').fill('vi');
  await captureScreen(page, 'onboarding-time-zone');
  await getButton(page, /^Vienna/).click();
  await getButton(page, 'Create workspace').click();
  await getButton(page, /^Subscribe for/).waitFor();
  await captureScreen(page, 'onboarding-paywall');
});
