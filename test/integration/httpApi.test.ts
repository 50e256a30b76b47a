/** The axios client against a local stub that answers as proxies, captive portals and broken servers do. */
import {beforeEach, expect, it, vi} from 'vitest';
import {z} from 'zod';
import {startStubServer} from '../../server/test/support/stubServer';
import {createHttpApi} from '../../src/services/api/httpApi';
import {createHttpClient} from '../../src/services/api/httpClient';
import {loadSession, saveSession} from '../../src/services/api/session';
import {createSyncRequest} from '../../src/services/sync/batch';
import {createTestIdentity} from '../support/testDevice';
import {createTestPlatform} from '../support/testPlatform';

const account = {
  id: crypto.randomUUID(),
  provider: 'google',
  displayName: 'Lin',
};
const session = {accountId: account.id, sessionToken: 'first'};
const file = {
  ledgerId: account.id,
  id: account.id,
  mimeType: 'image/jpeg',
  byteSize: 3,
};

let platform, api, handleRequest, requests;

/** Accepts only the session token `second`, which a renewal returns. */
function getServerResponse({url, headers = {}}) {
  if (url === '/auth/nonce') {
    return {body: {nonce: 'nonce'}};
  }
  if (url === '/auth/session') {
    return {body: {account, sessionToken: 'second', serverTime: 0}};
  }
  return headers.authorization === 'Bearer second'
    ? {body: account}
    : {status: 401, body: {code: 'unauthorized', message: 'expired'}};
}

const countRequests = url =>
  requests.filter(request => request.url === url).length;

beforeEach(async () => {
  handleRequest = vi.fn(getServerResponse);
  const stubServer = await startStubServer(handleRequest);
  requests = stubServer.requests;
  platform = createTestPlatform({
    apiUrl: stubServer.url,
    identity: createTestIdentity({signIdentityToken: () => 'token'}, 'Lin'),
  });
  api = createHttpApi(platform);
  await saveSession(platform.secureStorage, session);
});

it.each([
  ["a captive portal's page", 200, '<html>Log in to Wi-Fi</html>'],
  ['an empty success', 200, ''],
  ['JSON of another shape', 200, {ok: true}],
  ["a proxy's 401", 401, 'Unauthorized'],
  ["a proxy's 403", 403, {message: 'Forbidden'}],
  ["a gateway's 502", 502, '<h1>Bad Gateway</h1>'],
])('treats %s as no answer, and keeps the session', async (_, status, body) => {
  handleRequest.mockReturnValue({status, body});
  const results = await Promise.allSettled([
    api.getRates(),
    api.syncLedgers(createSyncRequest([])),
    api.uploadAttachment(file, Uint8Array.of(1, 2, 3)),
    api.downloadAttachment(file),
    api.deleteAccount(),
  ]);
  expect(results.map(result => result.reason?.reason)).toEqual(
    Array(5).fill('unreachable'),
  );
  expect(await loadSession(platform.secureStorage)).toEqual(session);
});

it.each([
  [429, 'rate_limited'],
  [500, 'internal_error'],
])('reports our own %i by its code', async (status, code) => {
  handleRequest.mockReturnValue({status, body: {code, message: code}});
  await expect(api.getAccount()).rejects.toMatchObject({
    name: 'ApiError',
    code,
  });
});

it('sends no token with the rates request, and nothing while offline', async () => {
  await Promise.allSettled([api.getRates()]);
  platform.network.setConnected(false);
  await expect(api.getAccount()).rejects.toMatchObject({reason: 'offline'});
  expect(
    requests.map(({url, headers}) => [url, headers.authorization]),
  ).toEqual([['/rates', undefined]]);
});

it('ends a request that gets no answer at its timeout', async () => {
  handleRequest.mockReturnValue(null);
  const request = createHttpClient(platform)({
    url: '/rates',
    schema: z.unknown(),
    timeout: 20,
  });
  await expect(request).rejects.toMatchObject({reason: 'unreachable'});
});

it.each([
  ['unreachable', request => request.socket.destroy()],
  ['offline', () => platform.network.setConnected(false)],
])(
  'ends a request as %s when its connection is lost',
  async (reason, dropConnection) => {
    handleRequest.mockImplementation(request => {
      dropConnection(request);
    });
    await expect(api.getAccount()).rejects.toMatchObject({reason});
  },
);

it('renews the session once for concurrent requests', async () => {
  expect(await Promise.all([api.getAccount(), api.getAccount()])).toEqual([
    account,
    account,
  ]);
  expect(countRequests('/auth/session')).toBe(1);
});

it('does not renew again when the new token is rejected too', async () => {
  handleRequest.mockImplementation(({url}) => getServerResponse({url}));
  await expect(api.getAccount()).rejects.toMatchObject({code: 'unauthorized'});
  expect([countRequests('/account'), countRequests('/auth/session')]).toEqual([
    2, 1,
  ]);
});

it("renews later when the provider's key server is down", async () => {
  const outage = {
    status: 503,
    body: {code: 'service_unavailable', message: 'key server is unreachable'},
  };
  handleRequest.mockImplementation(({url}) =>
    url === '/auth/session' ? outage : getServerResponse({url}),
  );
  await expect(api.getAccount()).rejects.toMatchObject({
    code: 'service_unavailable',
  });
  handleRequest.mockImplementation(getServerResponse);
  expect(await api.getAccount()).toEqual(account);
});

it('neither overwrites nor uses the session of an account that signed in during the renewal', async () => {
  const otherSession = {accountId: crypto.randomUUID(), sessionToken: 'other'};
  const {getCredentialSilently} = platform.identity;
  platform.identity.getCredentialSilently = nonce =>
    saveSession(platform.secureStorage, otherSession).then(() =>
      getCredentialSilently(nonce),
    );
  await expect(api.getAccount()).rejects.toMatchObject({code: 'unauthorized'});
  expect([
    countRequests('/account'),
    await loadSession(platform.secureStorage),
  ]).toEqual([1, otherSession]);
});
