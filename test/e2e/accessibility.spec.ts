import {checkModal, checkScreen} from './accessibilityChecks';
import {
  acceptInvite,
  chooseRole,
  createLoginState,
  getInvitePath,
  shareInvite,
} from './support/accounts';
import {
  createFirstLedger,
  getButton,
  getDraft,
  getRadio,
  getVisibleText,
  openTab,
  operateDevPanel,
  recordExpense,
  sendMessage,
} from './support/actions';
import {chooseFiles, readSample} from './support/files';
import {expect, TABLET_VIEWPORT, test} from './support/fixtures';

/** The accessible name of a row or card continues with its details. */
const getRow = (page, name) => page.getByRole('button', {name}).first();
const getHeading = (page, name) => page.getByRole('heading', {name});

test('entry and the four tabs have no serious accessibility violation', async ({
  page,
}) => {
  await checkScreen(getButton(page, 'Create your first ledger'));
  await checkModal(getButton(page, 'Create your first ledger'), 'Cancel');
  await createFirstLedger(page);
  for (const [tabName, emptyTitle] of [
    ['Timeline', 'No expenses yet'],
    ['Statistics', 'No expenses in this period'],
    ['Reimbursement', 'Nothing to claim'],
    ['Chat', 'Tell me what you spent'],
  ]) {
    await openTab(page, tabName);
    await checkScreen(getHeading(page, emptyTitle));
  }

  await test.step('Chat', async () => {
    await checkModal(getButton(page, 'Pin a tag'), 'Close');
    await recordExpense(page, 'Careem 100 SAR, business');
    await recordExpense(page, 'hotel refund 20 EUR, personal');
    await sendMessage(page, 'coffee 18 last night');
    await getButton(page, 'Attach').click();
    await checkScreen(getDraft(page));
    await checkModal(getButton(page, 'Edit'), 'Close');
    await getDraft(page).getByRole('combobox').selectOption('EGP');
    await getButton(page, 'Speak').click();
    await checkScreen(page.getByRole('textbox', {name: 'Exchange rate'}));
  });

  await test.step('Timeline and Statistics', async () => {
    await openTab(page, 'Timeline');
    await getButton(page, 'Search').click();
    await page.getByRole('textbox', {name: 'Search'}).fill('Careem');
    await checkScreen(page.getByRole('group', {name: 'Results'}));
    await openTab(page, 'Statistics');
    await checkScreen(getHeading(page, 'Spending trend'));
    await getRadio(page, 'Pie chart').click();
    await checkScreen(page.getByRole('img', {name: '100%'}));
    await checkModal(getButton(page, 'Status'), 'Close');
  });

  await test.step('Reimbursement', async () => {
    await openTab(page, 'Reimbursement');
    await checkScreen(getHeading(page, 'Missing a receipt'));
    await checkModal(getButton(page, 'All dates'), 'Close');
    await checkModal(getRow(page, 'Claim form'), 'Cancel');
    await getButton(page, 'Export ZIP').click();
    await checkScreen(getButton(page, 'Share again'));
  });

  await test.step('Expense detail', async () => {
    await getRow(page, 'Careem').click();
    await checkModal(getButton(page, 'Edit'), 'Close');
    await checkModal(getButton(page, 'Delete'), 'Cancel');
    await checkModal(getRow(page, 'Charged to card'), 'Cancel');
    await getButton(page, 'Add receipt').click();
    await chooseFiles(
      getButton(page, 'Photos'),
      readSample('synthetic-zatca.jpg'),
    );
    await checkScreen(getButton(page, 'Receipt 1 of 1'));
    await checkModal(getButton(page, 'Receipt 1 of 1'), 'Close');
  });
});

test('the Ledger list, Settings, Pro and the lock have no serious accessibility violation', async ({
  openDevice,
}) => {
  const page = await openDevice({
    devState: createLoginState('Lin'),
    path: '/?sample',
  });
  await checkScreen(getHeading(page, 'My ledgers'));
  await checkModal(getButton(page, 'Options for Work trips'), 'Close');

  await getButton(page, 'Settings').click();
  await checkModal(getRow(page, 'Turn on sync'), 'Cancel');
  await getButton(page, 'Privacy policy').click();
  await checkScreen(getHeading(page, 'In short'));
  await getButton(page, 'Back').click();
  await getRow(page, 'Tallygoose Pro').click();
  await checkScreen(getRow(page, '¥68.00'));
  await getRow(page, '¥68.00').click();
  await getButton(page, 'Pay').click();
  await page.getByRole('switch', {name: 'AI Boost'}).click();
  await getButton(page, 'Done').click();

  await operateDevPanel(page, async panel => {
    await panel.getByLabel('Shared text').fill('coffee 18');
    await getButton(panel, 'Text only').click();
  });
  await checkScreen(getHeading(page, 'Add to which ledger?'));
  await getRow(page, 'Work trips').click();
  await checkModal(getButton(page, 'AI Boost'), 'Send');
  await checkScreen(getVisibleText(page, 'Changed by AI Boost'));

  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', {name: 'App lock'}).click();
  await getButton(page, 'Matching face').click();
  await checkScreen(getButton(page, 'Sign out'));
  await checkModal(getButton(page, 'Delete account'), 'Cancel');
  await page.reload();
  await getButton(page, 'Other face').click();
  await checkScreen(getButton(page, 'Unlock'));
});

test('sharing and the tablet layout have no serious accessibility violation', async ({
  openDevice,
}) => {
  const owner = await openDevice({devState: createLoginState('Lin')});
  await createFirstLedger(owner);
  await recordExpense(owner, 'Careem 100 SAR, business');
  const inviteText = await shareInvite(owner, 'Viewer');

  const member = await openDevice({
    devState: createLoginState('Mum'),
    path: process.env.API_URL + getInvitePath(inviteText),
    viewport: TABLET_VIEWPORT,
  });
  await checkScreen(member.getByRole('link').first());
  await member.goto('/');
  await getButton(member, 'Join a ledger').click();
  const linkField = member.getByRole('textbox', {name: 'Invite link'});
  await linkField.fill('not a link');
  await checkScreen(getVisibleText(member, 'not a Tallygoose invite'));
  await linkField.fill(inviteText);
  await checkScreen(getButton(member, 'Join'));
  await acceptInvite(member);
  await checkScreen(getRow(member, 'Careem'));

  await openTab(member, 'Timeline');
  await member.getByRole('checkbox', {name: 'Like'}).click();
  await getButton(member, 'Comment').click();
  await member.getByRole('textbox', {name: 'Comment'}).fill('Landed safely?');
  await getButton(member, 'Post').click();
  await getButton(member, 'Reply').click();
  await checkScreen(getButton(member, 'Cancel'));

  await getButton(owner, 'Sharing').click();
  await checkScreen(getRow(owner, 'Mum'));
  await getRow(owner, 'Mum').click();
  await chooseRole(owner, 'Editor');
  await checkScreen(getButton(owner, 'Remove from ledger'));

  await openTab(member, 'Chat');
  await expect(getButton(member, 'Send')).toBeVisible();
  await operateDevPanel(member, panel => panel.getByLabel('Offline').check());
  await recordExpense(member, 'Panda 50 SAR, personal');
  await getButton(owner, 'Remove from ledger').click();
  await getButton(owner, 'Remove').click();
  await expect(owner.getByRole('dialog')).toHaveCount(0);
  await operateDevPanel(member, panel => panel.getByLabel('Offline').uncheck());
  await expect(getButton(member, 'Create your first ledger')).toBeVisible();
  await checkScreen(getButton(member, 'Review'));
  await getButton(member, 'Review').click();
  await checkScreen(getButton(member, 'Save to…'));
});
