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
