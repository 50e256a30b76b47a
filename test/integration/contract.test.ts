/** Holds the in-memory fake and the real server, reached through the axios client, to the same behavior. */
import {
  createTombstone,
  LIMITS,
  rateSetSchema,
  updateRecord,
} from '@tallygoose/core';
import {findInviteToken, PROTOCOL_VERSION} from '@tallygoose/core/protocol';
import {createTestExpense, createTestLedger} from '@tallygoose/core/testing';
import {millisecondsInWeek} from 'date-fns/constants';
import {beforeEach, describe, expect, it} from 'vitest';
import {createTestClock} from '../../server/test/support/testClock';
import {loadSession} from '../../src/services/api/session';
import {createFakeServer} from '../fakeApi/fakeServer';
import {addReceipt, getReceiptBytes} from '../support/deviceRecords';
import {createSignedInDevice} from '../support/testDevice';
import {shareRealServer} from './support/realServer';

const clock = createTestClock();
const realServer = shareRealServer({clock});

const expectError = (request, code) =>
  expect(request).rejects.toMatchObject({name: 'ApiError', code});

describe.each([
  ['fake', () => createFakeServer(clock)],
  ['real', () => realServer],
])('the %s server', (_, getServer) => {
  let server,
    ownerDevice,
    owner,
    member,
    ledger,
    ledgerId,
    memberKey,
    expense,
    cursor;

  const createRequest = (...ledgers) => ({
    protocolVersion: PROTOCOL_VERSION,
    ledgers,
  });

  async function syncLedger(api, fields = {}) {
    const {ledgers} = await api.syncLedgers(
      createRequest({ledgerId, cursor: null, changes: [], ...fields}),
    );
    return ledgers[0];
  }

  const createToken = async role =>
    findInviteToken((await owner.createInvite(ledgerId, role)).url);
  const joinLedger = async role => member.acceptInvite(await createToken(role));

  beforeEach(async () => {
    server = getServer();
    ownerDevice = await createSignedInDevice(server, 'Lin');
    const memberDevice = await createSignedInDevice(server, 'Mum');
    const {userId} = ownerDevice.context;
    [owner, member] = [ownerDevice.context.api, memberDevice.context.api];
    ledger = createTestLedger({ownerId: userId});
    ledgerId = ledger.id;
    memberKey = {ledgerId, userId: memberDevice.context.userId};
    expense = createTestExpense({ledgerId, createdBy: userId});
    ({cursor} = await syncLedger(owner, {changes: [ledger, expense]}));
  });

  it('serves rates', async () => {
    expect(rateSetSchema.parse(await owner.getRates()).rates).toHaveProperty(
      'SAR',
    );
  });

  it('accepts a nonce once, and renews no unknown account', async () => {
    async function createSessionRequest(sub) {
      const {nonce} = await owner.createNonce();
      return {
        provider: 'google',
        identityToken: await server.signIdentityToken({sub, nonce}),
        isRenewal: true,
      };
    }
    const request = await createSessionRequest('Lin');
    expect(await owner.createSession(request)).toMatchObject({
      account: await owner.getAccount(),
      serverTime: clock.getTime(),
    });
    await expectError(owner.createSession(request), 'invalid_identity_token');
    await expectError(
      owner.createSession(await createSessionRequest('Dad')),
      'unauthorized',
    );
  });

  it('rejects a deleted session', async () => {
    ownerDevice.platform.identity.isSilent = false;
    await owner.deleteSession(
      (await loadSession(ownerDevice.platform.secureStorage)).sessionToken,
    );
    await expectError(owner.getAccount(), 'unauthorized');
  });

  it('creates a ledger with its owner, merges by timestamp, and ignores a retry', async () => {
    const {records} = await syncLedger(owner);
    expect(records).toEqual(
      expect.arrayContaining([
        ledger,
        expense,
        expect.objectContaining({role: 'owner', displayName: 'Lin'}),
      ]),
    );
    const edit = updateRecord(expense, {note: 'Late'}, clock.getTime());
    const page = await syncLedger(owner, {cursor, changes: [edit]});
    expect(page).toMatchObject({
      status: 'ok',
      role: 'owner',
      rejections: [],
      records: [edit],
      hasMore: false,
    });
    expect(
      await syncLedger(owner, {cursor: page.cursor, changes: [expense]}),
    ).toMatchObject({rejections: [], records: []});
  });

  it('pages a pull, and limits a push', async () => {
    const createExpenses = length =>
      Array.from({length}, () =>
        createTestExpense({...expense, id: crypto.randomUUID()}),
      );
    await syncLedger(owner, {changes: createExpenses(500)});
    await syncLedger(owner, {changes: createExpenses(500)});
    const page = await syncLedger(owner);
    expect(page).toMatchObject({
      records: {length: LIMITS.recordsPerSyncPage},
      hasMore: true,
      remainingCount: 3,
    });
    expect(await syncLedger(owner, {cursor: page.cursor})).toMatchObject({
      records: {length: 3},
      hasMore: false,
    });
    await expectError(
      syncLedger(owner, {changes: createExpenses(501)}),
      'invalid_request',
    );
    await expectError(
      owner.syncLedgers({protocolVersion: 0, ledgers: []}),
      'upgrade_required',
    );
  });

  it("rejects each bad change alone, with the server's record", async () => {
    await joinLedger('viewer');
    const changes = [
      updateRecord(expense, {note: 'Late'}, clock.getTime()),
      {type: 'expense'},
      ledger,
    ];
    expect((await syncLedger(member, {changes})).rejections).toMatchObject([
      {index: 0, code: 'forbidden', record: expense},
      {index: 1, code: 'invalid', record: null},
    ]);
  });

  it('reports a ledger as unavailable, revoked or deleted', async () => {
    expect(await syncLedger(member)).toEqual({ledgerId, status: 'unavailable'});
    await joinLedger('editor');
    expect(
      (await member.syncLedgers(createRequest())).unlistedLedgerIds,
    ).toEqual([ledgerId]);
    await owner.removeParticipant(memberKey);
    expect((await syncLedger(member)).status).toBe('revoked');
    expect(
      (await syncLedger(owner, {changes: [createTombstone('ledger', ledger)]}))
        .status,
    ).toBe('deleted');
  });

  it('answers reset for a cursor from after the restored backup', async () => {
    const backup = await server.createBackup();
    const page = await syncLedger(owner, {
      cursor,
      changes: [createTombstone('expense', expense)],
    });
    await server.restoreBackup(backup);
    expect((await syncLedger(owner, {cursor: page.cursor})).status).toBe(
      'reset',
    );
    expect((await syncLedger(owner, {cursor})).status).toBe('ok');
  });

  it('ends a long poll when the ledger changes', async () => {
    const poll = owner.waitForChanges(createRequest({ledgerId, cursor}));
    await joinLedger('viewer');
    expect(await poll).toEqual({hasChanges: true, serverTime: clock.getTime()});
  });

  it('stores a file after its record, confirms it, and erases it with its expense', async () => {
    const receipt = await addReceipt(ownerDevice, expense);
    const bytes = getReceiptBytes(receipt);
    await joinLedger('viewer');
    await expectError(owner.uploadAttachment(receipt, bytes), 'not_found');
    const page = await syncLedger(owner, {changes: [receipt]});
    expect(page.uploadedAttachmentIds).toEqual([]);
    await expectError(member.downloadAttachment(receipt), 'not_uploaded');
    await expectError(member.uploadAttachment(receipt, bytes), 'forbidden');
    await expectError(
      owner.uploadAttachment(receipt, bytes.subarray(1)),
      'invalid_content',
    );

    await owner.uploadAttachment(
      receipt,
      Uint8Array.of(0, ...bytes, 0).subarray(1, -1),
    );
    expect(await member.downloadAttachment(receipt)).toEqual(bytes);
    expect(await syncLedger(owner, {cursor: page.cursor})).toMatchObject({
      records: [receipt],
      uploadedAttachmentIds: [receipt.id],
    });
    await syncLedger(owner, {changes: [createTombstone('expense', expense)]});
    await expectError(member.downloadAttachment(receipt), 'not_found');
  });

  it('previews an invite, and redeems it once', async () => {
    const token = await createToken('editor');
    expect(await member.previewInvite(token)).toMatchObject({
      ledgerId,
      ledgerName: 'Family',
      inviterName: 'Lin',
      role: 'editor',
    });
    expect([
      await member.acceptInvite(token),
      await member.acceptInvite(token),
    ]).toEqual([{ledgerId}, {ledgerId}]);
    await expectError(member.createInvite(ledgerId, 'viewer'), 'forbidden');
    await member.removeParticipant(memberKey);
    await expectError(member.acceptInvite(token), 'invite_used');
  });

  it('readmits a removed member only with a later invite', async () => {
    const earlierToken = await createToken('editor');
    await joinLedger('viewer');
    await owner.removeParticipant(memberKey);
    await expectError(member.acceptInvite(earlierToken), 'invite_expired');
    expect(await joinLedger('viewer')).toEqual({ledgerId});
  });

  it('lists an invite until it is cancelled or expires', async () => {
    const {url, ...invite} = await owner.createInvite(ledgerId, 'viewer');
    expect(await owner.listInvites(ledgerId)).toEqual({invites: [invite]});
    await owner.cancelInvite(ledgerId, invite.id);
    await expectError(member.previewInvite(findInviteToken(url)), 'not_found');
    const token = await createToken('viewer');
    clock.advanceTime(millisecondsInWeek);
    await expectError(member.acceptInvite(token), 'invite_expired');
    expect(await owner.listInvites(ledgerId)).toEqual({invites: []});
  });

  it('lets only the owner change a role', async () => {
    await joinLedger('viewer');
    await expectError(member.changeRole(memberKey, 'editor'), 'forbidden');
    await owner.changeRole(memberKey, 'editor');
    expect((await syncLedger(member)).role).toBe('editor');
    await owner.removeParticipant(memberKey);
    await expectError(owner.changeRole(memberKey, 'editor'), 'not_found');
    await expectError(member.listInvites(ledgerId), 'revoked');
  });

  it("updates a member's name in the ledger, and erases it with the account", async () => {
    await joinLedger('viewer');
    expect(await member.updateAccount({displayName: '妈妈'})).toMatchObject({
      displayName: '妈妈',
    });
    expect((await syncLedger(owner, {cursor})).records).toMatchObject([
      {displayName: '妈妈', isActive: true},
    ]);
    expect(await member.deleteAccount()).toEqual({
      requiresManualRevocation: false,
    });
    expect((await syncLedger(owner, {cursor})).records).toMatchObject([
      {displayName: '', isActive: false},
    ]);
  });
});
