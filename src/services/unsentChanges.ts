/** What the user can do with work that the server refused: save it to a ledger, or discard it. */
import {LIMITS} from '@tallygoose/core';
import {
  findUnsentChanges,
  listUnsentChangeKeys,
  listUnsentChanges,
  unsentExpenseTable,
} from '../database/unsentChangeRepository';
import type {Page} from '../types/page';
import type {
  UnsentChange,
  UnsentChangeCursor,
  UnsentChangeSelection,
} from '../types/sync';
import {UserError} from '../utils/userError';
import {getOriginalPath} from './attachmentPaths';
import {
  getAttachmentLocation,
  runFileOperation,
} from './attachments/attachmentFiles';
import {saveUnsentChange} from './saveUnsentChange';
import type {ServiceContext} from './serviceContext';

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
  const changes = await context.database.readSnapshot(snapshot =>
    listUnsentChanges(snapshot, cursor, PAGE_SIZE),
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

const listSelectedKeys = async (
  {database}: ServiceContext,
  selection: UnsentChangeSelection,
) => (selection === 'all' ? listUnsentChangeKeys(database) : [selection]);

/** Saves and discards run one at a time, so a double tap saves one copy. Returns what has moved to Chat. */
export function saveUnsentChanges(
  context: ServiceContext,
  {
    selection,
    targetLedgerId,
  }: {selection: UnsentChangeSelection; targetLedgerId: string},
): Promise<{hasDrafts: boolean; hasComments: boolean}> {
  return runFileOperation(context.database, async () => {
    let incompleteChange: UnsentChange | undefined;
    const result = {hasDrafts: false, hasComments: false};
    for (const key of await listSelectedKeys(context, selection)) {
      const [change] = await findUnsentChanges(context.database, [key]);
      if (change) {
        const isComplete = await saveUnsentChange(
          context,
          await omitMissingFiles(context, change),
          targetLedgerId,
        );
        const {expense} = change;
        if (expense.type === 'text' && expense.commentedExpense) {
          result.hasComments = true;
        } else if (expense.type !== 'expense') {
          result.hasDrafts = true;
        }
        if (!isComplete) {
          incompleteChange = change;
        }
      }
    }
    if (incompleteChange) {
      throw new UserError('unsentChanges.reasons.attachment_limit', {
        name: incompleteChange.ledgerName,
        limit: LIMITS.attachmentsPerExpense,
      });
    }
    return result;
  }).finally(() =>
    context.invalidateQueries([
      'unsentChange',
      'draft',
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
