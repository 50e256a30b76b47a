import {expect, it} from 'vitest';
import {shareTestServer, startScopedServer} from './support/serverLifecycle';
import {createSharedLedger} from './support/sharedLedger';
import {createValidRequests} from './support/validRequests';

const server = shareTestServer();

it('logs each request as JSON, without tokens or content', async () => {
  const ledger = await createSharedLedger(server);
  const {owner, invite, expense, comment} = ledger;
  await owner.sendRequest('GET', `/invite/${invite.token}/unknown`);
  await owner.sendRequest('GET', `/invite/${invite.token}%zz`);
  for (const {method, path, body} of (
    await createValidRequests(server, ledger)
  ).values()) {
    if (method !== 'DELETE') {
      await owner.sendRequest(method, path, body);
    }
  }

  expect(server.logLines.map(line => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      method: 'GET',
      route: '/invite/:token',
      status: 200,
      durationMs: expect.any(Number),
    }),
  );
  for (const secret of [
    owner.sessionToken,
    invite.token,
    expense.merchant,
    comment.body,
    'taxi 30',
    'eyJ',
  ]) {
    expect(server.logLines.join()).not.toContain(secret);
  }
});

it.each([
  [
    'counts forwarded addresses separately behind a trusted proxy',
    'loopback',
    200,
  ],
  ['ignores X-Forwarded-For by default', '', 429],
])(
  'limits the request rate, and %s',
  async (_name, TRUSTED_PROXIES, expectedStatus) => {
    const {anonymous} = await startScopedServer({
      environment: {
        DATABASE_URL: server.databaseUrl,
        REQUESTS_PER_MINUTE: '2',
        TRUSTED_PROXIES,
      },
    });
    const responses = [];
    for (const address of [
      '192.0.2.1',
      '192.0.2.1',
      '192.0.2.1',
      '192.0.2.2',
    ]) {
      responses.push(
        await anonymous.sendRequest('POST', '/auth/nonce', undefined, {
          'x-forwarded-for': address,
        }),
      );
    }
    expect(responses.map(({status}) => status)).toEqual([
      200,
      200,
      429,
      expectedStatus,
    ]);
    expect(responses[2].body.code).toBe('rate_limited');
    expect(Number(responses[2].headers.get('retry-after'))).toBeGreaterThan(0);
  },
);

it('compresses sync responses', async () => {
  const ledger = await createSharedLedger(server);
  const {method, path, body} = (await createValidRequests(server, ledger)).get(
    'POST /sync',
  );
  const {headers} = await ledger.owner.sendRequest(method, path, body);
  expect(headers.get('content-encoding')).toBe('gzip');
});

it('generates the OpenAPI document from the schemas', async () => {
  const {paths} = await server.anonymous.requestBody('GET', '/openapi.json');
  const {requestBody, responses} = paths['/sync'].post;
  const listFields = ({content}) => content['application/json'].schema.required;
  expect(
    [requestBody, responses[200], responses.default].map(listFields),
  ).toEqual([
    ['protocolVersion', 'ledgers'],
    ['serverTime', 'ledgers', 'unlistedLedgerIds'],
    ['code', 'message'],
  ]);
});
