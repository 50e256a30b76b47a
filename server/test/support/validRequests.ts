import {randomUUID} from 'node:crypto';
import {PROTOCOL_VERSION} from '@tallygoose/core/protocol';
import type {SharedLedger} from './sharedLedger';
import {
  createJpegBytes,
  getAttachmentPath,
  getParticipantPath,
} from './testRecords';
import type {TestServer} from './testServer';

interface TestRequest {
  method: string;
  path: string;
  body?: unknown;
}

/** Returns a well-formed request on `ledger` for every endpoint, by its name in the OpenAPI document. */
export async function createValidRequests(
  server: TestServer,
  ledger: SharedLedger,
): Promise<Map<string, TestRequest>> {
  const {ledgerId, owner, author, expense, attachment, comment, like, invite} =
    ledger;
  const {token} = invite;
  const {appStore} = server.fakes;
  const identityToken = await server.signIdentityToken({
    sub: randomUUID(),
    nonce: await server.createNonce(),
  });
  const changes = [ledger.ledger, expense, attachment, comment, like];
  const syncBody = {
    protocolVersion: PROTOCOL_VERSION,
    ledgers: [{ledgerId, ownerId: owner.id, cursor: null, changes}],
  };
  const invitesPath = `/ledgers/${ledgerId}/invites`;
  const participantPath = getParticipantPath(ledgerId, author.id);

  const requests: Record<string, Partial<TestRequest>> = {
    'GET /health': {},
    'GET /rates': {},
    'GET /account-deletion': {},
    'GET /invite/{token}': {path: `/invite/${token}`},
    'GET /.well-known/apple-app-site-association': {},
    'GET /.well-known/assetlinks.json': {},
    'POST /auth/nonce': {},
    'POST /auth/session': {
      body: {
        provider: 'apple',
        identityToken,
        displayName: 'Wei',
        authorizationCode: 'code',
      },
    },
    'DELETE /auth/session': {},
    'GET /account': {},
    'PATCH /account': {body: {displayName: 'Renamed'}},
    'DELETE /account': {},
    'POST /sync': {body: syncBody},
    'POST /sync/wait': {
      body: {...syncBody, ledgers: [{ledgerId, cursor: 'unknown'}]},
    },
    'PUT /attachments/{id}': {
      path: getAttachmentPath(attachment),
      body: createJpegBytes(),
    },
    'GET /attachments/{id}': {path: getAttachmentPath(attachment)},
    'POST /ledgers/{ledgerId}/invites': {
      path: invitesPath,
      body: {role: 'editor'},
    },
    'GET /ledgers/{ledgerId}/invites': {path: invitesPath},
    'DELETE /ledgers/{ledgerId}/invites/{inviteId}': {
      path: `${invitesPath}/${invite.id}`,
    },
    'POST /invites/preview': {body: {token}},
    'POST /invites/accept': {body: {token}},
    'PATCH /ledgers/{ledgerId}/participants/{userId}': {
      path: participantPath,
      body: {role: 'viewer'},
    },
    'DELETE /ledgers/{ledgerId}/participants/{userId}': {path: participantPath},
    'POST /purchases': {body: await appStore.signReceipt(randomUUID())},
    'GET /entitlement': {},
    'POST /app-store/notifications': {
      body: await appStore.signNotification('TEST'),
    },
    'POST /ai/extract': {
      body: {
        text: 'taxi 30 SAR',
        recognizedText: '',
        imageBase64: '/9j/AAAA',
        sentAt: expense.createdAt,
        utcOffsetMinutes: 180,
      },
    },
  };
  return new Map(
    Object.entries(requests).map(([endpoint, request]) => {
      const [method = '', path = ''] = endpoint.split(' ');
      return [endpoint, {method, path, ...request}];
    }),
  );
}
