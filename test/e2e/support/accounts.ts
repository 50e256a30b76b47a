import {randomUUID} from 'node:crypto';
import {expect} from '@playwright/test';
import {getButton} from './actions';

/** The `devState` of a device whose cloud account no other test uses. */
export const createLoginState = name => ({
  testLogin: {subject: randomUUID(), name},
});

/** Starts and ends in the Ledger list. */
export async function turnOnSync(page) {
  await getButton(page, 'Settings').first().click();
  await page.getByRole('button', {name: 'Turn on sync'}).click();
  await getButton(page, 'Sign in with Google').click();
  await expect(getButton(page, 'Sync now')).toBeVisible();
  await getButton(page, 'Back').click();
}

/** The accessible name of a role continues with its description. */
export const chooseRole = (page, name) =>
  page.getByRole('radio', {name}).click();

/** Starts in a tab of a device that is signed out, and ends there. Returns the text that was shared. */
export async function shareInvite(page, roleName) {
  await getButton(page, 'Sharing').click();
  await chooseRole(page, roleName);
  await getButton(page, 'Share invite link').click();
  await getButton(page, 'Sign in with Google').click();
  const shareSheet = page.getByRole('dialog', {name: 'Join my ledger'});
  const text = await shareSheet.getAttribute('aria-label');
  await getButton(shareSheet, 'Cancel').click();
  await expect(getButton(page, 'Cancel invite')).toBeVisible();
  await getButton(page, 'Back').click();
  return text;
}

export const getInvitePath = text => text.slice(text.indexOf('/invite/'));

/** Starts in the preview of an invite, signed out, and ends in the ledger's Chat. */
export async function acceptInvite(page) {
  await getButton(page, 'Join').click();
  await getButton(page, 'Sign in with Google').click();
  await expect(getButton(page, 'Sharing')).toBeVisible();
}
