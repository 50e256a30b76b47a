/** The axios client against a local stub that answers as proxies, captive portals and broken servers do. */
import {once} from 'node:events';
import {createServer} from 'node:http';
import {afterAll, beforeAll, beforeEach, expect, it, vi} from 'vitest';
import {z} from 'zod';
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

let platform, api, handleRequest;

const stubServer = createServer((request, response) => {
  const [status, body] =
    handleRequest(request.url, request.headers.authorization, request) ?? [];
  if (status) {
    response
      .writeHead(status)
      .end(typeof body === 'string' ? body : JSON.stringify(body));
  }
});

/** Accepts only the session token `second`, which a renewal returns. */
function answerAsOurServer(url, authorization) {
  if (url === '/auth/nonce') {
    return [200, {nonce: 'nonce'}];
  }
  if (url === '/auth/session') {
    return [200, {account, sessionToken: 'second', serverTime: 0}];
  }
  return authorization === 'Bearer second'
    ? [200, account]
    : [401, {code: 'unauthorized', message: 'expired'}];
}

const countRequests = url =>
  handleRequest.mock.calls.filter(call => call[0] === url).length;

beforeAll(() => once(stubServer.listen(0, '127.0.0.1'), 'listening'));

afterAll(() => {
  stubServer.close();
  stubServer.closeAllConnections();
});

beforeEach(async () => {
  handleRequest = vi.fn(answerAsOurServer);
  platform = createTestPlatform({
    apiUrl: `http://127.0.0.1:${stubServer.address().port}`,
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
  handleRequest.mockReturnValue([status, body]);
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
  handleRequest.mockReturnValue([status, {code, message: code}]);
  await expect(api.getAccount()).rejects.toMatchObject({
    name: 'ApiError',
    code,
  });
});

it('sends no token with the rates request, and nothing while offline', async () => {
  await Promise.allSettled([api.getRates()]);
  platform.network.setConnected(false);
  await expect(api.getAccount()).rejects.toMatchObject({reason: 'offline'});
  expect(handleRequest.mock.calls.map(call => call.slice(0, 2))).toEqual([
    ['/rates', undefined],
  ]);
});

it('ends a request that gets no answer at its timeout', async () => {
  handleRequest.mockReturnValue(undefined);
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
    handleRequest.mockImplementation((_url, _authorization, request) => {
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

it('does not renew again when the new token is refused too', async () => {
  handleRequest.mockImplementation(url => answerAsOurServer(url));
  await expect(api.getAccount()).rejects.toMatchObject({code: 'unauthorized'});
  expect([countRequests('/account'), countRequests('/auth/session')]).toEqual([
    2, 1,
  ]);
});

it("renews later when the provider's key server is down", async () => {
  const outage = [
    503,
    {code: 'service_unavailable', message: 'key server is unreachable'},
  ];
  handleRequest.mockImplementation(url =>
    url === '/auth/session' ? outage : answerAsOurServer(url),
  );
  await expect(api.getAccount()).rejects.toMatchObject({
    code: 'service_unavailable',
  });
  handleRequest.mockImplementation(answerAsOurServer);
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
