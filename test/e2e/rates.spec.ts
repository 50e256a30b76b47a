import {
  advanceDay,
  createFirstLedger,
  getButton,
  getDraft,
  getTextBox,
  getVisibleText,
  recordExpense,
  sendMessage,
  setOffline,
} from './support/actions';
import {expect, test} from './support/fixtures';

test("acceptance 5: the next day's rate leaves a saved expense unchanged", async ({
  page,
}) => {
  await createFirstLedger(page);
  await recordExpense(page, 'Careem 100 SAR, personal');
  await page.route('**/rates', async route => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: {...(await response.json()), rates: {SAR: '2'}},
    });
  });
  await advanceDay(page);
  await sendMessage(page, 'lunch 100 SAR');
  await expect(getDraft(page)).toContainText('¥200.00');

  await page.getByRole('button', {name: 'Careem'}).click();
  await expect(getVisibleText(page, '1 SAR = 1.92 CNY')).toBeVisible();
  await expect(getVisibleText(page, '¥192.00').last()).toBeVisible();
});

test("acceptance 6: offline, yesterday's rates are used and named in a banner", async ({
  page,
}) => {
  await createFirstLedger(page);
  await recordExpense(page, 'lunch 10 SAR, personal');
  const banner = page.getByText(/^Rates from \d+ \w+/);
  await expect(banner).toBeHidden();
  await setOffline(page, true);
  await advanceDay(page);

  await recordExpense(page, 'Careem 30 SAR, personal');
  await expect(page.getByRole('button', {name: 'Careem'})).toContainText(
    '¥57.60',
  );
  await expect(banner).toBeVisible();
  await setOffline(page, false);
  await expect(banner).toBeHidden();
});

test('without any rates, the rate is typed once and prefilled afterwards', async ({
  openDevice,
}) => {
  const page = await openDevice({devState: {isOffline: true}});
  await createFirstLedger(page);
  await sendMessage(page, 'Careem 10.25 SAR, personal');
  await expect(getButton(page, 'Confirm')).toBeDisabled();
  await getTextBox(page, 'Exchange rate').fill('1,90');
  await getButton(page, 'Confirm').click();
  await expect(page.getByRole('button', {name: 'Careem'})).toContainText(
    '¥19.48',
  );

  await sendMessage(page, 'refund 10.25 SAR');
  await expect(getTextBox(page, 'Exchange rate')).toHaveValue('1.9');
  await expect(getDraft(page)).toContainText('−¥19.48');
});
