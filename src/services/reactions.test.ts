import {likeSchema} from '@tallygoose/core';
import sql, {empty} from 'sql-template-tag';
import {
  createTestContext,
  saveTestExpenses,
} from '../../test/support/testContext';
import {addTestMember} from '../../test/support/testMembers';
import {commentDraftTable} from '../database/commentDraftTable';
import {likeTable} from '../database/recordTables';
import {
  findExpenseEntry,
  readTimelinePage,
} from '../database/timelineRepository';
import {deleteExpense} from './expenses';
import {
  addComment,
  deleteComment,
  saveCommentDraft,
  setLike,
} from './reactions';

let members;
let expense;

const readEntry = () => findExpenseEntry(members.owner.database, expense);

const likeExpense = (member, isLiked) =>
  setLike(member, {ledgerId: expense.ledgerId, expenseId: expense.id, isLiked});

async function postComment(member, body, parentId = null) {
  member.platform.clock.time += 1_000;
  const {ledgerId, id: expenseId} = expense;
  await addComment(member, {ledgerId, expenseId, parentId, body});
  return (await readEntry()).comments.at(-1);
}

beforeEach(async () => {
  const {context, ledgerId} = await createTestContext();
  [expense] = await saveTestExpenses(context, ledgerId, [
    {},
    {occurredAt: '2027-01-01T00:00:00.000Z'},
  ]);
  members = {
    owner: context,
    editor: await addTestMember(context, ledgerId, {role: 'editor'}),
    viewer: await addTestMember(context, ledgerId, {role: 'viewer'}),
    revoked: await addTestMember(context, ledgerId, {
      role: 'editor',
      isActive: false,
    }),
  };
});

describe('setLike', () => {
  it('keeps one valid record per user', async () => {
    const {owner, viewer} = members;
    await likeExpense(viewer, true);
    await likeExpense(viewer, true);
    owner.platform.clock.time += 1_000;
    await likeExpense(owner, true);
    expect((await readEntry()).likedBy).toEqual([viewer.userId, owner.userId]);
    await likeExpense(viewer, false);
    expect((await readEntry()).likedBy).toEqual([owner.userId]);
    const likes = await likeTable.selectRows(owner.database, empty);
    expect(likeSchema.array().parse(likes)).toHaveLength(2);
  });
});

describe('addComment', () => {
  it('shows the latest two on the card, and all in the detail', async () => {
    const {owner, viewer} = members;
    const question = await postComment(viewer, 'Landed safely?');
    await postComment(owner, ' Yes ', question.id);
    await postComment(viewer, 'Good');
    const filter = {ledgerIds: [expense.ledgerId]};
    const {items} = await readTimelinePage(owner.database, filter, null);
    expect(items).toMatchObject([
      {
        commentCount: 3,
        comments: [
          {body: 'Yes', createdBy: owner.userId, parentAuthorId: viewer.userId},
          {body: 'Good', createdBy: viewer.userId, parentAuthorId: null},
        ],
      },
      {commentCount: 0, comments: []},
    ]);
    expect((await readEntry()).comments).toHaveLength(3);
  });

  it('deletes the draft with the same commit, so that a restart does not offer it again', async () => {
    const {database} = members.owner;
    await database.runTransaction(transaction =>
      commentDraftTable.upsertRows(transaction, [
        {...expense, parentId: null, body: 'Landed?'},
      ]),
    );
    await postComment(members.owner, 'Landed?');
    expect(await commentDraftTable.findRow(database, expense)).toBeUndefined();
  });

  it('accepts 500 characters and rejects 501', async () => {
    const body = '🦢'.repeat(500);
    expect(await postComment(members.viewer, body)).toMatchObject({body});
    await expect(postComment(members.viewer, `${body}!`)).rejects.toThrow(
      'errors.textTooLong',
    );
  });
});

it('stores a comment draft only while its expense exists', async () => {
  const {owner} = members;
  const draft = {...expense, parentId: null, body: 'Landed?'};
  await saveCommentDraft(owner, draft);
  expect(
    await commentDraftTable.findRow(owner.database, expense),
  ).toMatchObject({body: 'Landed?'});

  await deleteExpense(owner, expense);
  await saveCommentDraft(owner, draft);
  expect(
    await commentDraftTable.findRow(owner.database, expense),
  ).toBeUndefined();
});

describe('deleteComment', () => {
  it.each([
    ['owner', 'viewer'],
    ['editor', 'editor'],
    ['viewer', 'viewer'],
  ])("lets the %s delete the %s's comment", async (role, authorRole) => {
    const comment = await postComment(members[authorRole], 'Hello');
    await deleteComment(members[role], comment);
    expect((await readEntry()).comments).toEqual([]);
  });

  it.each([
    ['editor', 'viewer'],
    ['viewer', 'owner'],
  ])("forbids the %s to delete the %s's comment", async (role, authorRole) => {
    const comment = await postComment(members[authorRole], 'Hello');
    await expect(deleteComment(members[role], comment)).rejects.toThrow(
      'errors.forbidden',
    );
  });

  it('keeps the replies from before and after the deletion', async () => {
    const parent = await postComment(members.viewer, 'Landed safely?');
    await postComment(members.owner, 'Before', parent.id);
    await deleteComment(members.viewer, parent);
    await postComment(members.editor, 'After', parent.id);
    expect((await readEntry()).comments).toMatchObject([
      {body: 'Before', parentId: parent.id, parentAuthorId: null},
      {body: 'After', parentId: parent.id, parentAuthorId: null},
    ]);
  });
});

describe.each([
  ['like', member => likeExpense(member, true)],
  ['comment', member => postComment(member, 'Hello')],
])('a %s', (recordType, addReaction) => {
  it('is enqueued in the outbox', async () => {
    await addReaction(members.viewer);
    expect(
      await members.owner.database.queryRows(
        sql`SELECT id FROM outbox WHERE record_type = ${recordType}`,
      ),
    ).toHaveLength(1);
  });

  it('is rejected from a former member, and on a deleted expense', async () => {
    await expect(addReaction(members.revoked)).rejects.toThrow(
      'errors.forbidden',
    );
    await deleteExpense(members.owner, expense);
    await expect(addReaction(members.viewer)).rejects.toThrow('errors.deleted');
  });
});
