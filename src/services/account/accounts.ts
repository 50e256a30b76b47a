import {LIMITS, sanitizeText, truncateText} from '@tallygoose/core';
import type {SessionResponse} from '@tallygoose/core/protocol';
import type {SignInPurpose} from '../../types/account';
import {DATA_TAGS} from '../../types/dataTags';
import {UserError} from '../../utils/userError';
import {callApi} from '../api/callApi';
import {loadSession} from '../api/session';
import type {ServiceContext} from '../serviceContext';
import {createSyncRequest} from '../sync/batch';
import {validateText} from '../validation';
import type {AccountManager} from './accountManager';

type AccountChange = Parameters<AccountManager['applyChange']>[0];

/** Sync is stopped for the duration, so no request carries one account's records with another's token. */
async function changeAccount(
  {accountManager, syncClient}: ServiceContext,
  change: AccountChange,
) {
  await accountManager.applyChange(async editor => {
    await syncClient.stopSync();
    try {
      await change(editor);
    } finally {
      syncClient.startSync();
    }
  });
}

async function detachAccount(context: ServiceContext, shouldErase: boolean) {
  const {accountManager, api, platform} = context;
  const session = await loadSession(platform.secureStorage);
  await changeAccount(context, async editor => {
    const {account} = accountManager.getState();
    if (account) {
      await editor.detachAccount(account.id, shouldErase);
    }
  });
  if (session && !shouldErase) {
    // Signing out works offline too. The device has deleted the token, and on the server it expires.
    api.deleteSession(session.sessionToken).catch(() => {});
  }
}

/** Shows the system's prompt. Returns null if the user cancels it. */
async function requestSession(
  context: ServiceContext,
  signal?: AbortSignal,
): Promise<SessionResponse | null> {
  const {accountManager} = context;
  const {identity} = context.platform;
  const {nonce} = await callApi(context, api => api.createNonce());
  if (signal?.aborted) {
    return null;
  }
  const result = await identity.requestCredential(nonce);
  if (result.status === 'cancelled') {
    return null;
  }
  if (result.status !== 'authorized') {
    throw new UserError(
      result.status === 'failed'
        ? 'sync.errors.signInFailed'
        : `sync.errors.signInUnavailable.${identity.provider}`,
    );
  }
  const {identityToken, displayName, authorizationCode} = result.credential;
  if (displayName) {
    await accountManager.applyChange(editor =>
      editor.savePendingDisplayName(
        truncateText(sanitizeText(displayName), LIMITS.displayNameLength),
      ),
    );
  }
  return callApi(context, api =>
    api.createSession({
      provider: identity.provider,
      identityToken,
      displayName: accountManager.getPendingDisplayName() ?? undefined,
      authorizationCode: authorizationCode ?? undefined,
    }),
  );
}

async function enableSync(context: ServiceContext, signal?: AbortSignal) {
  const {accountManager} = context;
  // An empty sync returns the server's time, at which the timestamps of the ledgers are capped.
  await callApi(context, api =>
    accountManager
      .getProfile()
      .calibrateClock(() => api.syncLedgers(createSyncRequest([]))),
  );
  await changeAccount(context, async editor => {
    const {account, isSyncEnabled} = accountManager.getState();
    if (account && !isSyncEnabled && !signal?.aborted) {
      await editor.enableSync(account.id);
    }
  }).finally(() => context.invalidateQueries([...DATA_TAGS]));
}

/**
 * Prompts only if there is no valid session, so it also turns on sync after a sign-in for AI Boost.
 * Aborting `signal` skips the steps that have not started.
 */
export async function signIn(
  context: ServiceContext,
  purpose: SignInPurpose,
  signal?: AbortSignal,
): Promise<'signed_in' | 'cancelled'> {
  const {accountManager} = context;
  const {account, needsSignIn} = accountManager.getState();
  if (!account || needsSignIn) {
    const session = await requestSession(context, signal);
    if (!session || signal?.aborted) {
      return 'cancelled';
    }
    await changeAccount(context, async editor => {
      const previousAccount = accountManager.getState().account;
      if (previousAccount && previousAccount.id !== session.account.id) {
        await editor.detachAccount(previousAccount.id, false);
      }
      await editor.attachAccount(session.account, session.sessionToken);
    });
  }
  if (purpose === 'sync' && !accountManager.getState().isSyncEnabled) {
    await enableSync(context, signal);
  }
  return signal?.aborted ? 'cancelled' : 'signed_in';
}

export async function signOut(context: ServiceContext): Promise<void> {
  await detachAccount(context, false);
  await context.platform.identity.signOut();
}

/** Ledgers that were never assigned to the account stay on the device. */
export async function deleteAccount(context: ServiceContext): Promise<void> {
  const {requiresManualRevocation} = await callApi(context, api =>
    api.deleteAccount(),
  );
  await detachAccount(context, true);
  await context.platform.identity.signOut();
  context.showNotice({
    key: requiresManualRevocation
      ? 'sync.accountDeletedWithoutRevocation'
      : 'sync.accountDeleted',
  });
}

export async function updateDisplayName(
  context: ServiceContext,
  name: string,
): Promise<void> {
  const displayName = validateText(name, LIMITS.displayNameLength);
  if (displayName === '') {
    throw new UserError('sync.errors.displayNameMissing');
  }
  const account = await callApi(context, api =>
    api.updateAccount({displayName}),
  );
  await context.accountManager.applyChange(editor =>
    editor.saveAccount(account),
  );
  context.syncClient.requestSync();
}

/** Fetches what another device may have changed, such as the display name. */
export async function refreshAccount(context: ServiceContext): Promise<void> {
  const account = await callApi(context, api => api.getAccount());
  await context.accountManager.applyChange(editor =>
    editor.saveAccount(account),
  );
}
