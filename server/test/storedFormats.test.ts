import {readFileSync} from 'node:fs';
import path from 'node:path';
import {createTestExpense} from '@tallygoose/core/testing';
import {expect, it, onTestFinished} from 'vitest';
import {executeSql} from '../../dev/server/postgres';
import {createTemporaryDatabase} from '../../dev/server/temporaryDatabase';
import {hasEntitlement} from './support/purchases';
import {startScopedServer} from './support/serverLifecycle';
import {createTestClient} from './support/testClient';
import {createTestClock} from './support/testClock';
import {createJpegBytes, getAttachmentPath} from './support/testRecords';

const readFixture = fileName =>
  readFileSync(path.join(import.meta.dirname, 'fixtures', fileName), 'utf8');

/** Each later fixture is an upgrade of the first, and holds the same values. */
const {
  sessionToken,
  account,
  subject,
  inviteToken,
  deletedLedgerId,
  page,
  rateSet,
} = JSON.parse(readFixture('format1.json'));

const startServer = databaseUrl =>
  startScopedServer({
    environment: {DATABASE_URL: databaseUrl},
    clock: createTestClock(rateSet.fetchedAt),
    integrations: {
      rateFeed: {fetchDailyFile: () => Promise.reject(new Error('timeout'))},
    },
  });

async function loadDump(name) {
  const {url, dropDatabase} = await createTemporaryDatabase();
  onTestFinished(dropDatabase);
  await executeSql(url, readFixture(`${name}.sql`));
  return url;
}

async function getTokenStatuses(server, token = sessionToken) {
  const {sendRequest} = createTestClient(server.url, token);
  return {
    session: (await sendRequest('GET', '/account')).status,
    invite: (
      await sendRequest('POST', '/invites/preview', {token: inviteToken})
    ).status,
  };
}

it.each(['format1', 'format2'])(
  'reads and extends the data of a %s dump',
  async name => {
    const server = await startServer(await loadDump(name));
    const owner = await server.signIn('Other', subject);
    const {
      ledgerId,
      cursor,
      uploadedAttachmentIds: [id],
    } = page;

    expect(await owner.requestBody('GET', '/account')).toEqual(account);
    expect(await owner.syncLedger(ledgerId)).toEqual(page);
    expect((await owner.syncLedger(deletedLedgerId)).status).toBe('deleted');
    expect(
      await owner.requestBody('GET', getAttachmentPath({ledgerId, id})),
    ).toEqual(createJpegBytes());
    expect(await owner.requestBody('GET', '/rates')).toEqual(rateSet);
    expect(await hasEntitlement(owner)).toBe(true);

    const expense = createTestExpense({ledgerId, createdBy: account.id});
    expect(
      (await owner.syncLedger(ledgerId, {cursor, changes: [expense]})).records,
    ).toEqual([expense]);
  },
);

it('keeps sessions and invites through an upgrade, a vacuum and a restart', async () => {
  const databaseUrl = await loadDump('format1');
  await startServer(databaseUrl);
  await executeSql(databaseUrl, 'VACUUM (FULL, FREEZE) restore_marker');
  expect(await getTokenStatuses(await startServer(databaseUrl))).toEqual({
    session: 200,
    invite: 200,
  });
});

it('revokes the sessions and pending invites of a restored dump, once', async () => {
  const databaseUrl = await loadDump('format2');
  const server = await startServer(databaseUrl);
  expect(await getTokenStatuses(server)).toEqual({session: 401, invite: 404});

  const owner = await server.signIn('Other', subject, {isRenewal: true});
  expect(
    await getTokenStatuses(await startServer(databaseUrl), owner.sessionToken),
  ).toEqual({session: 200, invite: 404});
});
