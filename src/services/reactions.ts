/** Likes and comments, which every role may write. */
import {
  type Comment,
  commentSchema,
  createRecord,
  createTombstone,
  getLikeId,
  type Like,
  LIMITS,
  type RecordKey,
  toInstant,
  updateRecord,
} from '@tallygoose/core';
import {v4 as createUuid} from 'uuid';
import {commentDraftTable} from '../database/commentDraftTable';
import type {Queryable} from '../database/database';
import {saveLocalChanges} from '../database/recordRepository';
import {commentTable, expenseTable, likeTable} from '../database/recordTables';
import type {CommentDraft} from '../types/timeline';
import type {ServiceContext} from './serviceContext';
import {assertExists, assertPermission, validateText} from './validation';

async function assertCanReact(
  queryable: Queryable,
  userId: string,
  {ledgerId, id}: RecordKey,
) {
  await assertPermission(queryable, {ledgerId, userId}, 'read');
  assertExists(await expenseTable.findRow(queryable, {ledgerId, id}));
}

export function setLike(
  {database, userId, getTimestamp}: ServiceContext,
  {
    ledgerId,
    expenseId,
    isLiked,
  }: Pick<Like, 'ledgerId' | 'expenseId' | 'isLiked'>,
): Promise<void> {
  return database.runTransaction(async transaction => {
    await assertCanReact(transaction, userId, {ledgerId, id: expenseId});
    const key = {ledgerId, id: getLikeId(expenseId, userId)};
    const like = await likeTable.findRow(transaction, key);
    if (isLiked === (like?.isLiked ?? false)) {
      return;
    }
    const timestamp = getTimestamp();
    const state = {isLiked, createdAt: toInstant(timestamp)};
    const fields = {...key, ...state, expenseId, createdBy: userId};
    await saveLocalChanges(transaction, [
      like
        ? updateRecord(like, state, timestamp)
        : createRecord('like', fields, timestamp),
    ]);
  });
}

/** A reply is stored even if its parent has been deleted meanwhile. */
export function addComment(
  {database, userId, getTimestamp}: ServiceContext,
  {
    ledgerId,
    expenseId,
    parentId,
    body,
  }: Pick<Comment, 'ledgerId' | 'expenseId' | 'parentId' | 'body'>,
): Promise<void> {
  return database.runTransaction(async transaction => {
    await assertCanReact(transaction, userId, {ledgerId, id: expenseId});
    const timestamp = getTimestamp();
    const comment = createRecord(
      'comment',
      {
        ledgerId,
        id: createUuid(),
        expenseId,
        parentId,
        body: validateText(body, LIMITS.commentLength),
        createdBy: userId,
        createdAt: toInstant(timestamp),
      },
      timestamp,
    );
    await saveLocalChanges(transaction, [commentSchema.parse(comment)]);
    await commentDraftTable.deleteRows(transaction, [
      {ledgerId, id: expenseId},
    ]);
  });
}

/** Its replies stay. */
export function deleteComment(
  {database, userId}: ServiceContext,
  {ledgerId, id}: RecordKey,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const comment = await commentTable.findRow(transaction, {ledgerId, id});
    if (comment) {
      await assertPermission(
        transaction,
        {ledgerId, userId},
        comment.createdBy === userId ? 'read' : 'manageLedger',
      );
      await saveLocalChanges(transaction, [
        createTombstone('comment', comment),
      ]);
    }
  });
}

/** The composer saves when it unmounts, which also happens after a sync has deleted its expense or its ledger. */
export function saveCommentDraft(
  {database}: ServiceContext,
  draft: RecordKey & CommentDraft,
): Promise<void> {
  return database.runTransaction(async transaction => {
    if (await expenseTable.findRow(transaction, draft)) {
      await commentDraftTable.upsertRows(transaction, [draft]);
    }
  });
}
