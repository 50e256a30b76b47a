/** The session token in secure storage, and its one silent renewal after a 401. */
import {ApiError} from '@tallygoose/core/protocol';
import {Mutex} from 'async-mutex';
import type {PlatformServices} from '../../platform';
import type {SecureStorage} from '../../platform/secureStorage';
import type {Api} from './api';
import {hasErrorCode} from './errors';

const SECRET_KEY = 'session';

interface Session {
  accountId: string;
  sessionToken: string;
}

export type SessionPlatform = Pick<
  PlatformServices,
  'identity' | 'secureStorage'
>;

type SessionApi = Pick<Api, 'createNonce' | 'createSession'>;

/** Keeps a renewal from overwriting a sign-in or sign-out that happened meanwhile. */
const storageMutex = new Mutex();

export async function loadSession(
  storage: SecureStorage,
): Promise<Session | null> {
  return JSON.parse((await storage.getSecret(SECRET_KEY)) ?? 'null');
}

function writeSession(storage: SecureStorage, session: Session | null) {
  return session
    ? storage.setSecret(SECRET_KEY, JSON.stringify(session))
    : storage.deleteSecret(SECRET_KEY);
}

export function saveSession(
  storage: SecureStorage,
  session: Session | null,
): Promise<void> {
  return storageMutex.runExclusive(() => writeSession(storage, session));
}

/** Returns null when the user has to sign in. A network failure rejects instead, so that a later call tries again. */
async function requestRenewal(
  {identity}: SessionPlatform,
  api: SessionApi,
  {accountId}: Session,
): Promise<Session | null> {
  const {nonce} = await api.createNonce();
  const credential = await identity.getCredentialSilently(nonce);
  if (!credential) {
    return null;
  }
  try {
    const {account, sessionToken} = await api.createSession({
      provider: identity.provider,
      identityToken: credential.identityToken,
      isRenewal: true,
    });
    // The device's cloud account may have changed, and this account's data must not reach the new one.
    return account.id === accountId ? {accountId, sessionToken} : null;
  } catch (error) {
    if (hasErrorCode(error, 'unauthorized', 'invalid_identity_token')) {
      return null;
    }
    throw error;
  }
}

/** Returns a function that runs a request with the session token. Without a session it sends nothing. */
export function createAuthorizer(platform: SessionPlatform, api: SessionApi) {
  const {secureStorage} = platform;
  const renewalMutex = new Mutex();

  const isCurrent = async ({sessionToken}: Session) =>
    (await loadSession(secureStorage))?.sessionToken === sessionToken;

  /** Concurrent requests that fail with the same token share one renewal. */
  async function renewSession(expiredSession: Session) {
    await renewalMutex.runExclusive(async () => {
      if (await isCurrent(expiredSession)) {
        const session = await requestRenewal(platform, api, expiredSession);
        await storageMutex.runExclusive(async () => {
          if (await isCurrent(expiredSession)) {
            await writeSession(secureStorage, session);
          }
        });
      }
    });
    const session = await loadSession(secureStorage);
    return session?.accountId === expiredSession.accountId ? session : null;
  }

  return async <Result>(
    sendRequest: (sessionToken: string) => Promise<Result>,
  ): Promise<Result> => {
    const session = await loadSession(secureStorage);
    if (!session) {
      throw new ApiError('unauthorized', 'the device has no session');
    }
    try {
      return await sendRequest(session.sessionToken);
    } catch (error) {
      const renewedSession =
        hasErrorCode(error, 'unauthorized') && (await renewSession(session));
      if (!renewedSession) {
        throw error;
      }
      return sendRequest(renewedSession.sessionToken);
    }
  };
}
