/** The actions that need no server. */
import {
  CATEGORIES,
  createTombstone,
  getLikeId,
  updateRecord,
} from '@tallygoose/core';
import {findRecords} from '../../../src/database/recordRepository';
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
import {
  addComment,
  addExpense,
  addReceipt,
  createAuthoredRecord,
  saveRecord,
} from '../../support/deviceRecords';
import {defineLedgerAction, defineRecordAction} from './actionTargets';

const MAX_CLOCK_SKEW_MS = 2 * 60 * 60_000;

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

/** Each name with its relative frequency and its function. */
export const LOCAL_ACTIONS = {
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
