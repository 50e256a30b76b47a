import {createTestExpense} from '@tallygoose/core/testing';
import {beforeEach, describe, expect, it} from 'vitest';
import {shareTestServer} from './support/serverLifecycle';
import {createSharedLedger} from './support/sharedLedger';
import {removeMember} from './support/testRecords';

const server = shareTestServer();

describe('a backup that lacks later commits', () => {
  let owner, editor, ledgerId, backup;

  beforeEach(async () => {
    ({owner, editor, ledgerId} = await createSharedLedger(server));
    backup = await server.createBackup();
  });

  it('resets a later cursor, even after the version has been reached again', async () => {
    const earlierPage = await editor.syncLedger(ledgerId);
    const laterPage = await editor.pushChanges(
      ledgerId,
      createTestExpense({ledgerId}),
    );
    await server.restoreBackup(backup);
    await owner.pushChanges(ledgerId, createTestExpense({ledgerId}));

    expect(
      (await editor.syncLedger(ledgerId, {cursor: earlierPage.cursor})).status,
    ).toBe('ok');
    expect(
      (await editor.syncLedger(ledgerId, {cursor: laterPage.cursor})).status,
    ).toBe('reset');
    expect(await editor.waitForChanges(laterPage)).toBe(true);
  });

  it("recovers a lost revocation from the owner's device", async () => {
    await removeMember(owner, ledgerId, editor);
    const changes = await owner.pullRecords(ledgerId);
    await server.restoreBackup(backup);
    await owner.syncLedger(ledgerId, {changes, isRestoring: true});
    expect((await editor.syncLedger(ledgerId)).status).toBe('revoked');
  });
});

describe('a backup that lacks the ledger and the accounts', () => {
  let owner, editor, ledger, ledgerId, cursor, records;

  const pushAllRecords = user =>
    user.syncLedger(ledgerId, {
      changes: records,
      ownerId: owner.id,
      isRestoring: true,
    });

  beforeEach(async () => {
    const backup = await server.createBackup();
    ({owner, editor, ledger, ledgerId} = await createSharedLedger(server));
    ({cursor, records} = await owner.syncLedger(ledgerId));
    await server.restoreBackup(backup);
    owner = await server.signIn('Owner', owner.subject);
    editor = await server.signIn('Editor', editor.subject);
  });

  it("is completed by the owner's device, with every author", async () => {
    expect((await owner.syncLedger(ledgerId, {cursor})).status).toBe('reset');
    const page = await pushAllRecords(owner);
    expect(page.rejections).toEqual([]);
    expect(new Set(page.records)).toEqual(new Set(records));
    expect(page.uploadedAttachmentIds).toEqual([]);
  });

  it('is unavailable to a member until the owner has restored it', async () => {
    expect((await pushAllRecords(editor)).status).toBe('unavailable');
    await pushAllRecords(owner);
    expect(await pushAllRecords(editor)).toMatchObject({
      role: 'editor',
      rejections: [],
    });
  });

  it('lists the ledger for a restored member only after their device has synced it', async () => {
    await pushAllRecords(owner);
    await editor.requestBody('PATCH', '/account', {displayName: 'Undisclosed'});
    expect(JSON.stringify(await owner.pullRecords(ledgerId))).not.toContain(
      'Undisclosed',
    );
    expect((await editor.syncLedgers()).unlistedLedgerIds).toEqual([]);
    await editor.syncLedger(ledgerId);
    expect((await editor.syncLedgers()).unlistedLedgerIds).toEqual([ledgerId]);
  });

  it("rejects the owner's push after a member has re-created the ledger's id", async () => {
    const ownerAsMember = {
      ...records.find(({id}) => id === owner.id),
      role: 'editor',
    };
    await editor.syncLedger(ledgerId, {
      changes: [{...ledger, ownerId: editor.id}, ownerAsMember],
      isRestoring: true,
    });
    expect((await pushAllRecords(owner)).status).toBe('unavailable');
    expect(await editor.pullRecords(ledgerId)).toHaveLength(3);
  });
});
