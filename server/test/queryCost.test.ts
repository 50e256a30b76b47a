import {createTombstone} from '@tallygoose/core';
import {
  createTestAttachment,
  createTestComment,
  createTestExpense,
} from '@tallygoose/core/testing';
import {beforeAll, describe, expect, it} from 'vitest';
import {formatCursor} from '../src/ledgers/cursor';
import {createList} from './support/createList';
import {recordStatements} from './support/recordStatements';
import {shareTestServer} from './support/serverLifecycle';
import {createLedger} from './support/testRecords';

const FILLER_RECORD_COUNT = 25_000;

const server = shareTestServer();
let owner;

async function createLargeLedger() {
  const {ledgerId} = await createLedger(owner);
  await server.database.queryRows(
    `WITH head AS (UPDATE ledgers SET version = version + $2 WHERE id = $1 RETURNING version)
     INSERT INTO records (ledger_id, version, type, id, body_bytes, body)
     SELECT $1, generate_series(version - $2 + 1, version), 'expense', gen_random_uuid(), 1000, $3 FROM head`,
    [ledgerId, FILLER_RECORD_COUNT, createTestExpense({ledgerId})],
  );
  const expenses = createList(200, () =>
    createTestExpense({ledgerId, createdBy: owner.id}),
  );
  await owner.pushChanges(
    ledgerId,
    ...expenses.flatMap(expense => [expense, createTestAttachment(expense)]),
  );
  const [head] = await server.database.queryRows(
    'SELECT version, nonce FROM ledgers WHERE id = $1',
    [ledgerId],
  );
  return {ledgerId, expenses, cursor: formatCursor(head)};
}

async function syncChanges(ledger, changes, isRestoring = false) {
  const page = await owner.syncLedger(ledger.ledgerId, {
    cursor: ledger.cursor,
    changes,
    isRestoring,
  });
  expect(page.rejections).toEqual([]);
  ledger.cursor = page.cursor;
}

function countScannedRows(plan) {
  const rowsPerLoop =
    plan['Actual Rows'] + (plan['Rows Removed by Filter'] ?? 0);
  const ownCount = plan['Relation Name']
    ? rowsPerLoop * plan['Actual Loops']
    : 0;
  return (plan.Plans ?? []).reduce(
    (count, child) => count + countScannedRows(child),
    ownCount,
  );
}

/** Runs `statements` again under EXPLAIN ANALYZE, and undoes their writes. */
function measureScannedRows(statements) {
  return server.database.runInTransaction(async transaction => {
    await transaction.queryRows('SAVEPOINT measurement');
    let rowCount = 0;
    for (const {sql, values} of statements.filter(
      statement => statement.values,
    )) {
      const [result] = await transaction.queryRows(
        `EXPLAIN (ANALYZE, FORMAT JSON) ${sql}`,
        values,
      );
      rowCount += countScannedRows(JSON.parse(result['QUERY PLAN'])[0].Plan);
    }
    await transaction.queryRows('ROLLBACK TO measurement');
    return rowCount;
  });
}

beforeAll(async () => {
  owner = await server.signIn();
  await server.database.queryRows(
    'ALTER TABLE records SET (autovacuum_enabled = false)',
  );
});

const analyzeRecords = () => server.database.queryRows('ANALYZE records');

describe.each([
  {statistics: 'missing'},
  {statistics: 'current', afterCreation: analyzeRecords},
  {statistics: 'older than the ledger'},
])(
  "in a large ledger, when the planner's statistics are $statistics",
  ({afterCreation}) => {
    let ledger;

    beforeAll(async () => {
      ledger = await createLargeLedger();
      await afterCreation?.();
    });

    it('the first page of a pull reads one page of rows', async () => {
      const stopRecording = recordStatements();
      await owner.syncLedger(ledger.ledgerId);
      expect(await measureScannedRows(stopRecording())).toBeLessThan(1100);
    });

    it.each([
      ['no change', 3, () => []],
      ['a new expense', 10, ({ledgerId}) => [createTestExpense({ledgerId})]],
      ['a comment', 10, expense => [createTestComment(expense)]],
      ['an attachment', 11, expense => [createTestAttachment(expense)]],
      ['a deletion', 12, expense => [createTombstone('expense', expense)]],
      ['a restored comment', 11, expense => [createTestComment(expense)], true],
    ])(
      'a sync of %s takes %i statements and reads few rows',
      async (_name, expectedCount, createChanges, isRestoring = false) => {
        const stopRecording = recordStatements();
        await syncChanges(
          ledger,
          createChanges(ledger.expenses.pop()),
          isRestoring,
        );
        const statements = stopRecording();

        expect(statements).toHaveLength(expectedCount);
        expect(await measureScannedRows(statements)).toBeLessThan(100);
      },
    );
  },
);
