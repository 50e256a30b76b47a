import {
  createFirstLedger,
  getButton,
  getDraft,
  getRadio,
  getTextBox,
  openLedger,
  operateDevPanel,
  sendMessage,
} from './support/actions';
import {chooseFiles, createFile, readSample, sendFiles} from './support/files';
import {expect, test} from './support/fixtures';

const RECOGNITION_TIMEOUT = {timeout: 90_000};

/** Keeps recognition from finishing until the returned function is called. */
async function suspendRecognition(page) {
  let isSuspended = true;
  await page
    .context()
    .route(/\.onnx/, route => isSuspended || route.continue());
  return () => {
    isSuspended = false;
  };
}

const shareText = (page, text) =>
  operateDevPanel(page, async panel => {
    await panel.getByLabel('Shared text').fill(text);
    await getButton(panel, 'Text only').click();
  });

test('acceptance 11: with AI Boost off, scanning a receipt shows a draft and makes no request', async ({
  page,
  baseURL,
}) => {
  await createFirstLedger(page);
  // A converted amount shows that the day's only request, for the rates, is over.
  await sendMessage(page, 'taxi 10 SAR');
  await expect(getDraft(page)).toContainText('¥19.20');
  await getButton(page, 'Discard draft').click();
  await expect(getDraft(page)).toHaveCount(0);
  const requestUrls = [];
  page.context().on('request', request => requestUrls.push(request.url()));

  await getTextBox(page, 'Message').fill('business');
  await chooseFiles(getButton(page, 'Take a photo'), [
    readSample('synthetic-zatca.jpg'),
  ]);
  await expect(getDraft(page)).toContainText('115.00 SAR', RECOGNITION_TIMEOUT);
  await expect(getDraft(page)).toContainText('مطعم الرياض');
  await expect(getRadio(page, 'Business')).toBeChecked();
  await getButton(page, 'Confirm').click();
  await expect(getDraft(page)).toHaveCount(0);
  await expect(getButton(page, 'Receipt 1 of 1')).toBeVisible();

  await sendFiles(page, 'PDF', [readSample('synthetic-invoice.pdf')]);
  await expect(getDraft(page)).toContainText('¥1,280.00', RECOGNITION_TIMEOUT);
  await expect(getDraft(page)).toContainText('上海锦江饭店');
  await expect(getButton(getDraft(page), 'Invoice 1 of 1')).toBeVisible();

  // The app's own origin serves its code and models, which a phone has in its bundle.
  expect(requestUrls.filter(url => new URL(url).origin !== baseURL)).toEqual(
    [],
  );
});

test('a bad file among good ones is named, and recognition resumes after the page was closed', async ({
  page: firstPage,
}) => {
  const resumeRecognition = await suspendRecognition(firstPage);
  await createFirstLedger(firstPage);
  await sendFiles(firstPage, 'Photos', [
    readSample('synthetic-invoice.png'),
    createFile('cut.jpg', [0xff, 0xd8, 0xff, 0xe0]),
    readSample('synthetic-wechat.png'),
  ]);
  await expect(firstPage.getByRole('alert')).toContainText(
    'cut.jpg is damaged.',
  );
  await getButton(firstPage, 'Dismiss').click();
  await expect(firstPage.getByText('Reading the receipt…')).toHaveCount(2);
  await getRadio(getDraft(firstPage).last(), 'Personal').click();
  await getButton(getDraft(firstPage).first(), 'Cancel').click();
  await expect(firstPage.getByText('Reading the receipt…')).toHaveCount(1);

  await firstPage.close();
  resumeRecognition();
  const page = await firstPage.context().newPage();
  await page.goto('/');
  const draft = getDraft(page).filter({hasText: '36.80'});
  await expect(getRadio(draft, 'Personal')).toBeChecked(RECOGNITION_TIMEOUT);
  await expect(page.getByRole('alert')).toHaveCount(0);

  await getButton(
    getDraft(page).filter({hasText: 'How much was it?'}),
    'Discard draft',
  ).click();
  await getButton(page, 'Discard').click();
  await expect(getDraft(page)).toHaveCount(1);
  await expect(getButton(draft, 'Screenshot 1 of 1')).toBeVisible();
});

test('shares wait for a ledger and arrive once, and their receipts can be edited', async ({
  page,
}) => {
  await suspendRecognition(page);
  await operateDevPanel(page, async panel => {
    await panel.getByLabel('Shared text').fill('dinner 115 SAR, business');
    await getButton(panel, 'Saudi receipt').click();
  });
  await expect(page.getByRole('status')).toContainText('Create a ledger');
  await createFirstLedger(page);
  await expect(getDraft(page)).toContainText('115.00 SAR');

  await test.step('add, page, change and remove receipts', async () => {
    await getButton(page, 'Edit').click();
    await getButton(page, 'Add receipt').click();
    await chooseFiles(getButton(page, 'Photos'), [
      createFile('notes.txt', 'hello'),
      readSample('synthetic-wechat.png'),
    ]);
    await expect(page.getByRole('status')).toHaveText(
      'notes.txt is not a supported image or PDF.',
    );
    await getButton(page, 'Receipt 2 of 2').click();
    await getRadio(page, 'Screenshot').click();
    await expect(page.getByRole('img', {name: 'Screenshot'})).toBeInViewport({
      ratio: 0.9,
    });
    await getButton(page, 'Previous page').click();
    await expect(page.getByRole('img', {name: 'Receipt'})).toBeInViewport({
      ratio: 0.9,
    });
    await getButton(page, 'Remove receipt').click();
    await getButton(page, 'Remove').click();
    await expect(page.getByRole('img', {name: 'Screenshot'})).toBeInViewport({
      ratio: 0.9,
    });
    await getButton(page, 'Close').click();
    await getButton(page, 'Confirm').click();
    await expect(page.getByText('Saved', {exact: true})).toBeVisible();
    await expect(getButton(page, 'Screenshot 1 of 1')).toBeVisible();
  });

  await test.step('choose between two ledgers after a restart', async () => {
    await getButton(page, 'Back').click();
    await getButton(page, 'New ledger').click();
    await getTextBox(page, 'Ledger name').fill('Work');
    await getButton(page, 'Create').click();
    await expect(page.getByRole('heading', {name: 'Work'})).toBeVisible();
    await shareText(page, 'taxi 30 SAR');
    const sheet = page.getByRole('dialog', {name: 'Add to which ledger?'});
    await expect(sheet).toContainText('taxi 30 SAR');
    await page.reload();
    await sheet.getByRole('button', {name: 'Family'}).click();
    await expect(page.getByRole('heading', {name: 'Family'})).toBeVisible();
    await expect(getDraft(page)).toHaveText([/30\.00 SAR/]);
  });
});

test('a transcript is appended to the text box and persists, and a denied permission hides its input', async ({
  page,
}) => {
  await createFirstLedger(page);
  const listeningBar = page.getByRole('group', {name: 'Listening…'});
  await getTextBox(page, 'Message').fill('Dubai:');
  await getButton(page, 'Speak').click();
  await expect(listeningBar).toContainText('Airport');
  await getButton(page, 'Cancel voice input').click();
  await expect(getTextBox(page, 'Message')).toHaveValue('Dubai:');

  await getButton(page, 'Speak').click();
  await expect(listeningBar).toContainText('business');
  await getButton(page, 'Stop listening').click();
  const expectedText = 'Dubai: Airport taxi last night, 56.75 riyals, business';
  await expect(getTextBox(page, 'Message')).toHaveValue(expectedText);
  await getButton(page, 'Back').click();
  await openLedger(page);
  await expect(getTextBox(page, 'Message')).toHaveValue(expectedText);

  await operateDevPanel(page, panel =>
    panel.getByLabel('Speech result').selectOption('unavailable'),
  );
  await getButton(page, 'Speak').click();
  await expect(page.getByRole('status')).toContainText(
    'cannot recognize speech offline',
  );

  await getButton(page, 'Attach').click();
  const inputs = page.getByRole('button', {
    name: /^(Take a photo|Camera|Photos|Speak)$/,
  });
  await operateDevPanel(page, async panel => {
    for (const permission of ['camera', 'microphone', 'photos']) {
      await panel.getByLabel(permission).check();
    }
  });
  await expect(
    page.getByText('No access to camera, microphone, photos'),
  ).toBeVisible();
  await expect(inputs).toHaveCount(0);
  await getButton(page, 'Open settings').click();
  await getButton(page, 'Allow all').click();
  await expect(inputs).toHaveCount(4);
});
