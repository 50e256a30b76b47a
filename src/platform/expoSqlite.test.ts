import {openDatabaseAsync} from 'expo-sqlite';
import {expoSqliteProvider, MAX_STATEMENT_COUNT} from './expoSqlite';

jest.mock('expo-sqlite', () => ({openDatabaseAsync: jest.fn()}));

let driver, preparedSql, finalizedSql;

beforeEach(async () => {
  preparedSql = [];
  finalizedSql = [];
  openDatabaseAsync.mockResolvedValue({
    async prepareAsync(sql) {
      preparedSql.push(sql);
      return {
        async executeAsync([value]) {
          if (value === null) {
            throw new Error('NOT NULL constraint failed');
          }
          return {getAllAsync: async () => [{value}]};
        },
        finalizeAsync: async () => finalizedSql.push(sql),
      };
    },
    async closeAsync() {},
  });
  driver = await expoSqliteProvider.openDatabase('test.db');
});

it('prepares a statement once, and finalizes it when the database closes', async () => {
  expect(await driver.queryRows('SELECT ?', [1])).toEqual([{value: 1}]);
  expect(await driver.queryRows('SELECT ?', [2])).toEqual([{value: 2}]);
  await driver.close();
  expect([preparedSql, finalizedSql]).toEqual([['SELECT ?'], ['SELECT ?']]);
});

it('prepares a statement again after it has failed', async () => {
  await expect(driver.queryRows('SELECT ?', [null])).rejects.toThrow(
    'NOT NULL',
  );
  expect(finalizedSql).toEqual(['SELECT ?']);
  await driver.queryRows('SELECT ?', [1]);
  expect(preparedSql).toHaveLength(2);
});

it('finalizes the least recently used statement at the limit', async () => {
  for (let index = 0; index <= MAX_STATEMENT_COUNT; index++) {
    await driver.queryRows(`SELECT ${index}`, []);
    await driver.queryRows('SELECT 0', []);
  }
  expect(finalizedSql).toEqual(['SELECT 1']);
});
