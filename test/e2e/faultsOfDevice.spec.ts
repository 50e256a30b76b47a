import {openArchive} from '../support/exportedFiles';
import {createLoginState, turnOnSync} from './support/accounts';
import {
  createFirstLedger,
  getButton,
  getDraft,
  getRadio,
  getTextBox,
  getVisibleText,
  openLedger,
  openTab,
  operateDevPanel,
  recordExpense,
  sendMessage,
} from './support/actions';
import {
  interruptSql,
  RENDERING_FAULT_PATTERN,
  reopenApp,
  setRenderingFault,
  takeExpectedErrors,
  withholdResponse,
} from './support/faults';
import {downloadFile, readSample, sendFiles} from './support/files';
import {expect, TABLET_VIEWPORT, test} from './support/fixtures';

const getExpenses = page => page.getByRole('button', {name: /Careem|Panda/});

/** Recognition never finishes, so the draft has the values of `caption`. */
async function sendReceipt(page, caption) {
  await page.context().route(/\.onnx/, () => {});
  await getTextBox(page, 'Message').fill(caption);
  await sendFiles(page, 'Photos', [readSample('synthetic-wechat.png')]);
}

test('closing the page during Confirm, sync, upload and export loses and duplicates nothing', async ({
  openDevice,
}) => {
  const devState = createLoginState('Lin');
  let page = await openDevice({devState});
  await turnOnSync(page);
  await createFirstLedger(page);
  const confirmDraft = () => getButton(page, 'Confirm').click();

  await test.step('Confirm, after the expense is written and before the draft is deleted', async () => {
    await sendMessage(page, 'Careem 100 SAR, business');
    await interruptSql(page, 'DELETE FROM drafts', confirmDraft);
    page = await reopenApp(page);
    await expect(getDraft(page)).toContainText('100.00 SAR');
    await expect(getExpenses(page)).toHaveCount(0);
  });

  await test.step('sync, after the server has stored the push', async () => {
    await withholdResponse(
      page,
      request => request.postData()?.includes('Careem'),
      confirmDraft,
    );
    page = await reopenApp(page);
    await expect(getExpenses(page)).toHaveCount(1);
    await expect(getDraft(page)).toHaveCount(0);
  });

  await test.step('upload, before the server has the file', async () => {
    await page.route('**/attachments/*', () => {});
    await sendReceipt(page, 'Panda 50 SAR, business');
    await Promise.all([
      page.waitForRequest('**/attachments/*'),
      confirmDraft(),
    ]);
    page = await reopenApp(page);
    await expect(getExpenses(page)).toHaveCount(2);
  });

  await test.step('export, on a second device', async () => {
    page = await openDevice({devState});
    await turnOnSync(page);
    await openLedger(page);
    await expect(page.locator('img[src^="blob:"]:visible')).toBeVisible();
    await openTab(page, 'Reimbursement');
    await withholdResponse(
      page,
      request => request.url().includes('NotoEmoji'),
      () => getButton(page, 'Export ZIP').click(),
    );
    page = await reopenApp(page);
    await openTab(page, 'Reimbursement');
    await expect(page.getByRole('group', {name: '2 selected'})).toContainText(
      '¥288.00',
    );
    const archive = await openArchive(
      await downloadFile(getButton(page, 'Export ZIP')),
    );
    expect(archive.fileNames.slice(1)).toEqual([
      expect.stringMatching(/_Panda_1\.jpg$/),
    ]);
  });
});

test('a full disk is reported, and typed text and edits wait for free space', async ({
  openDevice,
  pageErrors,
}) => {
  const page = await openDevice({
    devState: {...createLoginState('Lin'), isDiskFull: true},
  });
  const toast = page.getByRole('status').filter({hasText: /^Not /});
  const setDiskFull = isFull =>
    operateDevPanel(page, panel =>
      panel.getByLabel('Full disk').setChecked(isFull),
    );

  /** An earlier toast may still show, so the log tells that this write has failed. */
  async function expectFailure(endpoint, action) {
    await Promise.all([
      page.waitForEvent('console', log => log.text().includes(endpoint)),
      action(),
    ]);
    await expect(toast).toContainText(
      'Check that this device has free storage',
    );
  }

  await test.step('the first start', async () => {
    await expect(page.getByText('Free up some storage')).toBeVisible();
    await setDiskFull(false);
    await getButton(page, 'Try again').click();
  });

  await turnOnSync(page);
  await createFirstLedger(page);
  await recordExpense(page, 'Careem 100 SAR, business');
  await sendMessage(page, 'Panda 50 SAR');
  await expect(getDraft(page)).toBeVisible();
  await setDiskFull(true);

  await test.step('a later start succeeds, and says why it does not sync or export', async () => {
    await page.reload();
    await expect(
      getVisibleText(page, 'Free up storage on this device to keep syncing'),
    ).toBeVisible();
    await openTab(page, 'Reimbursement');
    await expectFailure('Export', () => getButton(page, 'Export ZIP').click());
  });

  await test.step('a message, and a choice on the draft', async () => {
    await openTab(page, 'Chat');
    await expectFailure('sendMessage', () => sendMessage(page, 'tea 5 SAR'));
    await expect(getTextBox(page, 'Message')).toHaveValue('tea 5 SAR');
    await expectFailure('updateDraft', () =>
      getRadio(page, 'Personal').click(),
    );
    await expect(getRadio(page, 'Personal')).not.toBeChecked();
  });

  await test.step('a setting, after which the message is still there', async () => {
    await getButton(page, 'Back').click();
    await getButton(page, 'Settings').click();
    await getButton(page, /^Language/).click();
    await getRadio(page, 'English').click();
    await expect(toast).toContainText('Not saved');
    await getButton(page, 'Back').click();
    await openLedger(page);
    await expect(getTextBox(page, 'Message')).toHaveValue('tea 5 SAR');
  });

  await test.step('Confirm with edits', async () => {
    const sheet = page.getByRole('dialog', {name: 'Edit draft'});
    await getButton(page, 'Edit').click();
    await getTextBox(sheet, 'Amount').fill('55');
    await getRadio(sheet, 'Personal').click();
    await expectFailure('confirmDraft', () =>
      getButton(sheet, 'Confirm').click(),
    );
    await setDiskFull(false);
    await getButton(sheet, 'Confirm').click();
    await expect(sheet).toBeHidden();
  });

  await test.step('an edit of an expense', async () => {
    await getExpenses(page).filter({hasText: 'Careem'}).click();
    await setDiskFull(true);
    await getButton(page, 'Edit').click();
    await getTextBox(page, 'Amount').fill('120');
    await expectFailure('updateExpense', () => getButton(page, 'Save').click());
    await setDiskFull(false);
    await getButton(page, 'Save').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    // Without retries, because the toast also ends by itself.
    expect(await toast.count()).toBe(0);
    await getButton(page, 'Back').click();
  });

  await expect(page.getByText('to keep syncing')).toHaveCount(0);

  await test.step('a photo, when only its file is too large', async () => {
    await page.evaluate(() => {
      FileSystemFileHandle.prototype.createWritable = () =>
        Promise.reject(new Error('Quota exceeded'));
    });
    await expectFailure('sendFiles', () => sendReceipt(page, 'tea 6 SAR'));
    await expect(getTextBox(page, 'Message')).toHaveValue('tea 6 SAR');
  });

  await page.reload();
  await expect(getButton(page, /Careem.*120\.00 SAR/)).toBeVisible();
  await expect(getButton(page, /Panda.*55\.00 SAR/)).toBeVisible();
  await expect(getDraft(page)).toHaveCount(0);
  takeExpectedErrors(
    pageErrors,
    /^(Opening the store|Sync|Export|Endpoint \w+) failed/,
  );
});

test('a rendering error offers a way back, in a tab, a pane and the sidebar', async ({
  openDevice,
  pageErrors,
}) => {
  const page = await openDevice();
  const errorTitle = page.getByRole('heading', {name: 'Something went wrong'});
  await createFirstLedger(page);
  await setRenderingFault(page, 'Spending trend');
  await recordExpense(page, 'Careem 100 SAR, business');
  await getTextBox(page, 'Message').fill('tea 5 SAR');

  await test.step('a tab leaves the other tabs usable', async () => {
    await openTab(page, 'Statistics');
    await expect(errorTitle).toBeVisible();
    await openTab(page, 'Chat');
    await expect(getTextBox(page, 'Message')).toHaveValue('tea 5 SAR');
    await openTab(page, 'Statistics');
    await getButton(page, 'Back to ledgers').click();
    await openLedger(page);
  });

  await test.step("a tablet's sidebar is outside all screens", async () => {
    await setRenderingFault(page, 'Settings');
    await page.setViewportSize(TABLET_VIEWPORT);
    await expect(errorTitle).toBeVisible();
    await setRenderingFault(page, null);
    await getButton(page, 'Try again').click();
    await expect(getTextBox(page, 'Message')).toHaveValue('tea 5 SAR');
  });

  await test.step('Expense detail beside the list', async () => {
    await setRenderingFault(page, 'Charged to card');
    await getExpenses(page).click();
    await getButton(page, 'Back to ledgers').click();
    await expect(getButton(page, 'New ledger')).toBeVisible();
    await expect(errorTitle).toBeHidden();
  });
  takeExpectedErrors(pageErrors, RENDERING_FAULT_PATTERN);
});
