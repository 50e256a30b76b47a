/** Who is signed in, and which profile is whose. Each change of account commits with one write of this value. */
import {accountSchema} from '@tallygoose/core/protocol';
import {z} from 'zod';
import type {KeyValueStorage} from '../../platform/keyValueStorage';

const STORAGE_KEY = 'profiles';

const registrySchema = z.object({
  account: accountSchema.nullable().default(null),
  /** Apple returns the name only once, so it is kept until the server has it. */
  pendingDisplayName: z.string().nullable().default(null),
  /** The open profile. */
  storageId: z.string().default('primary'),
  /** The profile that syncs, and closed ones that hold unsent work of signed-out accounts. */
  storageIdsByAccountId: z.record(z.string(), z.string()).default({}),
  /** A profile whose ledgers have yet to move into the open one. */
  sourceStorageId: z.string().nullable().default(null),
  /** Profiles that have yet to be deleted. */
  obsoleteStorageIds: z.array(z.string()).default([]),
});

export type Registry = z.infer<typeof registrySchema>;

export async function loadRegistry(
  storage: KeyValueStorage,
): Promise<Registry> {
  return registrySchema.parse(
    JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}'),
  );
}

export function saveRegistry(
  storage: KeyValueStorage,
  registry: Registry,
): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(registry));
}

/** Returns the account that the open profile belongs to, which it does once sync is turned on. */
export function getSyncAccountId({
  account,
  storageId,
  storageIdsByAccountId,
}: Registry): string | null {
  return account && storageIdsByAccountId[account.id] === storageId
    ? account.id
    : null;
}

/** Gives the open profile to the account, or moves its ledgers into the profile that was kept for the account. */
export function registerProfile(
  registry: Registry,
  accountId: string,
): Registry {
  const {storageId, storageIdsByAccountId} = registry;
  const keptStorageId = storageIdsByAccountId[accountId];
  return keptStorageId
    ? {...registry, storageId: keptStorageId, sourceStorageId: storageId}
    : {
        ...registry,
        storageIdsByAccountId: {
          ...storageIdsByAccountId,
          [accountId]: storageId,
        },
      };
}

/** Marks the account's profile, open or kept, for deletion. */
export function discardProfile(
  registry: Registry,
  accountId: string,
): Registry {
  const {[accountId]: storageId, ...storageIdsByAccountId} =
    registry.storageIdsByAccountId;
  return {
    ...registry,
    storageIdsByAccountId,
    obsoleteStorageIds: registry.obsoleteStorageIds.concat(storageId ?? []),
  };
}
