import {readdirSync} from 'node:fs';
import {expect, it, onTestFinished} from 'vitest';
import {createTemporaryDatabase} from '../../dev/server/temporaryDatabase';
import {MIGRATIONS_DIRECTORY} from '../src/paths';
import {startScopedServer} from './support/serverLifecycle';

it('applies each migration once when instances start together', async () => {
  const {url, dropDatabase} = await createTemporaryDatabase();
  onTestFinished(dropDatabase);
  const instances = await Promise.all(
    [1, 2, 3].map(() => startScopedServer({environment: {DATABASE_URL: url}})),
  );
  const migrationLines = instances
    .flatMap(({logLines}) => logLines)
    .filter(line => line.includes('migration applied'));
  expect(migrationLines).toHaveLength(readdirSync(MIGRATIONS_DIRECTORY).length);
});

it('sets the idle transaction timeout with SET instead of a startup parameter', async () => {
  const {database} = await startScopedServer();
  expect(
    await database.queryRows(
      "SELECT setting, source FROM pg_settings WHERE name = 'idle_in_transaction_session_timeout'",
    ),
  ).toEqual([{setting: '60000', source: 'session'}]);
});
