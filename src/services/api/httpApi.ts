import {rateSetSchema} from '@tallygoose/core';
import {
  accountDeletionSchema,
  accountSchema,
  AI_TIMEOUT_MS,
  aiExtractionResponseSchema,
  createdInviteSchema,
  entitlementSchema,
  inviteAcceptanceSchema,
  inviteListSchema,
  invitePreviewSchema,
  LONG_POLL_TIMEOUT_MS,
  nonceResponseSchema,
  sessionResponseSchema,
  syncResponseSchema,
  waitResponseSchema,
} from '@tallygoose/core/protocol';
import {z} from 'zod';
import type {PlatformServices} from '../../platform';
import type {Api, AttachmentFile, ParticipantKey} from './api';
import {createHttpClient, type SendRequest} from './httpClient';
import {createAuthorizer, type SessionPlatform} from './session';

const RATES_TIMEOUT_MS = 8_000;
const SYNC_TIMEOUT_MS = 60_000;
const MAX_SYNC_TIMEOUT_MS = 240_000;
const LONG_POLL_MARGIN_MS = 10_000;
const FILE_BASE_TIMEOUT_MS = 30_000;
/** The slowest connection on which a file transfer still completes. */
const MIN_BYTES_PER_MS = 8;

const noContentSchema = z.undefined();

const getTransferTimeout = (byteSize: number) =>
  FILE_BASE_TIMEOUT_MS + Math.ceil(byteSize / MIN_BYTES_PER_MS);

const getFileConfig = ({ledgerId, id, byteSize}: AttachmentFile) => ({
  url: `/attachments/${id}`,
  params: {ledgerId},
  timeout: getTransferTimeout(byteSize),
});

const createFileSchema = ({byteSize}: AttachmentFile) =>
  z
    .custom<ArrayBuffer>()
    .transform(buffer => new Uint8Array(buffer))
    .refine(bytes => bytes.length === byteSize);

const getInvitesUrl = (ledgerId: string) => `/ledgers/${ledgerId}/invites`;

const getParticipantUrl = ({ledgerId, userId}: ParticipantKey) =>
  `/ledgers/${ledgerId}/participants/${userId}`;

/** A retry has the same size, so a fixed timeout could fail forever. Each sync gets twice the duration of the last. */
function createSyncSender(sendRequest: SendRequest): SendRequest {
  let lastDurationMs = 0;
  return request => {
    const startTime = Date.now();
    const timeout = Math.min(
      Math.max(SYNC_TIMEOUT_MS, 2 * lastDurationMs),
      MAX_SYNC_TIMEOUT_MS,
    );
    return sendRequest({...request, timeout}).finally(() => {
      lastDurationMs = Date.now() - startTime;
    });
  };
}

export function createHttpApi(
  platform: Pick<PlatformServices, 'apiUrl' | 'network'> & SessionPlatform,
): Api {
  const sendRequest = createHttpClient(platform);
  const openApi = {
    getRates: () =>
      sendRequest({
        url: '/rates',
        schema: rateSetSchema,
        timeout: RATES_TIMEOUT_MS,
      }),
    createNonce: () =>
      sendRequest({
        method: 'POST',
        url: '/auth/nonce',
        data: {},
        schema: nonceResponseSchema,
      }),
    createSession: data =>
      sendRequest({
        method: 'POST',
        url: '/auth/session',
        data,
        schema: sessionResponseSchema,
      }),
    deleteSession: sessionToken =>
      sendRequest({
        method: 'DELETE',
        url: '/auth/session',
        sessionToken,
        schema: noContentSchema,
      }),
    previewInvite: token =>
      sendRequest({
        method: 'POST',
        url: '/invites/preview',
        data: {token},
        schema: invitePreviewSchema,
      }),
  } satisfies Partial<Api>;

  const authorizeRequest = createAuthorizer(platform, openApi);
  const sendAuthorized: SendRequest = request =>
    authorizeRequest(sessionToken => sendRequest({...request, sessionToken}));

  const sendSync = createSyncSender(sendAuthorized);

  return {
    ...openApi,
    getAccount: () => sendAuthorized({url: '/account', schema: accountSchema}),
    updateAccount: data =>
      sendAuthorized({
        method: 'PATCH',
        url: '/account',
        data,
        schema: accountSchema,
      }),
    deleteAccount: () =>
      sendAuthorized({
        method: 'DELETE',
        url: '/account',
        schema: accountDeletionSchema,
        timeout: SYNC_TIMEOUT_MS,
      }),
    syncLedgers: (data, signal) =>
      sendSync({
        method: 'POST',
        url: '/sync',
        data,
        schema: syncResponseSchema,
        signal,
      }),
    waitForChanges: (data, signal) =>
      sendAuthorized({
        method: 'POST',
        url: '/sync/wait',
        data,
        schema: waitResponseSchema,
        timeout: LONG_POLL_TIMEOUT_MS + LONG_POLL_MARGIN_MS,
        signal,
      }),
    uploadAttachment: (file, bytes, signal) =>
      sendAuthorized({
        ...getFileConfig(file),
        method: 'PUT',
        headers: {'Content-Type': file.mimeType},
        // axios sends the whole buffer of a typed array, so the bytes are copied into one of their exact length.
        data: new Uint8Array(bytes).buffer,
        schema: noContentSchema,
        signal,
      }),
    downloadAttachment: file =>
      sendAuthorized({
        ...getFileConfig(file),
        responseType: 'arraybuffer',
        schema: createFileSchema(file),
      }),
    createInvite: (ledgerId, role) =>
      sendAuthorized({
        method: 'POST',
        url: getInvitesUrl(ledgerId),
        data: {role},
        schema: createdInviteSchema,
      }),
    listInvites: ledgerId =>
      sendAuthorized({url: getInvitesUrl(ledgerId), schema: inviteListSchema}),
    cancelInvite: (ledgerId, inviteId) =>
      sendAuthorized({
        method: 'DELETE',
        url: `${getInvitesUrl(ledgerId)}/${inviteId}`,
        schema: noContentSchema,
      }),
    acceptInvite: token =>
      sendAuthorized({
        method: 'POST',
        url: '/invites/accept',
        data: {token},
        schema: inviteAcceptanceSchema,
      }),
    changeRole: (participant, role) =>
      sendAuthorized({
        method: 'PATCH',
        url: getParticipantUrl(participant),
        data: {role},
        schema: noContentSchema,
      }),
    removeParticipant: participant =>
      sendAuthorized({
        method: 'DELETE',
        url: getParticipantUrl(participant),
        schema: noContentSchema,
      }),
    registerPurchase: data =>
      sendAuthorized({
        method: 'POST',
        url: '/purchases',
        data,
        schema: entitlementSchema,
      }),
    extractWithAi: (data, signal) =>
      sendAuthorized({
        method: 'POST',
        url: '/ai/extract',
        data,
        schema: aiExtractionResponseSchema,
        timeout:
          AI_TIMEOUT_MS + getTransferTimeout(data.imageBase64?.length ?? 0),
        signal,
      }),
  };
}
