import {
  createFirstLedger,
  getButton,
  getDraft,
  getRadio,
  operateDevPanel,
  sendMessage,
} from './support/actions';
import {expect, test} from './support/fixtures';

const getAiBoostSwitch = page => page.getByRole('switch', {name: 'AI Boost'});

async function payForPro(page, choice) {
  await getButton(page, 'Buy Pro for ¥68.00').click();
  await getButton(page, choice).click();
}

test('acceptance 12: cancelling the disclosure sends nothing and keeps the draft', async ({
  page,
}) => {
  await createFirstLedger(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').click();
  await getAiBoostSwitch(page).click();
  await payForPro(page, 'Pay');
  await getButton(page, 'Done').click();

  const apiRequests = [];
  page.on(
    'request',
    request =>
      request.url().startsWith(process.env.API_URL) &&
      apiRequests.push(request),
  );
  await expect(getAiBoostSwitch(page)).not.toBeChecked();
  await getAiBoostSwitch(page).click();
  await page.reload();
  await sendMessage(page, 'coffee 18');
  await getButton(page, 'AI Boost').click();
  await expect(page.getByRole('group', {name: 'Your message'})).toContainText(
    'coffee 18',
  );
  await getButton(page, 'Cancel').click();
  await expect(getDraft(page)).toContainText(/18\.00.*Which currency\?/);
  await getRadio(page, 'Business').check();
  expect(apiRequests).toEqual([]);

  await getButton(page, 'AI Boost').click();
  await getButton(page.getByRole('dialog'), 'Send').click();
  await getButton(page, 'Lin').click();
  await expect(getDraft(page)).toContainText('Currency: empty → SAR');
  await expect(getDraft(page)).toContainText('18.00 SAR');
  await expect(getRadio(page, 'Business')).toBeChecked();
  expect(apiRequests.map(request => new URL(request.url()).pathname)).toEqual([
    '/auth/nonce',
    '/dev/identity-tokens',
    '/auth/session',
    '/purchases',
    '/ai/extract',
  ]);
});

test('a purchase can be cancelled, fail, await approval, work offline and be refunded', async ({
  page,
}) => {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Tallygoose Pro Upgrade').click();
  await getButton(page, 'Restore purchase').click();
  await expect(
    page.getByText('No Pro purchase was found for this store account.'),
  ).toBeVisible();
  for (const [choice, expectedText] of [
    ['Cancel', 'The purchase was cancelled.'],
    ['Decline the card', 'The purchase did not go through.'],
    ['Ask for approval', 'The payment is waiting for approval.'],
  ]) {
    await payForPro(page, choice);
    await expect(page.getByText(expectedText)).toBeVisible();
  }
  await operateDevPanel(page, async panel => {
    await getButton(panel, 'Approve the purchase').click();
    await panel.getByLabel('Offline').check();
  });
  await getButton(page, 'Done').click();
  await getAiBoostSwitch(page).click();

  await page.reload();
  await getButton(page, 'Settings').click();
  await expect(getAiBoostSwitch(page)).toBeChecked();
  await operateDevPanel(page, async panel => {
    await panel.getByLabel('Offline').uncheck();
    await getButton(panel, 'Refund the purchase').click();
  });
  await expect(getButton(page, 'Tallygoose Pro Upgrade')).toBeVisible();
  await expect(getAiBoostSwitch(page)).not.toBeChecked();
});
