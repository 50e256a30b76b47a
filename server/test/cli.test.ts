import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {text} from 'node:stream/consumers';
import {build} from 'rolldown';
import {beforeAll, describe, expect, it} from 'vitest';
import buildConfig from '../../dev/server/rolldown.config.mjs';
import {shareTestServer} from './support/serverLifecycle';
import {createSharedLedger} from './support/sharedLedger';
import {createLedger} from './support/testRecords';
import {waitUntil} from './support/waitUntil';

const CLI_PATH = path.join(buildConfig.cwd, buildConfig.output.dir, 'cli.js');

// Deletions are logged at every level.
const server = shareTestServer({environment: {LOG_LEVEL: 'silent'}});

beforeAll(async () => {
  await build({...buildConfig, input: 'src/cli.ts'});
});

async function runCommand(args, {logLines = [], environment = {}} = {}) {
  const child = spawn(process.execPath, [CLI_PATH, ...args], {
    env: {
      DATABASE_URL: server.databaseUrl,
      PGPASSWORD: process.env.PGPASSWORD,
      PUBLIC_URL: 'https://tallygoose.test',
      ...environment,
    },
  });
  child.stdin.end(logLines.join(''));
  const [output, [exitCode]] = await Promise.all([
    text(child.stdout),
    once(child, 'close'),
  ]);
  return {output, exitCode};
}

async function hasAccount({id}) {
  const rows = await server.database.queryRows(
    'SELECT 1 FROM accounts WHERE id = $1',
    [id],
  );
  return rows.length > 0;
}

describe('delete-accounts', () => {
  it('deletes and logs each account, with its ledgers', async () => {
    const {owner, editor, viewer, ledgerId} = await createSharedLedger(server);

    const {exitCode, output} = await runCommand([
      'delete-accounts',
      owner.id,
      editor.id,
    ]);

    expect(exitCode).toBe(0);
    expect(
      output
        .trim()
        .split('\n')
        .map(line => JSON.parse(line)),
    ).toMatchObject([
      {msg: 'account deleted', accountId: owner.id},
      {msg: 'account deleted', accountId: editor.id},
    ]);
    expect(await hasAccount(editor)).toBe(false);
    expect((await viewer.syncLedger(ledgerId)).status).toBe('deleted');
  });

  it.each([
    ['unknown', crypto.randomUUID(), 'does not exist'],
    ['malformed', 'Wei', 'arguments must be'],
  ])(
    'deletes nothing when one id is %s',
    async (_name, id, expectedMessage) => {
      const user = await server.signIn();
      expect(await runCommand(['delete-accounts', user.id, id])).toEqual({
        exitCode: 1,
        output: expect.stringContaining(expectedMessage),
      });
      expect(await hasAccount(user)).toBe(true);
    },
  );

  it('logs the cause of a failure when LOG_LEVEL is silent', async () => {
    const id = crypto.randomUUID();
    expect(
      await runCommand(['delete-accounts', id], {
        environment: {LOG_LEVEL: 'silent'},
      }),
    ).toEqual({
      exitCode: 1,
      output: expect.stringContaining(`account ${id} does not exist`),
    });
  });
});

describe('complete-restore', () => {
  const completeRestore = (backupTime, logLines = server.logLines) =>
    runCommand(['complete-restore', backupTime.toISOString()], {logLines});

  async function recreateAccount() {
    const {requestBody, subject} = await server.signIn();
    await requestBody('DELETE', '/account');
    const deletionTime = Date.now();
    await waitUntil(() => Date.now() > deletionTime);
    return server.signIn('Wei', subject);
  }

  it('repeats the deletions since the backup, from a log with prefixes and other lines', async () => {
    const {owner, editor, ledgerId} = await createSharedLedger(server);
    const ownLedger = await createLedger(editor);
    const backupTime = new Date();
    const backup = await server.createBackup();
    await editor.requestBody('DELETE', '/account');
    await (await server.signIn()).requestBody('DELETE', '/account');
    await server.restoreBackup(backup);

    const result = await completeRestore(backupTime, [
      'Attaching to api-1\n',
      ...server.logLines.map(line => `api-1  | ${line}`),
    ]);

    expect(result).toEqual({
      exitCode: 0,
      output: expect.stringContaining('"deletedCount":1,'),
    });
    expect(await hasAccount(editor)).toBe(false);
    const ownerDevice = await server.signIn('Owner', owner.subject);
    expect(await ownerDevice.pullRecords(ledgerId)).toContainEqual(
      expect.objectContaining({
        id: editor.id,
        displayName: '',
        isActive: false,
      }),
    );
    const newAccount = await server.signIn('Editor', editor.subject);
    expect((await newAccount.syncLedger(ownLedger.id)).status).toBe('deleted');
  });

  it('revokes sessions and pending invites', async () => {
    const {owner, invite} = await createSharedLedger(server);

    await completeRestore(new Date());

    expect((await owner.sendRequest('GET', '/account')).status).toBe(401);
    const preview = await server.anonymous.sendRequest(
      'POST',
      '/invites/preview',
      {token: invite.token},
    );
    expect(preview.status).toBe(404);
  });

  it('keeps a signed-out account that was deleted and re-created before the backup', async () => {
    const user = await recreateAccount();
    await user.requestBody('DELETE', '/auth/session');

    expect((await completeRestore(new Date())).exitCode).toBe(0);
    expect(await hasAccount(user)).toBe(true);
  });

  it('keeps a re-created account with a session when the backup time is too early', async () => {
    const backupTime = new Date();
    const user = await recreateAccount();

    expect((await completeRestore(backupTime)).exitCode).toBe(0);
    expect(await hasAccount(user)).toBe(true);
  });

  it('changes nothing when the line of a deletion is malformed', async () => {
    const user = await server.signIn();

    expect(
      await completeRestore(new Date(), ['\n', 'INFO: account deleted\n']),
    ).toEqual({
      exitCode: 1,
      output: expect.stringContaining('log line 2 must be JSON'),
    });
    expect((await user.sendRequest('GET', '/account')).status).toBe(200);
  });

  it('rejects a backup time without an offset', async () => {
    expect(
      await runCommand(['complete-restore', '2027-01-07T03:00:00']),
    ).toEqual({
      exitCode: 1,
      output: expect.stringContaining('arguments must be'),
    });
  });
});
