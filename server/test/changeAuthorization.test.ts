import {createTombstone, updateRecord} from '@tallygoose/core';
import {
  createTestAttachment,
  createTestComment,
  createTestExpense,
  createTestLike,
} from '@tallygoose/core/testing';
import {beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {shareTestServer} from './support/serverLifecycle';
import {createSharedLedger} from './support/sharedLedger';
import {getAttachmentPath} from './support/testRecords';

// The outcome for the owner, an editor and a viewer.
const PARTICIPANTS = ['ok', 'ok', 'ok'];
const EDITORS = ['ok', 'ok', 'forbidden'];
const OWNER = ['ok', 'forbidden', 'forbidden'];
const NOBODY = ['forbidden', 'forbidden', 'forbidden'];

const server = shareTestServer();
let shared, other, ledgerId, storedRecords, backup;

const editRecord = (record, changes) => updateRecord(record, changes, 0);

function editParticipant({id}, changes) {
  const findRecord = userId =>
    storedRecords.find(record => record.id === userId);
  return editRecord(
    findRecord(id) ?? {...findRecord(shared.viewer.id), id},
    changes,
  );
}

const CHANGES = [
  [
    'renames the ledger',
    OWNER,
    () => editRecord(shared.ledger, {name: 'Trip'}),
  ],
  [
    'deletes the ledger',
    ['deleted', 'forbidden', 'forbidden'],
    () => createTombstone('ledger', shared.ledger),
  ],
  [
    'adds an expense',
    EDITORS,
    ({id}) => createTestExpense({ledgerId, createdBy: id}),
  ],
  [
    'edits an expense',
    EDITORS,
    () => editRecord(shared.expense, {note: 'Late'}),
  ],
  [
    'deletes an expense',
    EDITORS,
    () => createTombstone('expense', shared.expense),
  ],
  [
    'adds an attachment',
    EDITORS,
    ({id}) => createTestAttachment(shared.expense, {createdBy: id}),
  ],
  [
    'edits an attachment',
    EDITORS,
    () => editRecord(shared.attachment, {kind: 'invoice'}),
  ],
  [
    'deletes an attachment',
    EDITORS,
    () => createTombstone('attachment', shared.attachment),
  ],
  [
    'adds a comment',
    PARTICIPANTS,
    ({id}) => createTestComment(shared.expense, {createdBy: id}),
  ],
  [
    'adds a comment as another user',
    NOBODY,
    () => createTestComment(shared.expense),
  ],
  [
    "deletes another user's comment",
    OWNER,
    () => createTombstone('comment', shared.comment),
  ],
  ['adds a like', PARTICIPANTS, ({id}) => createTestLike(shared.expense, id)],
  [
    "removes another user's like",
    NOBODY,
    () => editRecord(shared.like, {isLiked: false}),
  ],
  [
    "changes a member's role",
    OWNER,
    () => editParticipant(shared.author, {role: 'viewer'}),
  ],
  [
    'revokes a member',
    OWNER,
    () => editParticipant(shared.author, {isActive: false}),
  ],
  [
    'makes a member an owner',
    NOBODY,
    () => editParticipant(shared.editor, {role: 'owner'}),
  ],
  [
    'promotes the viewer',
    OWNER,
    () => editParticipant(shared.viewer, {role: 'editor'}),
  ],
  [
    'demotes the owner',
    NOBODY,
    () => editParticipant(shared.owner, {role: 'viewer'}),
  ],
  [
    'readmits a revoked user',
    NOBODY,
    () => editParticipant(shared.revoked, {isActive: true}),
  ],
  ['adds a participant', NOBODY, () => editParticipant(shared.nonMember, {})],
  [
    'renames another user',
    NOBODY,
    () => editParticipant(shared.author, {displayName: 'X'}),
  ],
  [
    'renames the caller',
    PARTICIPANTS,
    caller => editParticipant(caller, {displayName: 'X'}),
  ],
  [
    'leaves the ledger',
    ['forbidden', 'revoked', 'revoked'],
    caller => editParticipant(caller, {isActive: false}),
  ],
];

beforeAll(async () => {
  shared = await createSharedLedger(server);
  other = await createSharedLedger(server);
  ledgerId = shared.ledgerId;
  storedRecords = await shared.owner.pullRecords(ledgerId);
  backup = await server.createBackup();
});

beforeEach(() => server.restoreBackup(backup));

async function pushChange(caller, createChange, isRestoring = false) {
  const change = createChange(caller);
  const result = await caller.syncLedger(ledgerId, {
    changes: [change],
    isRestoring,
  });
  const outcome = result.rejections?.[0]?.code ?? result.status;
  if (outcome === 'ok') {
    expect(result.records).toContainEqual(change);
  }
  if (outcome === 'forbidden') {
    expect(await server.createBackup()).toEqual(backup);
  }
  await server.restoreBackup(backup);
  return outcome;
}

describe.each(CHANGES)(
  'a change that %s',
  (_name, expectedOutcomes, createChange) => {
    it('is authorized by role', async () => {
      expect([
        await pushChange(shared.owner, createChange),
        await pushChange(shared.editor, createChange),
        await pushChange(shared.viewer, createChange),
      ]).toEqual(expectedOutcomes);
    });

    it('gives members no further rights with isRestoring', async () => {
      expect([
        await pushChange(shared.editor, createChange, true),
        await pushChange(shared.viewer, createChange, true),
      ]).toEqual(expectedOutcomes.slice(1));
    });

    it('neither writes nor returns records for a revoked user or a non-member', async () => {
      const {revoked, nonMember} = shared;
      expect(
        await revoked.pushChanges(ledgerId, createChange(revoked)),
      ).toEqual({ledgerId, status: 'revoked'});
      expect(
        await nonMember.pushChanges(ledgerId, createChange(nonMember)),
      ).toEqual({ledgerId, status: 'unavailable'});
      expect(await server.createBackup()).toEqual(backup);
    });
  },
);

it('lets a viewer delete their own comment', async () => {
  const comment = createTestComment(shared.expense, {
    createdBy: shared.viewer.id,
  });
  await shared.viewer.pushChanges(ledgerId, comment);
  expect(
    await pushChange(shared.viewer, () => createTombstone('comment', comment)),
  ).toBe('ok');
});

it('ignores changes to immutable fields', async () => {
  const {editor, ledger, expense, attachment, comment} = shared;
  await editor.pushChanges(
    ledgerId,
    {...ledger, ownerId: editor.id},
    {...expense, createdBy: editor.id},
    {...attachment, byteSize: 1},
    {...comment, body: 'Rewritten'},
  );
  expect(await server.createBackup()).toEqual(backup);
});

describe('ids from another ledger', () => {
  it('rejects records that name the other ledger', async () => {
    const records = await other.owner.pullRecords(other.ledgerId);
    const changes = [
      ...records,
      createTombstone('ledger', other.ledger),
      createTombstone('ledger', {ledgerId, id: other.ledgerId}),
    ];
    const {rejections} = await shared.owner.pushChanges(ledgerId, ...changes);
    expect(rejections).toMatchObject(
      changes.map(() => ({code: 'invalid', record: null})),
    );
    expect(await server.createBackup()).toEqual(backup);
  });

  it("leaves the other ledger's records and files with the same ids intact", async () => {
    const expectedRecords = await other.owner.pullRecords(other.ledgerId);
    const copies = [other.expense, other.attachment, other.comment].map(
      record => ({...record, ledgerId, createdBy: shared.owner.id}),
    );
    const page = await shared.owner.pushChanges(ledgerId, ...copies);
    const download = await shared.owner.sendRequest(
      'GET',
      getAttachmentPath(copies[1]),
    );
    await shared.owner.pushChanges(
      ledgerId,
      ...copies.map(record => createTombstone(record.type, record)),
    );

    expect(page.uploadedAttachmentIds).toEqual([shared.attachment.id]);
    expect(download.body.code).toBe('not_uploaded');
    expect(await other.owner.syncLedger(other.ledgerId)).toMatchObject({
      records: expectedRecords,
      uploadedAttachmentIds: [other.attachment.id],
    });
  });
});
