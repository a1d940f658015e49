import { getField, getVisibleText, openTab } from '../support/app';
import type { Step } from './types';

export const EMPTY = { user: 'emptyOwner' } as const;
export const NO_PERMISSION = { user: 'agent' } as const;
export const WITHOUT_PARAMS = { getParams: () => ({}) };

/** `deskbell` holds the stand-ins. The app checks the permission when it becomes visible. */
export const denyNotifications: Step = page =>
  page.evaluate(
    "deskbell.notifications.isPermissionGranted = false; document.dispatchEvent(new Event('visibilitychange'))",
  );

export function fillField(label: string, text: string): Step {
  return page => getField(page, label).fill(text);
}

export function searchFor(text: string): Step {
  return page => page.getByRole('searchbox').last().fill(text);
}

export function selectTab(name: string): Step {
  return page => openTab(page, name);
}

export function selectRadio(name: string | RegExp): Step {
  return page => page.getByRole('radio', { name }).last().click();
}

export function waitForText(text: string | RegExp): Step {
  return page => getVisibleText(page, text).first().waitFor();
}

/** Scrolls until `text` is at the top, or the end is reached. */
export function scrollToText(text: string | RegExp): Step {
  return page =>
    getVisibleText(page, text)
      .last()
      .evaluate(element => {
        element.style.scrollMarginTop = '32px';
        element.scrollIntoView();
      });
}
