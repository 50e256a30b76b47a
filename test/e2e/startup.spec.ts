import {
  createFirstLedger,
  getButton,
  getRadio,
  getTextBox,
  openTab,
  recordExpense,
} from './support/actions';
import {expect, test} from './support/fixtures';

test('a second tab waits for the first to close', async ({page}) => {
  await createFirstLedger(page);
  const secondTab = await page.context().newPage();
  await secondTab.goto('/');
  await expect(
    secondTab.getByText('already open in another window'),
  ).toBeVisible();
  await page.close();
  await getButton(secondTab, 'Try again').click();
  await expect(secondTab.getByRole('heading', {name: 'Family'})).toBeVisible();
});

test('the only tab starts even if its start exceeds the lock timeout', async ({
  page,
}) => {
  await createFirstLedger(page);
  // A blank page of the same origin waits until the lock is free.
  const nextTab = await page.context().newPage();
  await nextTab.route('/blank', route =>
    route.fulfill({contentType: 'text/html'}),
  );
  await nextTab.goto('/blank');
  await page.close();
  await nextTab.evaluate(() => navigator.locks.request('sqlite', () => {}));
  await nextTab.addInitScript(() => {
    AbortSignal.timeout = () => AbortSignal.abort();
  });
  await nextTab.goto('/');
  await expect(getTextBox(nextTab, 'Message')).toBeVisible();
});

test('only the charts wait for Skia, and they load offline', async ({page}) => {
  await createFirstLedger(page);
  const skiaRoute = new Promise(resolve =>
    page.route(/canvaskit.*\.wasm/, resolve),
  );
  await page.reload();
  await recordExpense(page, 'hotel 300 CNY, business');
  await openTab(page, 'Statistics');
  await getRadio(page, 'Pie chart').click();
  await expect(page.getByRole('group', {name: 'Total'})).toContainText(
    '¥300.00',
  );
  await expect(page.locator('canvas')).toHaveCount(0);

  const route = await skiaRoute;
  const response = await route.fetch();
  await page.context().setOffline(true);
  await route.fulfill({response});
  await expect(page.locator('canvas')).toHaveCount(2);
});
