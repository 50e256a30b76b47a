import {
  createFirstLedger,
  getButton,
  getRadio,
  openTab,
  recordExpense,
} from './support/actions';
import {expect, test} from './support/fixtures';

test('statistics follow the period and filters, and open the expenses of a category', async ({
  page,
}) => {
  await createFirstLedger(page);
  await recordExpense(page, 'hotel 300 CNY, business');
  await recordExpense(page, 'lunch 100 CNY, personal');
  await openTab(page, 'Statistics');
  const total = page.getByRole('group', {name: 'Total'});
  await expect(total).toContainText('¥400.00');
  await expect(page.getByText('the month before')).toHaveCount(0);

  await openTab(page, 'Chat');
  await recordExpense(page, 'refund taxi 40 CNY, personal');
  await openTab(page, 'Statistics');
  await expect(total).toContainText('¥360.00');
  await expect(page.getByText('Personal ¥60.00')).toBeVisible();
  const selectedBar = page.getByText(/^\d+ \w+ · ¥360\.00$/);
  await expect(selectedBar).toBeVisible();
  await page
    .getByRole('button', {name: /^(Previous|Next) bar$/, disabled: false})
    .first()
    .click();
  await expect(selectedBar).toHaveCount(0);
  await page.getByRole('img', {name: '¥360.00'}).click();
  await expect(selectedBar).toBeVisible();
  await expect(getButton(page, '1 expense to claim ¥300.00')).toBeVisible();
  await getRadio(page, 'Pie chart').click();
  await expect(
    page.getByRole('img', {name: 'Hotels 75% · Food 25%', exact: true}),
  ).toBeVisible();
  await expect(getButton(page, 'Transport −¥40.00')).toBeVisible();

  await getRadio(page, 'Year').click();
  await getButton(page, 'Next year').click();
  await expect(
    page.getByText('¥360.00 less than the year before'),
  ).toBeVisible();
  await getButton(page, 'Today').click();
  await getButton(page, 'Status').click();
  await getRadio(page, 'Pending').click();
  await expect(total).toContainText('¥300.00');

  await getButton(page, 'Hotels 100% ¥300.00').click();
  await expect(page.getByRole('heading', {name: 'Timeline'})).toBeVisible();
  await expect(
    page.getByRole('button', {name: /hotel.*¥300\.00/i}),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: 'lunch'})).toHaveCount(0);
});
