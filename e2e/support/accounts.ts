import type { Page } from '@playwright/test';

import type { ReceivedMail } from '../../dev/mock-server/mail';
import { createOwner } from '../../dev/seed/accounts';
import type { SeededMember } from '../../dev/seed/accounts';
import { addMember } from '../../dev/seed/team';
import { waitUntil } from '../../dev/stack/processes';
import { getButton, getField, submitSignInForm } from './app';
import { config, createEmail } from './fixtures';
import { mockServer } from './MockCustomer';

/** Returns the verification or invite code in the latest mail to `address`. */
export function waitForMailedCode(address: string): Promise<string> {
  return waitUntil(`a code for ${address}`, async () => {
    const [mail] = await mockServer.get<ReceivedMail[]>(`/mail/${address}`);
    return mail?.text.match(/^[0-9A-Z-]{6,}$/m)?.[0];
  });
}

export function addAgent(owner: SeededMember, name = 'Aylin Demir') {
  return addMember(config, owner, { name, email: createEmail(), role: 'agent' });
}

export async function submitRegistrationForm(page: Page, name: string, email: string) {
  await getField(page, 'Your name').fill(name);
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill('a long password');
  await getButton(page, 'Create account').click();
}

export async function openPaywall(page: Page): Promise<SeededMember> {
  const owner = await createOwner(config, createEmail());
  await page.goto('/');
  await submitSignInForm(page, owner.email);
  await getButton(page, /^Subscribe for/).waitFor();
  return owner;
}

export async function purchasePlan(page: Page, seats: number) {
  await page.getByRole('radio', { name: new RegExp(`^${seats} seat`) }).click();
  await getButton(page, /^Subscribe for/).click();
  await page.getByRole('tab', { name: 'Inbox' }).waitFor();
}

/** `deskbell` holds the stand-ins of `dev/createDevelopmentServices.ts`. */
export async function setStoreStatus(page: Page, status: 'active' | 'grace' | 'expired') {
  await page.evaluate(`deskbell.billing.setStatus('${status}')`);
}
