import {createTombstone} from '@tallygoose/core';
import {createTestExpense} from '@tallygoose/core/testing';
import {beforeAll, describe, expect, it} from 'vitest';
import {recordStatements} from './support/recordStatements';
import {shareTestServer} from './support/serverLifecycle';
import {
  createLedger,
  createTestAttachment,
  createTestComment,
} from './support/testRecords';

const RECORDS_PER_LEDGER = 3000;

const server = shareTestServer();
const ledgers = {};
let owner;

async function createLargeLedger() {
  const {ledgerId} = await createLedger(owner);
  const ledger = {ledgerId, cursor: null, expenses: []};
  for (let count = 0; count < RECORDS_PER_LEDGER; count += 500) {
    ledger.expenses = Array.from({length: 250}, () =>
      createTestExpense({ledgerId, createdBy: owner.id}),
    );
    await syncChanges(
      ledger,
      ledger.expenses.flatMap(expense => [
        expense,
        createTestAttachment(expense),
      ]),
    );
  }
  return ledger;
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
      rowCount += countScannedRows(result['QUERY PLAN'][0].Plan);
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
  ledgers.include = await createLargeLedger();
  await server.database.queryRows('ANALYZE records');
  ledgers.lack = await createLargeLedger();
});

describe.each(['include', 'lack'])(
  "in a large ledger that the planner's statistics %s",
  ledgerName => {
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
        const ledger = ledgers[ledgerName];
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
