/** Holds the signed-in account and the open profile. It makes no request; accounts.ts has the use cases. */
import type {Account} from '@tallygoose/core/protocol';
import {Mutex} from 'async-mutex';
import {v4 as createUuid} from 'uuid';
import {hasDeviceOnlyData} from '../../database/backlogRepository';
import type {PlatformServices} from '../../platform';
import type {AccountState} from '../../types/account';
import {loadSession, saveSession} from '../api/session';
import {assignProfile, deleteProfile, type Profile} from '../profile';
import {openCurrentProfile} from './openCurrentProfile';
import {
  registerProfile,
  discardProfile,
  getSyncAccountId,
  loadRegistry,
  type Registry,
  saveRegistry,
} from './registry';

export type AccountManager = Awaited<ReturnType<typeof openAccountManager>>;

export async function openAccountManager(platform: PlatformServices) {
  const {keyValueStorage, secureStorage} = platform;
  const mutex = new Mutex();
  let registry = await loadRegistry(keyValueStorage);
  let hasSession =
    registry.account !== null && (await loadSession(secureStorage)) !== null;
  let profileGeneration = 0;
  let hasProfileFailed = false;
  await deleteObsoleteProfiles({isFinal: true});
  let profile = await prepareProfile();
  let stateListener: ((state: AccountState) => void) | undefined;

  const getState = (): AccountState => ({
    account: registry.account,
    isSyncEnabled: getSyncAccountId(registry) !== null,
    needsSignIn: registry.account !== null && !hasSession,
    profileGeneration,
    hasProfileFailed,
  });

  async function updateRegistry(changes: Partial<Registry>) {
    const updatedRegistry = {...registry, ...changes};
    await saveRegistry(keyValueStorage, updatedRegistry);
    registry = updatedRegistry;
  }

  /**
   * Only a deletion at the start is final: until then, an import or a download that was under way can write more files.
   * A failure does not keep the app from opening. The profile stays listed, and the next start tries again.
   */
  async function deleteObsoleteProfiles({isFinal = false} = {}) {
    try {
      for (const storageId of registry.obsoleteStorageIds) {
        await deleteProfile(platform, storageId);
        if (isFinal) {
          await updateRegistry({
            obsoleteStorageIds: registry.obsoleteStorageIds.slice(1),
          });
        }
      }
    } catch (error) {
      console.error('Deleting a profile failed', error);
    }
  }

  function prepareProfile(): Promise<Profile> {
    return openCurrentProfile(platform, registry, async sourceStorageId => {
      await updateRegistry({
        sourceStorageId: null,
        obsoleteStorageIds: [...registry.obsoleteStorageIds, sourceStorageId],
      });
      await deleteObsoleteProfiles();
    });
  }

  /** Closes the profile, runs `commitChange`, and opens whichever profile the registry names then, also after a failure. */
  async function switchProfile(commitChange: () => Promise<void>) {
    hasProfileFailed = true;
    try {
      await profile.database.close();
      await commitChange();
    } finally {
      await deleteObsoleteProfiles();
      profile = await prepareProfile();
      hasProfileFailed = false;
    }
  }

  const editor = {
    savePendingDisplayName: (pendingDisplayName: string) =>
      updateRegistry({pendingDisplayName}),

    /** Ignores the answer to a request of an account that has signed out since. */
    async saveAccount(account: Account) {
      if (account.id === registry.account?.id) {
        await updateRegistry({account});
      }
    },

    /** No other account may be signed in. The token is stored last, so it never belongs to anyone but the registry's account. */
    async attachAccount(account: Account, sessionToken: string) {
      await updateRegistry({account, pendingDisplayName: null});
      await saveSession(secureStorage, {accountId: account.id, sessionToken});
      hasSession = true;
    },

    async enableSync(accountId: string) {
      const nextRegistry = registerProfile(registry, accountId);
      if (nextRegistry.storageId !== registry.storageId) {
        return switchProfile(() => updateRegistry(nextRegistry));
      }
      // Until the registry is updated, the account's id is just the local user's, and nothing is uploaded.
      profile = await assignProfile(profile, accountId);
      return updateRegistry(nextRegistry);
    },

    /** Unless `shouldErase` is set, a profile with unsent work is kept, closed, for the account's next sign-in. */
    async detachAccount(accountId: string, shouldErase: boolean) {
      await saveSession(secureStorage, null);
      hasSession = false;
      const commitSignOut = (isErased: boolean, storageId: string) =>
        updateRegistry({
          ...(isErased && discardProfile(registry, accountId)),
          account: null,
          storageId,
        });
      if (!getSyncAccountId(registry)) {
        return commitSignOut(shouldErase, registry.storageId);
      }
      // Not awaited: the database closes directly after this query, so no write can come between them.
      const workCheck = hasDeviceOnlyData(profile.database).catch(() => true);
      return switchProfile(async () => {
        await commitSignOut(shouldErase || !(await workCheck), createUuid());
        profileGeneration += 1;
      });
    },
  };

  /** Runs one change at a time, and publishes the state that it leaves. */
  function applyChange<Result>(
    change: (accountEditor: typeof editor) => Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(() =>
      change(editor).finally(() => stateListener?.(getState())),
    );
  }

  return {
    applyChange,
    getState,
    getProfile: () => profile,
    getPendingDisplayName: () => registry.pendingDisplayName,
    /** Call after a 401. A failed renewal has deleted the session by then. */
    async checkSession() {
      hasSession = (await loadSession(secureStorage)) !== null;
      // During a change the profile can be closed. The change publishes the state when it ends.
      if (!mutex.isLocked()) {
        stateListener?.(getState());
      }
    },
    setStateListener(listener: (state: AccountState) => void) {
      stateListener = listener;
    },
  };
}
