import {
  acceptInvite,
  chooseRole,
  createLoginState,
  getInvitePath,
  shareInvite,
  turnOnSync,
} from './support/accounts';
import {
  createFirstLedger,
  getButton,
  getTextBox,
  getVisibleText,
  openLedger,
  openTab,
  recordExpense,
  setOffline,
} from './support/actions';
import {chooseFiles} from './support/files';
import {expect, TABLET_VIEWPORT, test} from './support/fixtures';

const getExpenseCard = (page, merchant) =>
  page.getByRole('button', {name: merchant});

async function openOwnerDevice(openDevice, devState = createLoginState('Lin')) {
  const owner = await openDevice({devState});
  await createFirstLedger(owner);
  await recordExpense(owner, 'Careem 100 SAR, personal');
  return owner;
}

test('acceptance 7: a viewer has no Confirm or Edit, and can comment', async ({
  openDevice,
}) => {
  const owner = await openOwnerDevice(openDevice);
  const inviteText = await shareInvite(owner, 'Viewer');
  const viewer = await openDevice({devState: createLoginState('Mum')});
  await getButton(viewer, 'Join a ledger').click();
  await getTextBox(viewer, 'Invite link').fill(inviteText);
  await expect(viewer.getByText('Lin invites you to')).toBeVisible();
  await acceptInvite(viewer);

  const editControls = viewer.getByRole('button', {
    name: /^(Confirm|Edit|Send|Delete)$/,
  });
  await expect(getExpenseCard(viewer, 'Careem')).toContainText('Added by Lin');
  await expect(editControls).toHaveCount(0);
  await getExpenseCard(viewer, 'Careem').click();
  await getTextBox(viewer, 'Comment').fill('Landed safely?');
  await expect(editControls).toHaveCount(0);
  await viewer.keyboard.press('Enter');
  await openTab(owner, 'Timeline');
  await expect(getVisibleText(owner, /Mum.*Landed safely\?/)).toBeVisible();

  await getButton(owner, 'Sharing').click();
  await getButton(owner, 'Mum Viewer').click();
  await chooseRole(owner, 'Editor');
  await expect(getButton(viewer, 'Edit')).toBeVisible();

  await getButton(viewer, 'Back').click();
  await getButton(viewer, 'Sharing').click();
  await getButton(viewer, 'Leave this ledger').click();
  await getButton(viewer, 'Leave').click();
  await expect(getButton(viewer, 'Create your first ledger')).toBeVisible();
  await expect(owner.getByRole('dialog')).toHaveCount(0);
});

test("acceptance 8: an editor's edit on a tablet reaches the owner's timeline; revocation keeps unsent work", async ({
  openDevice,
}) => {
  const owner = await openOwnerDevice(openDevice);
  const path = getInvitePath(await shareInvite(owner, 'Editor'));
  await openTab(owner, 'Timeline');
  const editor = await openDevice({
    devState: createLoginState('Dad'),
    path,
    viewport: TABLET_VIEWPORT,
  });
  await acceptInvite(editor);
  await getExpenseCard(editor, 'Careem').click();
  await getButton(editor, 'Edit').click();
  await getTextBox(editor, 'Amount').fill('120');
  await getButton(editor, 'Save').click();
  await expect(getExpenseCard(owner, 'Careem')).toContainText(
    /120\.00 SAR.*¥230\.40/,
  );

  await setOffline(editor, true);
  await recordExpense(editor, 'Panda 50 SAR, personal');
  await getButton(owner, 'Sharing').click();
  await getButton(owner, 'Dad Editor').click();
  await getButton(owner, 'Remove from ledger').click();
  await getButton(owner, 'Remove').click();
  await expect(owner.getByRole('dialog')).toHaveCount(0);
  await setOffline(editor, false);

  await expect(getButton(editor, 'Create your first ledger')).toBeVisible();
  await getButton(editor, 'Review').click();
  await getButton(editor, 'Save to…').click();
  await getTextBox(editor, 'Ledger name').fill('Mine');
  await getButton(editor, 'Create').click();
  await expect(
    editor.getByRole('heading', {name: 'No unsent changes'}),
  ).toBeVisible();
  await openTab(editor, 'Timeline');
  await expect(getExpenseCard(editor, 'Panda')).toContainText('¥96.00');
});

test('a receipt added offline reaches the second device; signing out and deleting the account remove the data', async ({
  openDevice,
}) => {
  const devState = createLoginState('Lin');
  const phone = await openOwnerDevice(openDevice, devState);
  await getButton(phone, 'Back').click();
  await turnOnSync(phone);
  const secondDevice = await openDevice({devState});
  await turnOnSync(secondDevice);
  for (const page of [phone, secondDevice]) {
    await openLedger(page);
  }

  await setOffline(phone, true);
  await getExpenseCard(phone, 'Careem').click();
  await getButton(phone, 'Add receipt').click();
  await chooseFiles(
    getButton(phone, 'Photos'),
    'dev/samples/synthetic-wechat.png',
  );
  await expect(phone.locator('img[src^="blob:"]:visible').last()).toBeVisible();
  await phone.reload();
  await setOffline(phone, false);
  await expect(
    secondDevice.locator('img[src^="blob:"]:visible'),
  ).not.toHaveJSProperty('naturalWidth', 0);

  for (const [page, action] of [
    [secondDevice, 'Sign out'],
    [phone, 'Delete account'],
  ]) {
    await getButton(page, 'Back').click();
    await getButton(page, 'Settings').click();
    await getButton(page, action).click();
    await getButton(page.getByRole('dialog'), action).click();
    await expect(getButton(page, 'Create your first ledger')).toBeVisible();
  }
});
