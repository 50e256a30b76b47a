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

/** Returns a lookup of the likes and the latest `maxCommentCount` comments, by default all, of each of `expenseKeys`. */
export async function readReactions(
  queryable: Queryable,
  expenseKeys: readonly RecordKey[],
  maxCommentCount?: number,
): Promise<(expenseKey: RecordKey) => Reactions> {
  const [likes, allComments] = await Promise.all([
    likeTable.selectRows(
      queryable,
      sql`WHERE (ledger_id, expense_id) IN ${selectKeys(expenseKeys)} AND is_liked ORDER BY created_at, id`,
    ),
    listComments(queryable, expenseKeys, maxCommentCount),
  ]);
  return expenseKey => {
    const comments = filterByExpense(allComments, expenseKey);
    return {
      likedBy: filterByExpense(likes, expenseKey).map(like => like.createdBy),
      commentCount: comments[0]?.commentCount ?? 0,
      comments: comments.map(({commentCount, ...comment}) => comment),
    };
  };
}
