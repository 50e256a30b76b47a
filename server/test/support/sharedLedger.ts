import {
  createTestAttachment,
  createTestComment,
  createTestExpense,
  createTestLike,
} from '@tallygoose/core/testing';
import {
  addMember,
  createInvite,
  createJpegBytes,
  createLedger,
  getAttachmentPath,
  removeMember,
} from './testRecords';
import type {TestServer} from './testServer';

export type SharedLedger = Awaited<ReturnType<typeof createSharedLedger>>;

/** Creates a ledger with a user in each relation to it, a pending invite, and one record of each type by `author`. */
export async function createSharedLedger(server: TestServer) {
  const users = {
    owner: await server.signIn('Owner'),
    editor: await server.signIn('Editor'),
    viewer: await server.signIn('Viewer'),
    revoked: await server.signIn('Revoked'),
    nonMember: await server.signIn('Non-member'),
    author: await server.signIn('Author'),
  };
  const {owner, author} = users;
  const ledger = await createLedger(owner);
  const ledgerId = ledger.id;
  await addMember(owner, ledgerId, users.viewer, 'viewer');
  for (const member of [users.editor, users.revoked, author]) {
    await addMember(owner, ledgerId, member, 'editor');
  }
  await removeMember(owner, ledgerId, users.revoked);

  const expense = createTestExpense({ledgerId, createdBy: author.id});
  const attachment = createTestAttachment(expense);
  const comment = createTestComment(expense);
  const like = createTestLike(expense, author.id);
  await author.pushChanges(ledgerId, expense, attachment, comment, like);
  await author.requestBody(
    'PUT',
    getAttachmentPath(attachment),
    createJpegBytes(),
  );
  const invite = await createInvite(owner, ledgerId);
  return {
    ...users,
    ledgerId,
    ledger,
    expense,
    attachment,
    comment,
    like,
    invite,
  };
}
