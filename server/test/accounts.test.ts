import {generateKeyPairSync} from 'node:crypto';
import {createTestLedger} from '@tallygoose/core/testing';
import {jwtVerify} from 'jose';
import {describe, expect, it} from 'vitest';
import {createAppleAuthorization} from '../src/auth/appleAuthorization';
import {systemClock} from '../src/clock';
import {shareTestServer} from './support/serverLifecycle';
import {createSharedLedger} from './support/sharedLedger';
import {startStubServer} from './support/stubServer';
import {addMember, createLedger} from './support/testRecords';

const appleAuthorization = {};
const server = shareTestServer({integrations: {appleAuthorization}});

async function findParticipant({owner, ledgerId}, user) {
  return (await owner.pullRecords(ledgerId)).find(({id}) => id === user.id);
}

describe('PATCH /account', () => {
  it('renames the account and its participant records', async () => {
    const ledger = await createSharedLedger(server);
    await ledger.viewer.requestBody('PATCH', '/account', {
      displayName: ' 妈妈 ',
    });
    expect(await ledger.viewer.requestBody('GET', '/account')).toMatchObject({
      displayName: '妈妈',
    });
    expect(await findParticipant(ledger, ledger.viewer)).toMatchObject({
      displayName: '妈妈',
      role: 'viewer',
    });
  });

  it('does not disclose the new name to a ledger from which the user was removed', async () => {
    const ledger = await createSharedLedger(server);
    await ledger.revoked.requestBody('PATCH', '/account', {displayName: 'New'});
    expect(await findParticipant(ledger, ledger.revoked)).toMatchObject({
      displayName: 'Revoked',
    });
  });
});

describe('DELETE /account', () => {
  it('ends every session and deletes the ledgers that it owns', async () => {
    const {owner, editor, ledgerId, expense} = await createSharedLedger(server);
    const tablet = await server.signIn('Owner', owner.subject);

    expect(await owner.requestBody('DELETE', '/account')).toEqual({
      requiresManualRevocation: false,
    });

    expect((await tablet.sendRequest('GET', '/account')).status).toBe(401);
    expect((await editor.syncLedger(ledgerId)).status).toBe('deleted');
    expect(JSON.stringify(await server.createBackup())).not.toContain(
      expense.id,
    );
  });

  it("keeps its expenses in others' ledgers, without its name or access", async () => {
    const ledger = await createSharedLedger(server);
    for (const user of [ledger.author, ledger.revoked]) {
      await user.requestBody('DELETE', '/account');
      const newAccount = await server.signIn('New', user.subject);
      expect((await newAccount.syncLedger(ledger.ledgerId)).status).toBe(
        'revoked',
      );
      expect(await findParticipant(ledger, user)).toMatchObject({
        displayName: '',
        isActive: false,
      });
    }
    expect(await ledger.owner.pullRecords(ledger.ledgerId)).toContainEqual(
      ledger.expense,
    );
  });

  it('leaves no ledger that was created concurrently', async () => {
    const user = await server.signIn();
    const pushLedger = () => {
      const ledger = createTestLedger({ownerId: user.id});
      return user.pushChanges(ledger.id, ledger);
    };
    await Promise.allSettled([
      pushLedger(),
      user.requestBody('DELETE', '/account'),
      pushLedger(),
      pushLedger(),
    ]);
    expect(
      await server.database.queryRows(
        'SELECT FROM ledgers WHERE owner_id = $1 AND NOT is_deleted',
        [user.id],
      ),
    ).toEqual([]);
  });

  it("does not deadlock when members of each other's ledgers delete their accounts", async () => {
    const users = await Promise.all([1, 2, 3].map(() => server.signIn()));
    for (const owner of users) {
      const {id} = await createLedger(owner);
      await Promise.all(users.map(member => addMember(owner, id, member)));
    }
    const responses = await Promise.all(
      users.map(user => user.sendRequest('DELETE', '/account')),
    );
    expect(responses.map(({status}) => status)).toEqual([200, 200, 200]);
  });
});

describe('Sign in with Apple revocation', () => {
  const {publicKey, privateKey} = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });

  async function deleteAppleAccount(failingPath?) {
    const apple = await startStubServer(({url}) => ({
      status: url === failingPath ? 400 : 200,
      body: {refresh_token: 'refresh-1'},
    }));
    const config = {
      APPLE_BUNDLE_ID: 'bundle-id',
      APPLE_TEAM_ID: 'TEAM',
      APPLE_KEY_ID: 'KEY',
      APPLE_PRIVATE_KEY: privateKey,
    };
    Object.assign(
      appleAuthorization,
      createAppleAuthorization(config, systemClock, apple.url),
    );
    const user = await server.signIn('Wei', undefined, {
      provider: 'apple',
      authorizationCode: 'code-1',
    });
    const deletion = await user.requestBody('DELETE', '/account');
    expect((await user.sendRequest('GET', '/account')).status).toBe(401);
    const forms = apple.requests.map(({url, body}) => ({
      url,
      ...Object.fromEntries(new URLSearchParams(body)),
    }));
    return {...deletion, forms};
  }

  it('exchanges the code at sign-in and revokes the token at deletion', async () => {
    const {requiresManualRevocation, forms} = await deleteAppleAccount();
    expect(requiresManualRevocation).toBe(false);
    expect(forms).toMatchObject([
      {
        url: '/auth/token',
        client_id: 'bundle-id',
        code: 'code-1',
        grant_type: 'authorization_code',
      },
      {
        url: '/auth/revoke',
        client_id: 'bundle-id',
        token: 'refresh-1',
        token_type_hint: 'refresh_token',
      },
    ]);
    expect(
      await jwtVerify(forms[1].client_secret, publicKey, {
        requiredClaims: ['iat', 'exp'],
      }),
    ).toMatchObject({
      protectedHeader: {alg: 'ES256', kid: 'KEY'},
      payload: {
        iss: 'TEAM',
        sub: 'bundle-id',
        aud: 'https://appleid.apple.com',
      },
    });
  });

  it.each(['/auth/token', '/auth/revoke'])(
    'requires manual revocation when %s fails',
    async path => {
      expect(await deleteAppleAccount(path)).toMatchObject({
        requiresManualRevocation: true,
      });
    },
  );
});
