import {openArchive, openWorkbook} from '../support/exportedFiles';
import {
  acceptInvite,
  createLoginState,
  getInvitePath,
  shareInvite,
} from './support/accounts';
import {
  createFirstLedger,
  getButton,
  getCard,
  getRadio,
  getTextBox,
  getVisibleText,
  openTab,
  recordExpense,
} from './support/actions';
import {chooseFiles, downloadFile, readSample} from './support/files';
import {expect, test} from './support/fixtures';

const RECEIPT_FILE = readSample('synthetic-zatca.jpg');

async function addReceipt(page, merchant) {
  const card = getCard(page, merchant);
  await getButton(card, 'Add receipt').click();
  await chooseFiles(getButton(card, 'Photos'), RECEIPT_FILE);
  await expect(card).toContainText(/1 (receipt|invoice)/);
}

/** Returns the number of dark pixels below the area of the original receipt. */
const countWatermarkPixels = async (page, imageBytes) =>
  page.evaluate(
    async encodedImages => {
      const [receipt, image] = await Promise.all(
        encodedImages.map(async base64 =>
          createImageBitmap(
            await (await fetch(`data:image/jpeg;base64,${base64}`)).blob(),
          ),
        ),
      );
      const context = new OffscreenCanvas(image.width, image.height).getContext(
        '2d',
      );
      context.drawImage(image, 0, 0);
      const {data} = context.getImageData(
        0,
        receipt.height,
        image.width,
        image.height - receipt.height,
      );
      return data.filter((value, index) => index % 4 === 0 && value < 100)
        .length;
    },
    [RECEIPT_FILE.buffer, imageBytes].map(bytes => bytes.toString('base64')),
  );

test('acceptance 9: coverage lists the missing receipt; acceptance 10: Export ZIP holds a workbook and 2 watermarked images', async ({
  page,
}) => {
  await createFirstLedger(page);
  await recordExpense(page, 'Flight 2400 CNY, business');
  await recordExpense(page, 'Hotel 1728 CNY, business');
  await recordExpense(page, 'Taxi 108.96 CNY, business');
  await recordExpense(page, 'Lunch 50 CNY, personal');
  await openTab(page, 'Reimbursement');
  await addReceipt(page, 'Flight');
  await addReceipt(page, 'Hotel');
  await expect(page.getByText('2/3 covered')).toBeVisible();
  await expect(
    page.getByRole('heading', {name: 'Missing a receipt'}),
  ).toBeVisible();
  await expect(getCard(page, 'Add receipt')).toHaveText([/Taxi/]);
  await expect(page.getByRole('group', {name: '3 selected'})).toContainText(
    '¥4,236.96',
  );

  await getButton(page, /^Claim form/).click();
  await getTextBox(page, 'Claimant').fill('林伟');
  await getButton(page, 'Save').click();
  await getButton(page, 'Export language English').click();
  await getRadio(page, '简体中文').click();
  await expect(getButton(page, 'Export language 简体中文')).toBeVisible();
  const archive = await openArchive(
    await downloadFile(getButton(page, 'Export ZIP')),
  );
  expect(archive.fileNames).toEqual(
    [
      /^费用报销单_林伟_.*\.xlsx$/,
      /^[\d-]{10}_Flight_1\.jpg$/,
      /^[\d-]{10}_Hotel_2\.jpg$/,
    ].map(pattern => expect.stringMatching(pattern)),
  );
  expect(archive.workbook.listRows('报销单')).toContainEqual([
    '报销金额（大写）',
    '人民币肆仟贰佰叁拾陆元玖角陆分',
  ]);
  expect(archive.workbook.listRecords('缺票清单')[0].商户).toBe('Taxi');
  for (const fileName of archive.fileNames.slice(1)) {
    expect(
      await countWatermarkPixels(page, await archive.readFile(fileName)),
    ).toBeGreaterThan(1000);
  }

  // An expense that joins the selection after the export stays pending.
  await openTab(page, 'Chat');
  await recordExpense(page, 'Parking 20 CNY, business');
  await openTab(page, 'Reimbursement');
  await getButton(page, 'Mark submitted').click();
  await expect(page.getByText('3 expenses marked Submitted')).toBeVisible();
  await expect(page.getByText('0/1 covered')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(page.getByText('2/4 covered')).toBeVisible();

  await getCard(page, 'Parking').getByRole('checkbox').click();
  await expect(page.getByText('2/3 covered')).toBeVisible();
  await getButton(page, 'Mark submitted').click();
  await expect(getButton(page, 'Export ZIP')).toBeDisabled();
  await getButton(page, 'Pending').click();
  await getRadio(page, 'Submitted').click();
  await getButton(page, 'Mark reimbursed').click();
  await expect(getVisibleText(page, 'Nothing awaiting payment')).toBeVisible();

  await openTab(page, 'Timeline');
  const workbook = openWorkbook(
    await downloadFile(getButton(page, 'Export workbook')),
  );
  expect(workbook.listRecords('Expenses')).toMatchObject([
    {Merchant: 'Flight', Status: 'Reimbursed'},
    {Merchant: 'Hotel', Status: 'Reimbursed'},
    {Merchant: 'Taxi', Status: 'Reimbursed'},
    {Merchant: 'Lunch', Type: 'Personal'},
    {Merchant: 'Parking', Status: 'Pending'},
    {'Amount (CNY)': 4306.96},
  ]);
});

test('with nothing pending, a notice totals the submitted expenses and opens them', async ({
  page,
}) => {
  await createFirstLedger(page);
  await recordExpense(page, 'Hotel 1728 CNY, business');
  await recordExpense(page, 'Taxi 108.96 CNY, business');
  await openTab(page, 'Reimbursement');
  await getButton(page, 'Mark submitted').click();
  await getButton(
    page,
    '2 submitted expenses await payment: ¥1,836.96',
  ).click();
  await getButton(page, 'Mark reimbursed').click();
  await expect(page.getByText('2 expenses marked Reimbursed')).toBeVisible();
});

test('a viewer exports a package, but cannot change a status or add a receipt', async ({
  openDevice,
}) => {
  const owner = await openDevice({devState: createLoginState('Lin')});
  await createFirstLedger(owner);
  await recordExpense(owner, 'Hotel 1728 CNY, business');
  await recordExpense(owner, 'Taxi 108.96 CNY, business');
  await openTab(owner, 'Reimbursement');
  await addReceipt(owner, 'Hotel');
  const path = getInvitePath(await shareInvite(owner, 'Viewer'));
  // Signing in has replaced the user id in the author filter.
  await expect(owner.getByText('1/2 covered')).toBeVisible();

  const viewer = await openDevice({devState: createLoginState('Mum'), path});
  await acceptInvite(viewer);
  await openTab(viewer, 'Reimbursement');
  await expect(viewer.getByText('1/2 covered')).toBeVisible();
  await expect(getCard(viewer, 'Taxi')).toContainText('Lin');
  await expect(getButton(viewer, /Mark submitted|Add receipt/)).toHaveCount(0);
  const {fileNames} = await openArchive(
    await downloadFile(getButton(viewer, 'Export ZIP')),
  );
  expect(fileNames).toHaveLength(2);
  await expect(getButton(viewer, 'Share again')).toBeVisible();
  await expect(getButton(viewer, 'Mark submitted')).toHaveCount(0);

  await getButton(viewer, 'Added by').click();
  await getRadio(viewer, 'You').click();
  await expect(viewer.getByText('Nothing to claim')).toBeVisible();
});
