/** The steps of a schedule. Each gets the simulation and one device, and does nothing if it has nothing to act on. */
import {
  CATEGORIES,
  createTombstone,
  getLikeId,
  hasPermission,
  updateRecord,
} from '@tallygoose/core';
import {findInviteToken} from '@tallygoose/core/protocol';
import {findRecords} from '../../../src/database/recordRepository';
import {makeUploadsDue} from '../../../src/database/uploadRepository';
import {signIn} from '../../../src/services/account/accounts';
import {deleteUnusedFiles} from '../../../src/services/attachments/attachmentFiles';
import {
  changeExpenseStatus,
  deleteExpense,
  updateExpense,
} from '../../../src/services/expenses';
import {
  createLedger,
  deleteLedger,
  renameLedger,
} from '../../../src/services/ledgers';
import {syncRecords} from '../../../src/services/sync/syncRecords';
import {uploadNextFile} from '../../../src/services/sync/uploads';
import {
  addComment,
  addExpense,
  addReceipt,
  createAuthoredRecord,
  listRecords,
  saveRecord,
} from '../../support/deviceRecords';

const MAX_CLOCK_SKEW_MS = 2 * 60 * 60_000;

async function listPermittedLedgers(device, permission) {
  return (await device.listLedgers()).filter(({role}) =>
    hasPermission(role, permission),
  );
}

/** Makes an action on a random ledger in which the device's user has `permission`. */
const defineLedgerAction = (permission, act) => async (simulation, device) => {
  const ledger = simulation.random.pickElement(
    await listPermittedLedgers(device, permission),
  );
  return ledger && act(simulation, device, ledger.id);
};

/** Makes an action on a random record that the user can see. */
const defineRecordAction = (type, permission, act) =>
  defineLedgerAction(permission, async (simulation, device, ledgerId) => {
    const expenseIds = (await listRecords(device, 'expense')).map(({id}) => id);
    const records = (await listRecords(device, type)).filter(
      record =>
        record.ledgerId === ledgerId &&
        expenseIds.includes(record.expenseId ?? record.id),
    );
    const record = simulation.random.pickElement(records);
    return record && act(simulation, device, record);
  });

async function trackEdit({oracle}, device, record, edit) {
  await edit;
  const [editedRecord] = await findRecords(device.context.database, [record]);
  oracle.recordWrite(device, editedRecord, record);
}

async function trackDeletion({oracle}, device, record, deleteRecord?) {
  const tombstone = createTombstone(record.type, record);
  await oracle.recordDeletion(device, tombstone);
  await (deleteRecord ? deleteRecord() : saveRecord(device, tombstone));
}

function pickMember({random, devices}, owner) {
  return random.pickElement(
    devices.filter(({context}) => context.userId !== owner.context.userId),
  );
}

export async function renewSession({context}) {
  await context.accountManager.checkSession();
  await signIn(context, 'sync');
}

export async function inviteMember(owner, member, ledgerId, role) {
  const {url} = await owner.context.api.createInvite(ledgerId, role);
  await member.context.api.acceptInvite(findInviteToken(url));
}

const LOCAL_ACTIONS = {
  addExpense: [
    10,
    defineLedgerAction('editExpenses', async ({oracle}, device, ledgerId) =>
      oracle.recordWrite(device, await addExpense(device, ledgerId)),
    ),
  ],
  editExpense: [
    14,
    defineRecordAction(
      'expense',
      'editExpenses',
      (simulation, device, expense) => {
        const {random} = simulation;
        const value = 1 + random.generateInteger(1_000_000);
        const changes = random.pickElement([
          {merchant: `Merchant ${value}`},
          {amount: `${value}.00`},
          {currency: random.pickElement(['SAR', 'EUR', 'USD'])},
          {category: random.pickElement(CATEGORIES)},
        ]);
        return trackEdit(
          simulation,
          device,
          expense,
          updateExpense(device.context, {...expense, changes}),
        );
      },
    ),
  ],
  changeStatus: [
    3,
    defineRecordAction(
      'expense',
      'editExpenses',
      (simulation, device, expense) => {
        const status = expense.status === 'pending' ? 'submitted' : 'pending';
        return trackEdit(
          simulation,
          device,
          expense,
          changeExpenseStatus(device.context, {keys: [expense], status}),
        );
      },
    ),
  ],
  deleteExpense: [
    3,
    defineRecordAction(
      'expense',
      'editExpenses',
      (simulation, device, expense) =>
        trackDeletion(simulation, device, expense, () =>
          deleteExpense(device.context, expense),
        ),
    ),
  ],
  addReceipt: [
    7,
    defineRecordAction(
      'expense',
      'editExpenses',
      async ({oracle}, device, expense) =>
        oracle.recordWrite(device, await addReceipt(device, expense)),
    ),
  ],
  deleteReceipt: [
    2,
    defineRecordAction('attachment', 'editExpenses', trackDeletion),
  ],
  addComment: [
    5,
    defineRecordAction(
      'expense',
      'read',
      async ({oracle, random}, device, expense) =>
        oracle.recordWrite(
          device,
          await addComment(device, expense, random.generateUuid()),
        ),
    ),
  ],
  deleteComment: [
    2,
    defineRecordAction(
      'comment',
      'read',
      (simulation, device, comment) =>
        comment.createdBy === device.context.userId &&
        trackDeletion(simulation, device, comment),
    ),
  ],
  toggleLike: [
    4,
    defineRecordAction(
      'expense',
      'read',
      async ({oracle}, device, {ledgerId, id: expenseId}) => {
        const {database, userId, getTimestamp} = device.context;
        const key = {type: 'like', ledgerId, id: getLikeId(expenseId, userId)};
        const [like] = await findRecords(database, [key]);
        const toggledLike = like
          ? updateRecord(like, {isLiked: !like.isLiked}, getTimestamp())
          : createAuthoredRecord(device, 'like', {
              ...key,
              expenseId,
              isLiked: true,
            });
        oracle.recordWrite(device, await saveRecord(device, toggledLike));
      },
    ),
  ],
  createLedger: [
    1,
    async ({oracle}, device) => {
      const ledgerId = await createLedger(device.context, 'Family');
      const [ledger] = await findRecords(device.context.database, [
        {type: 'ledger', ledgerId, id: ledgerId},
      ]);
      oracle.recordWrite(device, ledger);
    },
  ],
  renameLedger: [
    2,
    defineLedgerAction('manageLedger', (simulation, device, ledgerId) => {
      const name = simulation.random.generateUuid();
      return trackEdit(
        simulation,
        device,
        {type: 'ledger', ledgerId, id: ledgerId},
        renameLedger(device.context, {ledgerId, name}),
      );
    }),
  ],
  deleteLedger: [
    1,
    defineLedgerAction(
      'manageLedger',
      (simulation, device, ledgerId) =>
        simulation.random.generateBoolean(0.3) &&
        trackDeletion(
          simulation,
          device,
          {type: 'ledger', ledgerId, id: ledgerId},
          () => deleteLedger(device.context, ledgerId),
        ),
    ),
  ],
  skewClock: [
    2,
    ({random}, device) => {
      device.platform.clock.skewMs =
        random.generateInteger(2 * MAX_CLOCK_SKEW_MS) - MAX_CLOCK_SKEW_MS;
    },
  ],
  deleteUnusedFiles: [
    3,
    (_simulation, {context}) => deleteUnusedFiles(context),
  ],
  restartApp: [2, (_simulation, device) => device.restartApp()],
};

const NETWORK_ACTIONS = {
  syncRecords: [
    22,
    ({network}, device) => network.runExclusive(device, 'sync', syncRecords),
  ],
  uploadFile: [
    7,
    ({network}, device) =>
      network.runExclusive(device, 'upload', async context => {
        await context.database.runTransaction(makeUploadsDue);
        await uploadNextFile(context);
      }),
  ],
  repeatRequest: [3, ({network}) => network.deliverStaleRequest()],
  renewSession: [2, (_simulation, device) => renewSession(device)],
  inviteMember: [
    4,
    defineLedgerAction('manageLedger', (simulation, owner, ledgerId) =>
      inviteMember(owner, pickMember(simulation, owner), ledgerId, 'editor'),
    ),
  ],
  changeRole: [
    6,
    defineLedgerAction('manageLedger', (simulation, owner, ledgerId) => {
      const {userId} = pickMember(simulation, owner).context;
      simulation.oracle.recordAccessChange(userId);
      return owner.context.api.changeRole(
        {ledgerId, userId},
        simulation.random.pickElement(['editor', 'viewer']),
      );
    }),
  ],
  revokeAccess: [
    2,
    defineLedgerAction('manageLedger', (simulation, owner, ledgerId) => {
      const {userId} = pickMember(simulation, owner).context;
      simulation.oracle.recordAccessChange(userId);
      return owner.context.api.removeParticipant({ledgerId, userId});
    }),
  ],
  createBackup: [
    3,
    async ({server, backups}) => backups.push(await server.createBackup()),
  ],
  restoreBackup: [
    2,
    async ({server, backups, oracle, random}) => {
      const backup = random.pickElement(backups);
      await oracle.recordRestore(() => server.restoreBackup(backup));
    },
  ],
};

/** Each name with its relative frequency and its function. */
export const ACTIONS = {...LOCAL_ACTIONS, ...NETWORK_ACTIONS};
