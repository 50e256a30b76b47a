import {
  createFirstLedger,
  getButton,
  getRadio,
  getTextBox,
  getVisibleText,
  operateDevPanel,
  recordExpense,
} from './support/actions';
import {expect, test} from './support/fixtures';

test('a ledger shows its month total, is renamed, and is deleted after confirmation', async ({
  page,
}) => {
  await createFirstLedger(page);
  await recordExpense(page, 'lunch 45 SAR, personal');
  await getButton(page, 'Back').click();
  await getButton(page, 'Options for Family').click();
  await getButton(page, 'Sharing Private').click();
  await expect(getButton(page, 'Share invite link')).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, 'Options for Family').click();
  await getButton(page, 'Rename').click();
  await getTextBox(page, 'Ledger name').fill('x'.repeat(61));
  await expect(page.getByRole('alert')).toHaveText(
    'Too long: the limit is 60 characters.',
  );
  await getTextBox(page, 'Ledger name').fill('<b>Home</b>');
  await getButton(page, 'Save').click();
  await expect(
    getButton(page, '<b>Home</b> Owner Private ¥86.40'),
  ).toBeVisible();

  await getButton(page, 'Options for <b>Home</b>').click();
  await getButton(page, 'Delete').click();
  await expect(
    page.getByRole('heading', {name: 'Delete “<b>Home</b>”?'}),
  ).toBeVisible();
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Create your first ledger')).toBeVisible();
});

test("the language is the device's until Settings changes it", async ({
  openDevice,
}) => {
  const page = await openDevice({locale: 'zh-CN'});
  await getButton(page, '设置').click();
  await page.getByRole('button', {name: '语言'}).click();
  await getRadio(page, 'English').click();
  await expect(page.getByText(/^Up to date · /)).toBeVisible();
  await page.reload();
  await expect(getButton(page, 'Create your first ledger')).toBeVisible();
});

test('the app lock hides the screens, open sheets and widget amounts', async ({
  page,
}) => {
  const expectWidgetRow = name =>
    operateDevPanel(page, panel =>
      expect(panel.getByRole('row', {name})).toBeVisible(),
    );
  await createFirstLedger(page);
  await recordExpense(page, 'lunch 45 SAR, personal');
  await expectWidgetRow('Today ¥86.40 ¥0.00');
  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', {name: 'App lock'}).click();
  await getButton(page, 'Matching face').click();
  await expectWidgetRow('Today •••• ••••');

  await page.reload();
  await getButton(page, 'Other face').click();
  await expect(page.getByText('¥86.40').filter({visible: true})).toHaveCount(0);
  await getButton(page, 'Unlock').click();
  await getButton(page, 'Matching face').click();
  await expect(page.getByRole('button', {name: '45.00 SAR'})).toBeVisible();

  await getButton(page, 'Pin a tag').click();
  const setVisibility = value =>
    page.evaluate(visibilityState => {
      Object.defineProperty(document, 'visibilityState', {
        value: visibilityState,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await setVisibility('hidden');
  await page.clock.setSystemTime(Date.now() + 120_000);
  await setVisibility('visible');
  await expect(getVisibleText(page, 'Life abroad')).toBeHidden();
  await getButton(page, 'Matching face').click();
  await expect(getVisibleText(page, 'Life abroad')).toBeVisible();
});
