import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import {exportJWK, generateKeyPair, SignJWT, UnsecuredJWT} from 'jose';
import {describe, expect, it} from 'vitest';
import {createFakeIdentityProvider} from '../../dev/server/fakeIdentityProvider';
import {createIdentityProviders} from '../src/auth/identityProviders';
import {verifyIdentityToken} from '../src/auth/verifyIdentityToken';
import {shareTestServer} from './support/serverLifecycle';
import {startStubServer} from './support/stubServer';
import {createTestClock} from './support/testClock';

const clock = createTestClock();
const server = shareTestServer({clock});

async function createClaims(overrides = {}) {
  return {
    sub: crypto.randomUUID(),
    nonce: await server.createNonce(),
    ...overrides,
  };
}

async function exchangeToken(identityToken, fields = {}) {
  const {body} = await server.anonymous.sendRequest('POST', '/auth/session', {
    provider: 'google',
    identityToken,
    ...fields,
  });
  return body;
}

async function exchangeClaims(overrides, fields = {}) {
  return exchangeToken(
    await server.signIdentityToken(await createClaims(overrides)),
    fields,
  );
}

describe('POST /auth/session', () => {
  it('keys accounts by provider and subject', async () => {
    const first = await exchangeClaims({sub: 'subject-1'});
    const second = await exchangeClaims({sub: 'subject-1'});
    const apple = await exchangeClaims({sub: 'subject-1'}, {provider: 'apple'});
    expect(second.account).toEqual(first.account);
    expect(second.sessionToken).not.toBe(first.sessionToken);
    expect(apple.account.id).not.toBe(first.account.id);
    expect(first.serverTime).toBe(clock.getTime());
  });

  it('keeps the first name that an account gets', async () => {
    const names = [];
    for (const displayName of [undefined, '王伟', 'Other']) {
      names.push(
        (await exchangeClaims({sub: 'subject-2'}, {displayName})).account
          .displayName,
      );
    }
    expect(names).toEqual(['', '王伟', '王伟']);
  });

  it("sanitizes and truncates the token's name", async () => {
    const {account} = await exchangeClaims({name: ` \0${'雁'.repeat(61)}`});
    expect(account.displayName).toBe('雁'.repeat(60));
  });

  it.each([
    ['another issuer', {iss: 'https://other.invalid'}],
    ['another audience', {aud: 'other-app'}],
    ['a past expiry', {exp: 1}],
    ['no expiry', {exp: undefined}],
    ['an empty subject', {sub: ''}],
    ['no nonce', {nonce: undefined}],
    ['an unknown nonce', {nonce: 'unknown\0'}],
  ])('rejects a token with %s', async (_name, overrides) => {
    expect((await exchangeClaims(overrides)).code).toBe(
      'invalid_identity_token',
    );
  });

  it.each([
    [
      'another key',
      async claims =>
        (await createFakeIdentityProvider(clock)).signIdentityToken(claims),
    ],
    ['algorithm none', claims => new UnsecuredJWT(claims).encode()],
    [
      'HS256',
      claims =>
        new SignJWT(claims)
          .setProtectedHeader({alg: 'HS256'})
          .sign(new Uint8Array(32)),
    ],
  ])('rejects a token signed with %s', async (_name, signToken) => {
    const {issuer: iss, audience: aud} = server.fakes.identityProviders.google;
    const token = await signToken(await createClaims({iss, aud, exp: 2 ** 32}));
    expect((await exchangeToken(token)).code).toBe('invalid_identity_token');
  });

  it('accepts a nonce once', async () => {
    const token = await server.signIdentityToken(await createClaims());
    const responses = await Promise.all([
      exchangeToken(token),
      exchangeToken(token),
    ]);
    expect(responses.map(({code}) => code).sort()).toEqual([
      'invalid_identity_token',
      undefined,
    ]);
  });

  it('rejects a nonce after 10 minutes', async () => {
    const token = await server.signIdentityToken(await createClaims());
    clock.advanceTime(10 * millisecondsInMinute);
    expect((await exchangeToken(token)).message).toMatch(/nonce/);
  });

  it('renews the session of an existing account only', async () => {
    const user = await server.signIn();
    const renewSession = () =>
      exchangeClaims({sub: user.subject}, {isRenewal: true});
    expect((await renewSession()).account).toEqual(user.account);
    await user.requestBody('DELETE', '/account');
    expect((await renewSession()).code).toBe('unauthorized');
  });
});

describe('sessions', () => {
  const getStatus = async user =>
    (await user.sendRequest('GET', '/account')).status;

  it('expire after 180 idle days', async () => {
    const user = await server.signIn();
    const statuses = [];
    for (const idleDays of [179, 179, 180]) {
      clock.advanceTime(idleDays * millisecondsInDay);
      statuses.push(await getStatus(user));
    }
    expect(statuses).toEqual([200, 200, 401]);
  });

  it('end on sign-out, on that device only', async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn('Wei', phone.subject);
    await phone.requestBody('DELETE', '/auth/session');
    expect([await getStatus(phone), await getStatus(tablet)]).toEqual([
      401, 200,
    ]);
  });
});

describe('production identity providers', async () => {
  const {publicKey, privateKey} = await generateKeyPair('RS256');
  const keySet = {keys: [{...(await exportJWK(publicKey)), kid: 'key-1'}]};

  async function verifyToken(
    provider,
    {kid = 'key-1', ...claims},
    response = {body: keySet},
  ) {
    const {url} = await startStubServer(() => response);
    const providers = createIdentityProviders({
      APPLE_BUNDLE_ID: 'bundle-id',
      APPLE_JWKS_URL: url,
      GOOGLE_WEB_CLIENT_ID: 'client-id',
      GOOGLE_JWKS_URL: url,
    });
    const token = await new SignJWT({
      sub: 'subject',
      nonce: 'nonce',
      exp: 2 ** 32,
      ...claims,
    })
      .setProtectedHeader({alg: 'RS256', kid})
      .sign(privateKey);
    return verifyIdentityToken(token, providers[provider], clock.getTime());
  }

  const appleClaims = {iss: 'https://appleid.apple.com', aud: 'bundle-id'};

  it.each([
    ['apple', appleClaims],
    ['google', {iss: 'https://accounts.google.com', aud: 'client-id'}],
    ['google', {iss: 'accounts.google.com', aud: 'client-id'}],
  ])('accept a %s token with %j', async (provider, claims) => {
    expect(await verifyToken(provider, claims)).toEqual({
      sub: 'subject',
      nonce: 'nonce',
    });
  });

  it('reject an unknown key id', async () => {
    await expect(
      verifyToken('apple', {...appleClaims, kid: 'key-2'}),
    ).rejects.toMatchObject({status: 401});
  });

  it.each([{status: 500}, {body: '<html>'}, {body: {keys: 1}}])(
    'return 503 when the key server returns %j',
    async response => {
      await expect(
        verifyToken('apple', appleClaims, response),
      ).rejects.toMatchObject({status: 503});
    },
  );
});
