/** Reads likes and comments. */
import type {RecordKey} from '@tallygoose/core';
import sql, {empty} from 'sql-template-tag';
import type {CommentItem, Reactions} from '../types/timeline';
import {filterByExpense} from '../utils/recordKeys';
import type {Queryable} from './database';
import {likeTable} from './recordTables';
import {selectKeys} from './table';

function listComments(
  queryable: Queryable,
  expenseKeys: readonly RecordKey[],
  maxCommentCount?: number,
) {
  // The window's order would make the planner read all of the ledger's comments.
  return queryable.queryRows<CommentItem & {commentCount: number}>(sql`
    SELECT ledger_id AS ledgerId, id, expense_id AS expenseId, parent_id AS parentId, body,
      created_by AS createdBy, created_at AS createdAt, comment_count AS commentCount,
      (SELECT created_by FROM comments WHERE ledger_id = ranked.ledger_id AND id = ranked.parent_id) AS parentAuthorId
    FROM (
      SELECT *, COUNT(*) OVER expense AS comment_count,
        ROW_NUMBER() OVER (expense ORDER BY created_at DESC, id DESC) AS recency_rank
      FROM comments INDEXED BY comments_by_expense WHERE (ledger_id, expense_id) IN ${selectKeys(expenseKeys)}
      WINDOW expense AS (PARTITION BY ledger_id, expense_id)
    ) AS ranked
    ${maxCommentCount ? sql`WHERE recency_rank <= ${maxCommentCount}` : empty}
    ORDER BY created_at, id`);
}

/** Adds each expense's likes and its latest `maxCommentCount` comments, by default all of them, in two queries. */
export async function includeReactions<Value extends RecordKey>(
  queryable: Queryable,
  expenses: readonly Value[],
  maxCommentCount?: number,
): Promise<(Value & Reactions)[]> {
  const likes = await likeTable.selectRows(
    queryable,
    sql`WHERE (ledger_id, expense_id) IN ${selectKeys(expenses)} AND is_liked ORDER BY created_at, id`,
  );
  const allComments = await listComments(queryable, expenses, maxCommentCount);
  return expenses.map(expense => {
    const comments = filterByExpense(allComments, expense);
    return {
      ...expense,
      likedBy: filterByExpense(likes, expense).map(like => like.createdBy),
      commentCount: comments[0]?.commentCount ?? 0,
      comments: comments.map(({commentCount, ...comment}) => comment),
    };
  });
}
