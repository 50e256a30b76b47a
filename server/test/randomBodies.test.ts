import {errorResponseSchema} from '@tallygoose/core/protocol';
import fc from 'fast-check';
import {beforeAll, expect, it} from 'vitest';
import {shareTestServer} from './support/serverLifecycle';
import {createSharedLedger} from './support/sharedLedger';
import {createLedger} from './support/testRecords';
import {createValidRequests} from './support/validRequests';

const SEED = 20270107;
const VARIANTS_PER_RESTORE = 20;

const server = shareTestServer({environment: {AI_REQUESTS_PER_DAY: '100000'}});
let owner, recordIds, requests, backup;

const edgeValueArbitrary = fc.constantFrom(
  ...[
    '',
    '\0',
    '\ud800',
    "'; --",
    '{',
    'NaN',
    '1.005',
    '-0.00',
    '__proto__',
    'x'.repeat(3000),
  ],
  ...[
    '0000-01-01',
    '2027-02-30',
    '0000-01-01T00:00:00.000Z',
    '2999-12-31T23:59:59.999Z',
  ],
  ...[
    '00000000-0000-0000-0000-000000000000',
    `${'9'.repeat(30)}.00000000-0000-0000-0000-000000000000`,
  ],
  ...[
    0,
    -1,
    0.5,
    2 ** 31,
    2 ** 53,
    1e308,
    true,
    null,
    undefined,
    [],
    [[]],
    {},
    {deleted: true},
    {toString: 1},
  ],
);
const anyValueArbitrary = fc.oneof(
  edgeValueArbitrary,
  fc.jsonValue({stringUnit: 'binary'}),
  fc.uuid(),
);

/** Lists the path of every value within `value`, its own included. */
function listPaths(value) {
  const entries =
    typeof value === 'object' && !Buffer.isBuffer(value)
      ? Object.entries(value ?? {})
      : [];
  return [
    [],
    ...entries.flatMap(([key, child]) =>
      listPaths(child).map(path => [key, ...path]),
    ),
  ];
}

function replaceValue(container, [key, ...path], value) {
  return key === undefined
    ? value
    : Object.assign(structuredClone(container), {
        [key]: replaceValue(container[key], path, value),
      });
}

/** Without new ids, the changes would equal the stored records and cause no write. */
function renewRecordIds(body) {
  return recordIds.reduce(
    (renewed, id) =>
      renewed?.ledgers
        ? JSON.parse(
            JSON.stringify(renewed).replaceAll(id, crypto.randomUUID()),
          )
        : renewed,
    body,
  );
}

/** Sends the variants of each endpoint's valid request. */
async function expectNoServerError(createVariants) {
  for (const request of requests.values()) {
    for (const [index, variant] of createVariants(request).entries()) {
      if (index % VARIANTS_PER_RESTORE === 0) {
        await server.restoreBackup(backup);
      }
      const {method, path, body, headers} = {...request, ...variant};
      const response = await owner.sendRequest(method, path, body, headers);
      const description = `${method} ${path} ${JSON.stringify(variant)}`;
      expect(response.status, description).toBeLessThan(500);
      if (response.status >= 400 && !path.startsWith('/invite/')) {
        expect(
          errorResponseSchema.safeParse(response.body).success,
          description,
        ).toBe(true);
      }
    }
  }
}

const sampleValues = (arbitrary, numRuns) =>
  fc.sample(arbitrary, {seed: SEED, numRuns});

beforeAll(async () => {
  const ledger = await createSharedLedger(server);
  owner = ledger.owner;
  recordIds = [ledger.expense.id, ledger.attachment.id, ledger.comment.id];
  // An unlisted ledger makes every valid long poll return at once.
  await createLedger(owner);
  await owner.requestBody(
    'POST',
    '/purchases',
    await server.fakes.appStore.signReceipt('1'),
  );
  requests = await createValidRequests(server, ledger);
  const [entry] = requests.get('POST /sync').body.ledgers;
  const participant = (await owner.pullRecords(ledger.ledgerId)).find(
    ({role}) => role === 'viewer',
  );
  entry.isRestoring = true;
  entry.changes.push(participant, {
    type: 'comment',
    ledgerId: ledger.ledgerId,
    id: participant.id,
    deleted: true,
  });
  backup = await server.createBackup();
});

it('returns no 5xx when any one value of a body is replaced', () =>
  expectNoServerError(({method, body}) => {
    const paths = method === 'GET' ? [] : listPaths(body);
    const values = sampleValues(
      anyValueArbitrary,
      Math.max(40, 5 * paths.length),
    );
    return paths.length === 0
      ? []
      : values.map((value, index) => ({
          body: replaceValue(
            renewRecordIds(body),
            paths[index % paths.length],
            value,
          ),
        }));
  }));

it('returns no 5xx for random bytes of any content type', () => {
  const variant = fc.record({
    body: fc.oneof(
      fc.uint8Array(),
      fc
        .constantFrom(
          '{"a":',
          '{"__proto__":{}}',
          '['.repeat(50_000) + ']'.repeat(50_000),
        )
        .map(text => Buffer.from(text)),
    ),
    headers: fc.record({
      'content-type': fc.constantFrom(
        'application/json',
        'application/json',
        'image/jpeg',
        'text/plain',
        'application/x-www-form-urlencoded',
        'multipart/form-data',
        ';',
      ),
    }),
  });
  return expectNoServerError(({method}) =>
    method === 'GET' ? [] : sampleValues(variant, 30),
  );
});

it('returns no 5xx when an id or token in a URL is replaced', () => {
  const segments = [
    '',
    '%00',
    '%ff',
    '%',
    'a&ledgerId=b',
    'x'.repeat(500),
    ...sampleValues(fc.oneof(fc.webSegment(), fc.uuid()), 6),
  ];
  return expectNoServerError(({path}) =>
    (path.match(/[0-9a-f-]{32,}/g) ?? []).flatMap(id =>
      segments.map(segment => ({path: path.replace(id, () => segment)})),
    ),
  );
});
