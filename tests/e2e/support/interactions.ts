import { randomUUID } from 'node:crypto';
import { expect, TEST_PASSWORD } from './fixtures';

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Goes from Sign-in through the sign-up form to the empty Groups screen. */
export async function createAccount(page, displayName) {
  await getButton(page, 'Create an account').click();
  await getField(page, 'Name').fill(displayName);
  await getField(page, 'Email').fill(`${randomUUID()}@example.com`);
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Create account').click();
  await expect(page.getByText('No groups yet')).toBeVisible();
}

export function readDeviceStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}
