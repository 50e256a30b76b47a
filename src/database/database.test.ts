import sql from 'sql-template-tag';
import {createTestPlatform} from '../../test/support/testPlatform';
import {createDatabase} from './database';

async function createTestDatabase() {
  const driver = await createTestPlatform().sqlite.openDatabase('test.db');
  await driver.executeScript(
    'CREATE TABLE items (value TEXT); PRAGMA max_page_count = 4',
  );
  return createDatabase(driver);
}

const insertItem = (transaction, value) =>
  transaction.executeStatement(sql`INSERT INTO items VALUES (${value})`);

it('rolls back a failed transaction without affecting concurrent calls', async () => {
  const database = await createTestDatabase();
  const [failure, , rows] = await Promise.allSettled([
    database.runTransaction(async transaction => {
      await insertItem(transaction, 'rolled back');
      throw new Error('Expected failure');
    }),
    database.runTransaction(transaction =>
      insertItem(transaction, 'committed'),
    ),
    database.queryRows(sql`SELECT value FROM items`),
  ]);
  expect(failure.reason.message).toBe('Expected failure');
  expect(rows.value).toEqual([{value: 'committed'}]);
});

it('delays a write until the queries of a snapshot have ended', async () => {
  const database = await createTestDatabase();
  const selectItems = sql`SELECT value FROM items`;
  const [results] = await Promise.all([
    database.readSnapshot(async snapshot => {
      const firstRows = await snapshot.queryRows(selectItems);
      await new Promise(resolve => setTimeout(resolve));
      return [firstRows, await snapshot.queryRows(selectItems)];
    }),
    database.runTransaction(transaction => insertItem(transaction, 'later')),
  ]);
  expect(results).toEqual([[], []]);
  expect(await database.queryRows(selectItems)).toEqual([{value: 'later'}]);
});

it('reports a full disk and stays usable', async () => {
  const database = await createTestDatabase();
  await expect(
    database.runTransaction(transaction =>
      insertItem(transaction, 'x'.repeat(100_000)),
    ),
  ).rejects.toMatchObject({
    message: expect.stringContaining('full'),
  });
  await database.runTransaction(transaction =>
    insertItem(transaction, 'small'),
  );
  expect(await database.queryRows(sql`SELECT value FROM items`)).toEqual([
    {value: 'small'},
  ]);
});
