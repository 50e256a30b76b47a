import {createTombstone} from '@tallygoose/core';
import {beforeAll, beforeEach, expect, it} from 'vitest';
import {shareTestServer} from './support/serverLifecycle';
import {createSharedLedger} from './support/sharedLedger';
import {createValidRequests} from './support/validRequests';

const CALLERS = [
  'owner',
  'editor',
  'viewer',
  'revoked',
  'nonMember',
  'anonymous',
];

// The outcome for each of CALLERS.
const NON_PARTICIPANTS = ['revoked', 'not_found', 'unauthorized'];
const ANYONE = Array(6).fill('ok');
const ACCOUNTS = [...Array(5).fill('ok'), 'unauthorized'];
const PRO_ACCOUNTS = [...Array(5).fill('pro_required'), 'unauthorized'];
const PARTICIPANTS = ['ok', 'ok', 'ok', ...NON_PARTICIPANTS];
const EDITORS = ['ok', 'ok', 'forbidden', ...NON_PARTICIPANTS];
const OWNER = ['ok', 'forbidden', 'forbidden', ...NON_PARTICIPANTS];

const LEDGER_ENDPOINTS = {
  'GET /attachments/{id}': PARTICIPANTS,
  'PUT /attachments/{id}': EDITORS,
  'POST /ledgers/{ledgerId}/invites': OWNER,
  'GET /ledgers/{ledgerId}/invites': OWNER,
  'DELETE /ledgers/{ledgerId}/invites/{inviteId}': OWNER,
  'PATCH /ledgers/{ledgerId}/participants/{userId}': OWNER,
  'DELETE /ledgers/{ledgerId}/participants/{userId}': OWNER,
};

const ENDPOINTS = {
  ...LEDGER_ENDPOINTS,
  'GET /health': ANYONE,
  'GET /rates': ANYONE,
  'GET /account-deletion': ANYONE,
  'GET /invite/{token}': ANYONE,
  'GET /.well-known/apple-app-site-association': ANYONE,
  'GET /.well-known/assetlinks.json': ANYONE,
  'POST /auth/nonce': ANYONE,
  'POST /auth/session': ANYONE,
  'POST /invites/preview': ANYONE,
  'POST /app-store/notifications': ANYONE,
  'DELETE /auth/session': ACCOUNTS,
  'GET /account': ACCOUNTS,
  'PATCH /account': ACCOUNTS,
  'DELETE /account': ACCOUNTS,
  'POST /sync': ACCOUNTS,
  'POST /sync/wait': ACCOUNTS,
  'POST /invites/accept': ACCOUNTS,
  'POST /purchases': ACCOUNTS,
  'GET /entitlement': ACCOUNTS,
  'POST /ai/extract': PRO_ACCOUNTS,
};

const server = shareTestServer({
  environment: {
    APPLE_BUNDLE_ID: 'app.tallygoose',
    APPLE_TEAM_ID: 'TEAM',
    ANDROID_PACKAGE_NAME: 'app.tallygoose',
    ANDROID_CERTIFICATE_FINGERPRINTS: Array(32).fill('AB').join(':'),
  },
});
let ledger, otherLedger, requests, backup;

beforeAll(async () => {
  ledger = await createSharedLedger(server);
  otherLedger = await createSharedLedger(server);
  requests = await createValidRequests(server, ledger);
  await server.anonymous.requestBody('GET', '/rates');
  backup = await server.createBackup();
});

beforeEach(() => server.restoreBackup(backup));

/** Sends the request as each of CALLERS, from the same state, and asserts that a rejected request writes nothing. */
async function collectOutcomes({method, path, body}) {
  const initialState = await server.createBackup();
  const outcomes = [];
  for (const caller of CALLERS) {
    const client = ledger[caller] ?? server.anonymous;
    const response = await client.sendRequest(
      method,
      path.replace('{callerId}', client.id),
      body,
    );
    if (response.status < 300) {
      outcomes.push('ok');
      await server.restoreBackup(initialState);
    } else {
      outcomes.push(response.body.code);
      expect(await server.createBackup()).toEqual(initialState);
    }
  }
  return outcomes;
}

it('covers every endpoint of the OpenAPI document', async () => {
  const {paths} = await server.anonymous.requestBody('GET', '/openapi.json');
  const endpoints = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(method => `${method.toUpperCase()} ${path}`),
  );
  expect(Object.keys(ENDPOINTS).sort()).toEqual(endpoints.sort());
});

it.each(Object.entries(ENDPOINTS))(
  'authorizes %s',
  async (endpoint, expectedOutcomes) => {
    expect(await collectOutcomes(requests.get(endpoint))).toEqual(
      expectedOutcomes,
    );
  },
);

it('lets every participant but the owner leave', async () => {
  const path = `/ledgers/${ledger.ledgerId}/participants/{callerId}`;
  expect(await collectOutcomes({method: 'DELETE', path})).toEqual([
    'forbidden',
    'ok',
    'ok',
    ...NON_PARTICIPANTS,
  ]);
});

it.each(Object.keys(LEDGER_ENDPOINTS))(
  'rejects %s on a deleted ledger',
  async endpoint => {
    await ledger.owner.pushChanges(
      ledger.ledgerId,
      createTombstone('ledger', ledger.ledger),
    );
    expect(await collectOutcomes(requests.get(endpoint))).toEqual([
      ...Array(4).fill('deleted'),
      'not_found',
      'unauthorized',
    ]);
  },
);

it.each([
  ['GET /attachments/{id}', 404],
  ['PUT /attachments/{id}', 404],
  ['DELETE /ledgers/{ledgerId}/invites/{inviteId}', 204],
  ['PATCH /ledgers/{ledgerId}/participants/{userId}', 404],
  ['DELETE /ledgers/{ledgerId}/participants/{userId}', 404],
])(
  'ignores an id from another ledger in %s',
  async (endpoint, expectedStatus) => {
    const {attachment, invite, author} = otherLedger;
    const foreignRequests = await createValidRequests(server, {
      ...ledger,
      attachment: {...attachment, ledgerId: ledger.ledgerId},
      invite,
      author,
    });
    const {method, path, body} = foreignRequests.get(endpoint);
    const initialState = await server.createBackup();

    const {status} = await ledger.owner.sendRequest(method, path, body);

    expect(status).toBe(expectedStatus);
    expect(await server.createBackup()).toEqual(initialState);
  },
);
