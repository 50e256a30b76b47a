/** What a user does in most tests, through the English accessible names. */
import {expect} from '@playwright/test';

export const getButton = (scope, name) =>
  scope.getByRole('button', {name, exact: true});

export const getRadio = (scope, name) =>
  scope.getByRole('radio', {name, exact: true});

export const getTextBox = (scope, name) => scope.getByRole('textbox', {name});

export const getCard = (page, text) =>
  page.getByRole('article').filter({hasText: text});

/** Excludes the text of screens and tabs that are mounted but covered. */
export const getVisibleText = (scope, text) =>
  scope.getByText(text).filter({visible: true});

export const getDraft = page =>
  page.getByRole('group', {name: 'Draft', exact: true});

export const openTab = (page, name) => page.getByRole('tab', {name}).click();

/** Opens the ledger of `createFirstLedger` from the Ledger list. */
export const openLedger = page => getButton(page, /^Family/).click();

export async function createFirstLedger(page, name = 'Family') {
  await getButton(page, 'Create your first ledger').click();
  await getTextBox(page, 'Ledger name').fill(name);
  await getButton(page, 'Create').click();
  await expect(getTextBox(page, 'Message')).toBeVisible();
}

export async function sendMessage(page, text) {
  await getTextBox(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}

/** `text` must state the amount, the currency, and Personal or Business. */
export async function recordExpense(page, text) {
  await sendMessage(page, text);
  await getButton(getDraft(page), 'Confirm').click();
  await expect(getDraft(page)).toHaveCount(0);
}

/** Opens the dev panel for the duration of `operation`. */
export async function operateDevPanel(page, operation) {
  const panel = page.locator('.dev-panel');
  await panel.locator('summary').click();
  await operation(panel);
  await panel.evaluate(details => details.removeAttribute('open'));
}

export const setOffline = (page, isOffline) =>
  operateDevPanel(page, panel =>
    panel.getByLabel('Offline').setChecked(isOffline),
  );

export async function advanceDay(page) {
  await page.getByText('Dev panel').click();
  await Promise.all([
    page.waitForEvent('load'),
    getButton(page, 'Advance the day').click(),
  ]);
}
