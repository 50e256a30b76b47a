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

it.each(['format1'])('opens a database of %s whole', async name => {
  const {
    sessionToken,
    account,
    subject,
    inviteToken,
    deletedLedgerId,
    page,
    rateSet,
  } = JSON.parse(readFixture(`${name}.json`));
  const {url, dropDatabase} = await createTemporaryDatabase();
  onTestFinished(dropDatabase);
  await executeSql(url, readFixture(`${name}.sql`));
  const server = await startScopedServer({
    environment: {DATABASE_URL: url},
    clock: createTestClock(rateSet.fetchedAt),
    integrations: {
      rateFeed: {fetchDailyFile: () => Promise.reject(new Error('timeout'))},
    },
  });
  const owner = createTestClient(server.url, sessionToken);
  const {
    ledgerId,
    cursor,
    uploadedAttachmentIds: [id],
  } = page;

  expect(await owner.requestBody('GET', '/account')).toEqual(account);
  expect((await server.signIn('Other', subject)).account).toEqual(account);
  expect(await owner.syncLedger(ledgerId)).toEqual(page);
  expect((await owner.syncLedger(deletedLedgerId)).status).toBe('deleted');
  expect(
    await owner.requestBody('GET', getAttachmentPath({ledgerId, id})),
  ).toEqual(createJpegBytes());
  expect(
    await owner.requestBody('POST', '/invites/preview', {token: inviteToken}),
  ).toMatchObject({ledgerId});
  expect(await owner.requestBody('GET', '/rates')).toEqual(rateSet);
  expect(await hasEntitlement(owner)).toBe(true);

  const expense = createTestExpense({ledgerId, createdBy: account.id});
  expect(
    (await owner.syncLedger(ledgerId, {cursor, changes: [expense]})).records,
  ).toEqual([expense]);
});
