import { SAMPLE_MEMBERS } from '../../dev/seed/team';
import { getVisibleText, openConversation, openSetting, signIn } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const LANGUAGE_NAMES = { es: 'Español', pt: 'Português', tr: 'Türkçe' };

for (const [language, name] of Object.entries(LANGUAGE_NAMES)) {
  test(`tabs in ${name}`, async ({ page }) => {
    const captureLoadedScreen = async (screenName: string) => {
      await page.getByRole('progressbar').waitFor({ state: 'hidden' });
      await captureScreen(page, `language-${language}.${screenName}`, { hasLargeText: false });
    };

    await signIn(page, SAMPLE_MEMBERS[0].email);
    await openSetting(page, 'Language');
    await getVisibleText(page, name).click();
    const tabs = await page.getByRole('tablist').last().getByRole('tab').all();
    for (const [index, tab] of [...tabs.entries()].reverse()) {
      await tab.click();
      await captureLoadedScreen(`tab${index + 1}`);
    }
    await openConversation(page, 'Nora Weiss');
    await captureLoadedScreen('conversation');
  });
}
