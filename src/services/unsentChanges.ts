/** What the user can do with work that the server refused: save it as a new expense, or discard it. */
import {
  createRecord,
  LIMITS,
  type LiveRecord,
  type RecordKey,
  toInstant,
} from '@tallygoose/core';
import {v4 as createUuid} from 'uuid';
import {enqueueFileDeletion} from '../database/fileDeletionRepository';
import {saveLocalChanges} from '../database/recordRepository';
import {
  findUnsentChanges,
  listUnsentChangeKeys,
  listUnsentChanges,
  unsentAttachmentTable,
  unsentExpenseTable,
} from '../database/unsentChangeRepository';
import type {Page} from '../types/page';
import type {
  UnsentChange,
  UnsentChangeCursor,
  UnsentChangeSelection,
} from '../types/sync';
import {copyDirectory} from '../utils/copyDirectory';
import {getAttachmentDirectory, getOriginalPath} from './attachmentPaths';
import {
  getAttachmentLocation,
  runFileOperation,
} from './attachments/attachmentFiles';
import type {ServiceContext} from './serviceContext';
import {assertPermission} from './validation';

const PAGE_SIZE = 50;

async function omitMissingFiles(
  context: ServiceContext,
  change: UnsentChange,
): Promise<UnsentChange> {
  const hasFiles = await Promise.all(
    change.attachments.map(attachment =>
      context.platform.fileStorage.hasFile(
        getOriginalPath(
          getAttachmentLocation(context, attachment),
          attachment.mimeType,
        ),
      ),
    ),
  );
  return {
    ...change,
    attachments: change.attachments.filter((_, index) => hasFiles[index]),
  };
}

export async function readUnsentChanges(
  context: ServiceContext,
  cursor: UnsentChangeCursor | null,
): Promise<Page<UnsentChange, UnsentChangeCursor>> {
  const changes = await context.database.runTransaction(transaction =>
    listUnsentChanges(transaction, cursor, PAGE_SIZE),
  );
  const lastChange = changes[PAGE_SIZE - 1];
  return {
    items: await Promise.all(
      changes.map(change => omitMissingFiles(context, change)),
    ),
    nextCursor: lastChange
      ? {createdAt: lastChange.createdAt, id: lastChange.id}
      : null,
  };
}

/** The copy has new ids, because the originals may have tombstones. It keeps the saved rate and CNY amount. */
async function saveCopy(
  context: ServiceContext,
  change: UnsentChange,
  ledgerId: string,
) {
  const {database, userId} = context;
  const {fileStorage} = context.platform;
  const timestamp = context.getTimestamp();
  const getDirectory = (key: RecordKey) =>
    getAttachmentDirectory(getAttachmentLocation(context, key));
  const createIdentity = () => ({
    ledgerId,
    id: createUuid(),
    createdBy: userId,
  });
  const createdAt = toInstant(timestamp);

  const expense = createRecord(
    'expense',
    {...change.expense, ...createIdentity(), createdAt},
    timestamp,
  );
  const expenseId = expense.id;
  const comments = change.comments.map(body =>
    createRecord(
      'comment',
      {...createIdentity(), expenseId, parentId: null, body, createdAt},
      timestamp,
    ),
  );
  const sourceAttachments = change.attachments.slice(
    0,
    LIMITS.attachmentsPerExpense,
  );
  const attachments: LiveRecord[] = [];
  for (const source of sourceAttachments) {
    const attachment = createRecord(
      'attachment',
      {...source, ...createIdentity(), expenseId},
      timestamp,
    );
    attachments.push(attachment);
    await database.runTransaction(transaction =>
      enqueueFileDeletion(transaction, attachment),
    );
    await copyDirectory(
      fileStorage,
      getDirectory(source),
      getDirectory(attachment),
    );
  }
  await database.runTransaction(async transaction => {
    await assertPermission(transaction, {ledgerId, userId}, 'editExpenses');
    await saveLocalChanges(transaction, [expense, ...attachments, ...comments]);
    // Receipts beyond the limit of one expense stay listed.
    await (sourceAttachments.length < change.attachments.length
      ? unsentAttachmentTable.deleteRows(transaction, sourceAttachments)
      : unsentExpenseTable.deleteRows(transaction, [change]));
  });
}

const listSelectedKeys = async (
  {database}: ServiceContext,
  selection: UnsentChangeSelection,
) => (selection === 'all' ? listUnsentChangeKeys(database) : [selection]);

/** Saves and discards run one at a time, so a double tap saves one copy. */
export function saveUnsentChanges(
  context: ServiceContext,
  {
    selection,
    targetLedgerId,
  }: {selection: UnsentChangeSelection; targetLedgerId: string},
): Promise<void> {
  return runFileOperation(context.database, async () => {
    for (const key of await listSelectedKeys(context, selection)) {
      const [change] = await findUnsentChanges(context.database, [key]);
      if (change) {
        await saveCopy(
          context,
          await omitMissingFiles(context, change),
          targetLedgerId,
        );
      }
    }
  }).finally(() =>
    context.invalidateQueries([
      'unsentChange',
      'expense',
      'attachment',
      'comment',
    ]),
  );
}

export function discardUnsentChanges(
  context: ServiceContext,
  selection: UnsentChangeSelection,
): Promise<void> {
  return runFileOperation(context.database, async () => {
    const keys = await listSelectedKeys(context, selection);
    await context.database.runTransaction(transaction =>
      unsentExpenseTable.deleteRows(transaction, keys),
    );
    context.invalidateQueries(['unsentChange']);
  });
}
