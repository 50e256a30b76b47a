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
import {expect, TABLET_VIEWPORT, test} from './support/fixtures';

const getCards = page => page.getByRole('article');

const openCard = (page, merchant) =>
  getCard(page, merchant).getByRole('button').first().click();

const getDialog = (page, name) => page.getByRole('dialog', {name});

const getResults = page => page.getByRole('group', {name: 'Results'});

/** FlashList reports a row as visible after 250 ms. */
const VIEWABILITY_DELAY_MS = 1_000;

/** Scrolls a tablet's list, and returns the button of a card in the middle of the screen. */
async function scrollToCard(page, scrollDistance) {
  const buttons = page.getByRole('button', {name: /¥\d/});
  await buttons.first().waitFor();
  await page.waitForTimeout(VIEWABILITY_DELAY_MS);
  await page.mouse.move(700, 400);
  await page.mouse.wheel(0, scrollDistance);
  await page.waitForTimeout(VIEWABILITY_DELAY_MS);
  const text = await buttons.evaluateAll(
    elements =>
      elements.find(
        element => Math.abs(element.getBoundingClientRect().y - 350) < 200,
      ).textContent,
  );
  return buttons.filter({hasText: text});
}

test('the timeline survives a reload and follows each change of an expense', async ({
  page,
}) => {
  const taxiCard = getCard(page, 'Airport taxi');
  const settledAmountRow = page.getByRole('button', {name: 'Charged to card'});
  await createFirstLedger(page);
  await recordExpense(page, 'Airport taxi last night, 56.75 SAR, business');
  await recordExpense(page, 'refund hotel -200 CNY personal');
  await page.reload();
  await openTab(page, 'Timeline');
  await expect(taxiCard).toContainText(/21:00.*Pending.*56\.75 SAR.*¥108\.96/);
  await expect(page.getByRole('heading', {name: '¥108.96'})).toBeVisible();
  await expect(getCards(page).getByText('−¥200.00')).toHaveCSS(
    'color',
    'rgb(21, 128, 61)',
  );

  // In this window the card is visible only while the list keeps its scroll position.
  await page.setViewportSize({width: 390, height: 380});

  await test.step('the status moves one step at a time', async () => {
    await openCard(page, 'Airport taxi');
    await expect(getVisibleText(page, '1 SAR = 1.92 CNY')).toBeVisible();
    await expect(getRadio(page, 'Reimbursed')).toBeDisabled();
    await getRadio(page, 'Submitted').click();
    await getRadio(page, 'Reimbursed').click();
    await expect(getRadio(page, 'Pending')).toBeDisabled();
  });

  await test.step('a new amount shows both CNY values and clears the card amount', async () => {
    await settledAmountRow.click();
    await getTextBox(page, 'Amount in CNY').fill('¥110.3');
    await getButton(page, 'Save').click();
    await expect(settledAmountRow).toContainText('¥110.30');
    await getButton(page, 'Edit').click();
    await getTextBox(page, 'Amount').fill('60');
    await expect(getDialog(page, 'Edit expense')).toContainText(
      '¥108.96 → ¥115.20',
    );
    await getButton(page, 'Save').click();
    await expect(settledAmountRow).toContainText('Add');
    await getButton(page, 'Back').click();
    await expect(taxiCard).toContainText(/Reimbursed.*60\.00 SAR.*¥115\.20/);
    await expect(taxiCard).toBeInViewport({ratio: 0.9});
  });

  await test.step('deleting needs a confirmation', async () => {
    const dialog = getDialog(page, 'Delete this expense?');
    await openCard(page, 'Airport taxi');
    await getButton(page, 'Delete').click();
    await getButton(dialog, 'Cancel').click();
    await getButton(page, 'Delete').click();
    await getButton(dialog, 'Delete').click();
    await expect(getCards(page)).toHaveText([/−¥200\.00/]);
  });
});

test('a tablet filters and searches the timeline beside Expense detail', async ({
  openDevice,
}) => {
  const page = await openDevice({viewport: TABLET_VIEWPORT});
  const searchField = getTextBox(page, 'Search');
  await createFirstLedger(page);
  await recordExpense(page, 'Airport taxi 56.75 SAR business');
  await recordExpense(page, 'Night taxi 20 CNY personal');
  await recordExpense(page, '海底捞 288元 个人');
  await openTab(page, 'Timeline');

  await test.step('an edit in the pane changes the card beside it', async () => {
    await openCard(page, 'Airport taxi');
    await getButton(page, 'Edit').click();
    await page.getByRole('checkbox', {name: 'Trip'}).click();
    await getButton(page, 'Save').click();
    await expect(getCard(page, 'Airport taxi')).toContainText('Trip');
    await openCard(page, '海底捞');
    await expect(page.getByRole('heading', {name: '海底捞'})).toBeInViewport();
    await getRadio(page, 'Trip').click();
    await expect(getCards(page)).toHaveText([/Airport taxi/]);
    await expect(getCards(page)).toBeInViewport();
    await getRadio(page, 'All').click();
  });

  await test.step('a search shows its count and total', async () => {
    await getButton(page, 'Search').click();
    await searchField.fill('TAXI');
    await expect(getResults(page)).toHaveText('2 expenses¥128.96');
    await searchField.fill('¥108.96');
    await expect(getCards(page)).toHaveText([/Airport taxi/]);
  });

  await test.step('new results do not interrupt IME composition', async () => {
    const session = await page.context().newCDPSession(page);
    await getButton(page, 'Clear search').click();
    await session.send('Input.imeSetComposition', {
      text: 'haidi',
      selectionStart: 5,
      selectionEnd: 5,
    });
    await expect(getVisibleText(page, 'Nothing found')).toBeVisible();
    await session.send('Input.insertText', {text: '海底'});
    await expect(searchField).toHaveValue('海底');
    await expect(getCards(page)).toHaveText([/海底捞/]);
  });

  await test.step('a category in Statistics replaces the search until it is removed', async () => {
    await openTab(page, 'Statistics');
    await page.getByRole('button', {name: /^Transport/}).click();
    await expect(getResults(page)).toHaveText('2 expenses¥128.96');
    await getButton(page, 'Remove filter').click();
    await expect(getCards(page)).toHaveCount(3);
  });
});

test('the first expense of a new day appears at the top of an open timeline', async ({
  openDevice,
}) => {
  const page = await openDevice({path: '/?sample'});
  await page.getByRole('button', {name: /^Work trips/}).click();
  await openTab(page, 'Timeline');
  await expect(getCards(page).first()).toBeVisible();
  await openTab(page, 'Chat');
  await recordExpense(page, 'Careem 30 SAR, business');
  await openTab(page, 'Timeline');
  await expect(getCard(page, 'Careem')).toBeInViewport({ratio: 0.9});
});

test('a tablet keeps scroll positions across widths, and resets filters across ledgers', async ({
  openDevice,
}) => {
  const page = await openDevice({path: '/?sample', viewport: TABLET_VIEWPORT});
  const sidebar = page.getByRole('navigation');
  await getButton(sidebar, 'Family').click();

  for (const [tabName, scrollDistance] of [
    ['Chat', -900],
    ['Timeline', 2400],
  ]) {
    await test.step(`${tabName} keeps the open card in view, also after a rotation`, async () => {
      await openTab(page, tabName);
      const card = await scrollToCard(page, scrollDistance);
      await card.click();
      await expect(getButton(page, 'Delete')).toBeVisible();
      await expect(card).toBeInViewport();
      await page.setViewportSize({width: 390, height: 844});
      await expect(card).toHaveCount(0);
      await getButton(page, 'Back').click();
      await expect(card).toBeInViewport();
      await page.setViewportSize(TABLET_VIEWPORT);
    });
  }

  await test.step('a filter from Statistics ends with its ledger', async () => {
    await openTab(page, 'Statistics');
    await getButton(page, 'Previous month').click();
    await getButton(page, 'View all').click();
    await expect(getButton(page, 'Remove filter')).toBeVisible();
    await getButton(sidebar, 'Work trips').click();
    await expect(page.getByRole('tablist', {name: 'Work trips'})).toBeVisible();
    await expect(page.getByRole('heading', {name: 'Timeline'})).toBeVisible();
    await expect(getButton(page, 'Remove filter')).toHaveCount(0);
  });
});
