import { getButton, getVisibleText, openSetting, openTab, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';

test('the chosen language applies to texts and dates after a restart', async ({ page, owner }) => {
  await signIn(page, owner.email);
  await openSetting(page, 'Language');
  await getVisibleText(page, 'Español').click();
  await page.getByRole('tab', { name: 'Ajustes' }).waitFor();

  await page.reload();
  await openTab(page, 'Agenda');

  await expect(getVisibleText(page, 'Semana')).toBeVisible();
  await expect(page.getByLabel(/^miércoles/)).toBeVisible();
});

test.describe('on a Turkish phone', () => {
  test.use({ locale: 'tr-TR' });

  test('the app starts in Turkish', async ({ page }) => {
    await page.goto('/');

    await expect(getButton(page, 'Giriş yap')).toBeVisible();
  });
});
