import {createHash} from 'node:crypto';
import {createTombstone} from '@tallygoose/core';
import {millisecondsInWeek} from 'date-fns/constants';
import {beforeEach, expect, it} from 'vitest';
import {shareTestServer} from './support/serverLifecycle';
import {createTestClock} from './support/testClock';
import {
  addMember,
  createInvite,
  createLedger,
  removeMember,
} from './support/testRecords';

const clock = createTestClock();
const server = shareTestServer({clock});
let owner, invitee, ledgerId, invite;

async function sendToken(client, action, {token} = invite) {
  return (await client.sendRequest('POST', `/invites/${action}`, {token})).body;
}
const acceptInvite = (user, otherInvite?) =>
  sendToken(user, 'accept', otherInvite);
const previewInvite = () => sendToken(server.anonymous, 'preview');
const listInvites = async () =>
  (await owner.requestBody('GET', `/ledgers/${ledgerId}/invites`)).invites;

beforeEach(async () => {
  owner = await server.signIn('Wei');
  invitee = await server.signIn('Mei');
  ledgerId = (await createLedger(owner, '利雅得')).id;
  invite = await createInvite(owner, ledgerId, 'viewer');
});

it('lists a pending invite without its token', async () => {
  const {url, token, ...expectedInvite} = invite;
  expect(url).toBe(`https://tallygoose.test/invite/${token}`);
  expect(await listInvites()).toEqual([expectedInvite]);
});

it('stores only the SHA-256 hash of invite and session tokens', async () => {
  const storedData = JSON.stringify(await server.createBackup());
  for (const token of [invite.token, owner.sessionToken]) {
    // The backup encodes `bytea` columns in hexadecimal.
    expect(storedData).toContain(
      createHash('sha256').update(token).digest('hex'),
    );
    expect(storedData).not.toContain(Buffer.from(token).toString('hex'));
    expect(storedData).not.toContain(token);
  }
});

it('previews the ledger, inviter and role without redeeming', async () => {
  expect(await previewInvite()).toEqual({
    ledgerId,
    ledgerName: '利雅得',
    inviterName: 'Wei',
    role: 'viewer',
    expiresAt: invite.expiresAt,
  });
  expect(await listInvites()).toHaveLength(1);
});

it('adds the invitee with the role of the invite', async () => {
  expect(await acceptInvite(invitee)).toEqual({ledgerId});
  expect((await invitee.syncLedgers()).unlistedLedgerIds).toEqual([ledgerId]);
  expect((await owner.pullRecords(ledgerId)).at(-1)).toMatchObject({
    id: invitee.id,
    displayName: 'Mei',
    role: 'viewer',
    isActive: true,
  });
  expect(await listInvites()).toEqual([]);
});

it('admits one of several concurrent users', async () => {
  const users = [invitee, await server.signIn(), await server.signIn()];
  const responses = await Promise.all(users.map(user => acceptInvite(user)));
  expect(responses.map(({code}) => code).sort()).toEqual([
    'invite_used',
    'invite_used',
    undefined,
  ]);
});

it('accepts a retry by the same user', async () => {
  await acceptInvite(invitee);
  expect(await acceptInvite(invitee)).toEqual({ledgerId});
});

it("keeps the invite and the owner's role when the owner accepts it", async () => {
  await acceptInvite(owner);
  expect((await owner.syncLedger(ledgerId)).role).toBe('owner');
  expect(await listInvites()).toHaveLength(1);
});

it('expires after 7 days', async () => {
  clock.advanceTime(millisecondsInWeek - 1);
  expect((await previewInvite()).ledgerId).toBe(ledgerId);
  clock.advanceTime(1);
  expect((await previewInvite()).code).toBe('invite_expired');
  expect((await acceptInvite(invitee)).code).toBe('invite_expired');
  expect(await listInvites()).toEqual([]);
});

it.each([
  [
    'it is cancelled',
    () =>
      owner.requestBody('DELETE', `/ledgers/${ledgerId}/invites/${invite.id}`),
  ],
  [
    'its ledger is deleted',
    () =>
      owner.pushChanges(
        ledgerId,
        createTombstone('ledger', {ledgerId, id: ledgerId}),
      ),
  ],
])('is not found after %s', async (_name, invalidateInvite) => {
  await invalidateInvite();
  expect((await previewInvite()).code).toBe('not_found');
  expect((await acceptInvite(invitee)).code).toBe('not_found');
});

it('readmits a removed user only with an invite created after the removal', async () => {
  await addMember(owner, ledgerId, invitee, 'viewer');
  const earlierInvite = await createInvite(owner, ledgerId);
  await removeMember(owner, ledgerId, invitee);

  expect((await acceptInvite(invitee, earlierInvite)).code).toBe(
    'invite_expired',
  );
  expect((await invitee.syncLedgers()).unlistedLedgerIds).toEqual([]);

  await addMember(owner, ledgerId, invitee, 'editor');
  expect((await invitee.syncLedger(ledgerId)).role).toBe('editor');
});
