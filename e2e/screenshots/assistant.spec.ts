import { SAMPLE_MEMBERS } from '../../dev/seed/team';
import { getButton, getVisibleText, openSetting, signIn } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('assistant settings', async ({ page }) => {
  await signIn(page, SAMPLE_MEMBERS[0].email);
  await openSetting(page, 'AI assistant');
  await captureScreen(page, 'assistant-settings');

  await getButton(page, 'Send to the assistant').click();
  await getButton(page, 'Take the package').click();
  await captureScreen(page, 'assistant-preview');
  await getButton(page, 'Start again').click();
  await captureScreen(page, 'assistant-preview-empty');
  await getButton(page, 'Back').click();

  await getButton(page, /^FAQ/).click();
  await captureScreen(page, 'assistant-faq');
  await getButton(page, /^Do you have parking/).click();
  await captureScreen(page, 'assistant-faq-editor');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await getButton(page, /^Unanswered questions/).click();
  await captureScreen(page, 'assistant-unanswered');
  await getButton(page, 'Back').click();
  await getVisibleText(page, /^When you reply/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'assistant-handoff-rules');
});
