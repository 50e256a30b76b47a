import {
  createFirstLedger,
  getButton,
  getDraft,
  getRadio,
  getTextBox,
  getVisibleText,
  openTab,
  recordExpense,
  sendMessage,
} from './support/actions';
import {expect, test} from './support/fixtures';

test.beforeEach(({page}) => createFirstLedger(page));

test('acceptance 1: a sentence becomes one expense of ¥108.96, also on a double tap', async ({
  page,
}) => {
  await sendMessage(page, 'Airport taxi last night, 56.75 SAR, business');
  const draft = getDraft(page);
  await expect(draft).toContainText('56.75 SAR');
  await expect(draft).toContainText('Yesterday 21:00');
  await expect(getRadio(draft, 'Business')).toBeChecked();

  await getButton(draft, 'Confirm').dblclick();
  await expect(draft).toHaveCount(0);
  await page.reload();
  await openTab(page, 'Timeline');
  await expect(page.getByRole('heading', {name: 'Timeline'})).toBeVisible();
  await expect(page.getByRole('button', {name: 'Airport taxi'})).toContainText([
    '¥108.96',
  ]);
  await expect(page.getByRole('button', {name: 'Airport taxi'})).toHaveCount(1);
});

test('acceptance 2: an unconfirmed draft survives a restart and is no expense', async ({
  page,
}) => {
  await sendMessage(page, 'Dinner 80 SAR, personal');
  await expect(getDraft(page)).toBeVisible();
  await page.reload();
  await expect(getDraft(page)).toContainText('80.00 SAR');
  await expect(getVisibleText(page, '· ¥0.00')).toBeVisible();
  await openTab(page, 'Timeline');
  await expect(
    page.getByRole('heading', {name: 'No expenses yet'}),
  ).toBeVisible();
});

test('acceptance 3: a missing currency is flagged and disables Confirm', async ({
  page,
}) => {
  await sendMessage(page, 'coffee 18');
  const draft = getDraft(page);
  await getRadio(draft, 'Personal').check();
  await expect(draft).toContainText('Which currency?');
  await expect(getButton(draft, 'Confirm')).toBeDisabled();
  await getButton(draft, 'SAR').click();
  await expect(getButton(draft, 'Confirm')).toBeEnabled();
  await expect(draft).toContainText('¥34.56');
});

test('acceptance 4: a refund is negative and lowers the month total', async ({
  page,
}) => {
  await recordExpense(page, 'hotel 500 EUR, personal');
  await expect(getVisibleText(page, '· ¥3,900.00')).toBeVisible();
  await sendMessage(page, 'refund hotel -200 EUR');
  await getRadio(page, 'Personal').check();
  await getButton(page, 'Confirm').click();
  await expect(page.getByRole('button', {name: '−200.00 EUR'})).toContainText(
    'Saved',
  );
  await expect(getVisibleText(page, '· ¥2,340.00')).toBeVisible();
});

test('the longest amount stays whole and large in the edit sheet, at 320 points', async ({
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await sendMessage(page, 'hotel refund 999999999999.99');
  await getButton(page, 'Edit').click();
  const input = getTextBox(page, 'Amount');
  await expect(input).toHaveValue('-999999999999.99');
  const {hiddenWidth, fontSize} = await input.evaluate(element => ({
    hiddenWidth: element.scrollWidth - element.clientWidth,
    fontSize: parseFloat(element.style.fontSize),
  }));
  expect(hiddenWidth).toBe(0);
  expect(fontSize).toBeGreaterThanOrEqual(20);
});

test('the edit sheet validates amounts, asks before discarding, and saves every field', async ({
  page,
}) => {
  await sendMessage(page, 'something');
  await getButton(page, 'Edit').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('How much was it? · Which currency?');
  await sheet.getByRole('combobox', {name: 'Currency'}).selectOption('SAR');
  await expect(sheet).not.toContainText('Which currency?');
  for (const [text, expectedText] of [
    ['0', 'The amount cannot be zero.'],
    ['1.005', 'Use at most two decimal places.'],
    [
      '600000000000',
      'The amount and its CNY value must be under one trillion.',
    ],
    ['1,234.5', '¥2,370.24'],
    ['１００', '¥192.00'],
    ['12,50', '¥24.00'],
  ]) {
    await getTextBox(sheet, 'Amount').fill(text);
    await expect(sheet).toContainText(expectedText);
  }
  await expect(sheet).not.toContainText('How much was it?');
  await getButton(sheet, 'Close').click();
  await getButton(page, 'Keep editing').click();

  await getRadio(sheet, 'Business').check();
  await getTextBox(sheet, 'Merchant').fill('Al Noor');
  await sheet.getByLabel('Date').fill('2020-02-29');
  await sheet.getByLabel('Time').fill('23:45');
  await sheet.getByRole('combobox', {name: 'Category'}).selectOption('office');
  await sheet.getByRole('switch', {name: 'Refund'}).check();
  await getButton(sheet, 'New tag').click();
  await getTextBox(page, 'Tag name').fill('Dubai, January');
  await page.keyboard.press('Enter');
  await getButton(sheet, 'Keep draft').click();
  await expect(getDraft(page)).toContainText(
    /Al Noor−12\.50 SAR29 Feb 2020 23:45 · Office · Dubai, January−¥24\.00/,
  );
  await expect(getRadio(page, 'Business')).toBeChecked();
});

test('drafts above the visible thread are counted, and the first is one tap away', async ({
  page,
}) => {
  await sendMessage(page, 'taxi 30, lunch 60, coffee 18, dinner 90');
  const shortcut = page.getByRole('button', {name: /drafts? to confirm/});
  await expect(getDraft(page).filter({hasText: 'dinner'})).toBeInViewport({
    ratio: 0.9,
  });
  await shortcut.click();
  await expect(getDraft(page).filter({hasText: 'taxi'})).toBeInViewport();
  await expect(shortcut).toHaveCount(0);
});

test('the composer shrinks to one line in the frame that shows the draft', async ({
  page,
}) => {
  const input = getTextBox(page, 'Message');
  const field = input.locator('..');
  const {height: emptyHeight} = await field.boundingBox();
  await input.fill(
    'dinner with the client at the airport hotel, 230 SAR, business',
  );
  const resizes = await field.evaluateHandle(element => {
    const entries = [];
    new ResizeObserver(() =>
      entries.push({
        height: element.offsetHeight,
        hasDraft: document.querySelector('[aria-label=Draft]') !== null,
      }),
    ).observe(element);
    return entries;
  });
  await getButton(page, 'Send').click();
  await expect
    .poll(() => resizes.jsonValue())
    .toEqual([
      {height: expect.any(Number), hasDraft: false},
      {height: emptyHeight, hasDraft: true},
    ]);
});

test('a new draft is shown whole at the end of a long thread', async ({
  page,
}) => {
  await page.goto('/?sample');
  await getButton(page, 'Back').click();
  await page.getByRole('button', {name: /^Work trips/}).click();
  for (const merchant of ['lunch', 'dinner']) {
    await sendMessage(page, `${merchant} 68`);
    await expect(getDraft(page).filter({hasText: merchant})).toBeInViewport({
      ratio: 0.99,
    });
  }
});

test('Pinyin composition survives a thread update, and its Enter does not send', async ({
  page,
}) => {
  await sendMessage(page, 'taxi 30 SAR, business');
  await expect(getButton(page, 'Confirm')).toBeEnabled();
  const input = getTextBox(page, 'Message');
  const session = await page.context().newCDPSession(page);
  const setComposition = text =>
    session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });

  await input.focus();
  await setComposition('da');
  await getButton(page, 'Confirm').dispatchEvent('click');
  await expect(getDraft(page)).toHaveCount(0);
  await setComposition('dache');
  await session.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await expect(input).toHaveValue('dache');

  await page.keyboard.insertText('打车 30 元');
  await expect(input).toHaveValue('打车 30 元');
  await page.keyboard.press('Enter');
  await expect(getDraft(page)).toContainText('¥30.00');
  await expect(input).toBeEmpty();
});

test('the buttons of a draft fill their lines when large text wraps them', async ({
  page,
}) => {
  await sendMessage(page, 'Taxi 30 SAR, business');
  await expect(getDraft(page)).toBeVisible();
  await page.setViewportSize({width: 320, height: 568});
  // A browser reports no font scale to the app.
  await page.addStyleTag({content: 'button div {font-size: 32px !important}'});
  const editBox = await getButton(page, 'Edit').boundingBox();
  const confirmBox = await getButton(page, 'Confirm').boundingBox();
  expect(editBox).toMatchObject({x: confirmBox.x, width: confirmBox.width});
});

test('Enter and Space each operate a radio, a checkbox and a switch once', async ({
  page,
}) => {
  await sendMessage(page, 'Taxi 30 SAR');
  await getButton(page, 'Edit').click();
  for (const [key, kind, checked] of [
    ['Enter', 'Personal', true],
    ['Space', 'Business', false],
  ]) {
    await getRadio(page, kind).press(key);
    await expect(getRadio(page, kind)).toBeChecked();
    for (const control of [
      page.getByRole('checkbox', {name: 'Trip'}),
      page.getByRole('switch', {name: 'Refund'}),
    ]) {
      await control.press(key);
      await expect(control).toBeChecked({checked});
    }
  }
});
