import {checkScreen} from './accessibilityChecks';
import {createLoginState, turnOnSync} from './support/accounts';
import {
  createFirstLedger,
  getButton,
  getVisibleText,
  openTab,
  operateDevPanel,
  recordExpense,
} from './support/actions';
import {
  overrideSyncResults,
  setNewerFormatFault,
  setRenderingFault,
  setSqlFault,
  takeExpectedErrors,
} from './support/faults';
import {chooseFiles, readSample} from './support/files';
import {expect, TABLET_VIEWPORT, test} from './support/fixtures';

const setDiskFull = (page, isFull) =>
  operateDevPanel(page, panel =>
    panel.getByLabel('Full disk').setChecked(isFull),
  );

test('the error screens have no serious accessibility violation', async ({
  openDevice,
  pageErrors,
}) => {
  const page = await openDevice({devState: {isDiskFull: true}});

  await test.step('a failed start', async () => {
    await checkScreen(getVisibleText(page, 'Ledgers could not be opened'));
    await setDiskFull(page, false);
    await getButton(page, 'Try again').click();
    await expect(getButton(page, 'Create your first ledger')).toBeVisible();
  });

  // It waits for the database lock during the next steps.
  const secondTab = await page.context().newPage();
  await secondTab.goto('/');

  await test.step('a failed query', async () => {
    await setSqlFault(page, 'coveredCount');
    await createFirstLedger(page);
    await openTab(page, 'Reimbursement');
    await checkScreen(getVisibleText(page, 'This could not be loaded'));
  });

  await test.step('a rendering error in a screen, and one outside all screens', async () => {
    await setRenderingFault(page, 'Invite someone');
    await getButton(page, 'Sharing').click();
    await checkScreen(getButton(page, 'Back to ledgers'));
    await setRenderingFault(page, 'Settings');
    await page.setViewportSize(TABLET_VIEWPORT);
    await checkScreen(getButton(page, 'Try again'));
  });

  await test.step('a database that is in use', () =>
    checkScreen(getVisibleText(secondTab, 'One window at a time')));
  takeExpectedErrors(
    pageErrors,
    /^Opening the store failed|(SQL|Rendering) fault/,
  );
});

test('data of a newer format asks for an update, and offers no retry', async ({
  openDevice,
}) => {
  const page = await openDevice({path: 'about:blank'});
  await setNewerFormatFault(page);
  await page.goto('/');
  await expect(getButton(page, 'Create your first ledger')).toBeVisible();
  await page.reload();
  await checkScreen(getVisibleText(page, 'Update needed'));
  await expect(getButton(page, 'Try again')).toHaveCount(0);
});

test('the sync banners have no serious accessibility violation', async ({
  openDevice,
  pageErrors,
}) => {
  const page = await openDevice({devState: createLoginState('Lin')});
  const rejectSync = (status, code) =>
    page.route('**/sync', route =>
      route.fulfill({status, json: {code, message: 'test'}}),
    );

  async function checkBanner(bannerText, statusText) {
    await getButton(page, 'Sync now').click();
    await checkScreen(getVisibleText(page, bannerText));
    await expect(getVisibleText(page, statusText)).toBeVisible();
  }

  await turnOnSync(page);
  await getButton(page, 'Settings').click();

  await setDiskFull(page, true);
  await checkBanner('Free up storage on this device', 'Storage is full');
  await setDiskFull(page, false);

  await rejectSync(426, 'upgrade_required');
  await checkBanner(/^Update Tallygoose to keep syncing$/, 'Update needed');

  await operateDevPanel(page, panel =>
    panel.getByLabel('Test login').selectOption('Ask at sign-in'),
  );
  await rejectSync(401, 'unauthorized');
  await checkBanner('Sign in again to keep syncing', 'Sign-in needed');
  takeExpectedErrors(pageErrors, /^(Sync|Endpoint syncNow) failed/);
});

test('banners state a full quota, the problem of a ledger, and the progress of a long sync', async ({
  openDevice,
}) => {
  const page = await openDevice({devState: createLoginState('Lin')});
  await turnOnSync(page);
  await createFirstLedger(page, 'Family household in Riyadh');
  await recordExpense(page, 'Careem 100 SAR, personal');

  await test.step('a full quota, until a retry succeeds', async () => {
    await page.route('**/attachments/**', route =>
      route.fulfill({
        status: 413,
        json: {code: 'storage_limit', message: 'test', limit: 2e9},
      }),
    );
    await getButton(page, /Careem/).click();
    await getButton(page, 'Add receipt').click();
    await chooseFiles(
      getButton(page, 'Photos'),
      readSample('synthetic-wechat.png'),
    );
    await getButton(page, 'Back').click();
    const banner = getVisibleText(
      page,
      'Your 1.86 GB of cloud storage is full',
    );
    await checkScreen(banner);
    await page.unrouteAll();
    await getButton(page, 'Try again').click();
    await expect(banner).toHaveCount(0);
  });

  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').click();
  for (const [status, expectedText] of [
    ['unavailable', '“Family household in Riy…” will sync again'],
    ['ledger_limit', 'you already have 200 ledgers. Delete one first.'],
  ]) {
    await overrideSyncResults(page, {status});
    await getButton(page, 'Sync now').click();
    await expect(getVisibleText(page, expectedText)).toBeVisible();
  }

  await test.step('a sync whose second request gets no response', async () => {
    await page.route('**/sync', () => {});
    await overrideSyncResults(
      page,
      {hasMore: true, remainingCount: 128_000},
      {times: 1},
    );
    await getButton(page, 'Sync now').click();
    await checkScreen(getVisibleText(page, /^Syncing \d of 128,00\d items…$/));
  });
});
