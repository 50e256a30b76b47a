import {createFakeServer} from '../../test/fakeApi/fakeServer';
import {
  createTestContext,
  saveTestExpenses,
} from '../../test/support/testContext';
import {createSignedInDevice} from '../../test/support/testDevice';
import {createSelection, runTestExport} from '../../test/support/testExports';
import {addTestMember} from '../../test/support/testMembers';
import {readClaimDetails} from '../database/claimRepository';
import {expenseTable} from '../database/recordTables';
import {signIn, signOut} from './account/accounts';
import {changeClaimStatus, saveClaimDetails} from './claims';
import {changeExpenseStatus} from './expenses';

const DETAILS = {
  claimant: '林伟',
  department: '海外工程部',
  purpose: '迪拜项目验收',
  locale: 'zh',
};

let context, ledgerId, expenses;

beforeEach(async () => {
  ({context, ledgerId} = await createTestContext());
  expenses = await saveTestExpenses(context, ledgerId, [{}, {}]);
});

const listStatuses = () =>
  Promise.all(
    expenses.map(
      async expense =>
        (await expenseTable.findRow(context.database, expense)).status,
    ),
  );

it('changes the status of the checked expenses, and returns their keys for undo', async () => {
  const selection = createSelection(ledgerId, {}, {toggledKeys: [expenses[1]]});
  const keys = await changeClaimStatus(context, {
    selection,
    status: 'submitted',
  });
  expect(await listStatuses()).toEqual(['submitted', 'pending']);
  await changeExpenseStatus(context, {
    keys,
    expectedStatus: 'submitted',
    status: 'pending',
  });
  expect(await listStatuses()).toEqual(['pending', 'pending']);
});

it('marks only the exported expenses that are still pending', async () => {
  const {outcome} = await runTestExport(context, {
    selection: createSelection(ledgerId),
  });
  await saveTestExpenses(context, ledgerId, [
    {...expenses[1], status: 'reimbursed'},
  ]);
  expenses.push(...(await saveTestExpenses(context, ledgerId, [{}])));
  await changeExpenseStatus(context, {
    keys: outcome.pendingKeys,
    expectedStatus: 'pending',
    status: 'submitted',
  });
  expect(await listStatuses()).toEqual(['submitted', 'reimbursed', 'pending']);
});

it('lets a viewer export but not change a status', async () => {
  const viewerContext = await addTestMember(context, ledgerId, {
    role: 'viewer',
  });
  const selection = createSelection(ledgerId);
  const {outcome} = await runTestExport(viewerContext, {selection});
  expect(outcome).toMatchObject({step: 'ready', pendingKeys: []});
  await expect(
    changeClaimStatus(viewerContext, {selection, status: 'submitted'}),
  ).rejects.toThrow('errors.forbidden');
});

it('rejects a purpose of more than 200 characters', async () => {
  await saveClaimDetails(context, {...DETAILS, purpose: '事'.repeat(200)});
  await expect(
    saveClaimDetails(context, {...DETAILS, purpose: '事'.repeat(201)}),
  ).rejects.toThrow('errors.textTooLong');
});

it('keeps the details across a restart, and not for the next account', async () => {
  const device = await createSignedInDevice(createFakeServer(), 'Lin');
  await saveClaimDetails(device.context, DETAILS);
  await device.restartApp();
  expect(await readClaimDetails(device.context.database)).toEqual(DETAILS);
  await signOut(device.context);
  device.platform.identity.subject = 'Mum';
  await signIn(device.context, 'sync');
  expect(await readClaimDetails(device.context.database)).toEqual({
    claimant: '',
    department: '',
    purpose: '',
    locale: null,
  });
});
