import type { Page } from '@playwright/test';

import { SAMPLE_PASSWORD } from '../../dev/seed/accounts';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Screens below the current one stay mounted, so text queries must skip them. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function getBubble(page: Page, text: string | RegExp) {
  return page.getByTestId('message-bubble').filter({ hasText: text });
}

export async function submitSignInForm(page: Page, email: string) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(SAMPLE_PASSWORD);
  await getButton(page, 'Sign in').click();
}

export async function signIn(page: Page, email: string) {
  await page.goto('/');
  await submitSignInForm(page, email);
  await page.getByRole('tab', { name: 'Inbox' }).waitFor();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function openSetting(page: Page, name: string) {
  await openTab(page, 'Settings');
  await getButton(page, new RegExp(`^${name}`)).click();
}

export async function openConversation(page: Page, customerName: string) {
  await page.getByRole('button', { name: customerName }).click();
}

export async function sendReply(page: Page, text: string) {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}
