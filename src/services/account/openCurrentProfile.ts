/** Applies the state of the registry. Every step is idempotent, so the next start completes an interrupted change. */
import {
  exportLedgerRows,
  importLedgerRows,
} from '../../database/ledgerTransferRepository';
import type {PlatformServices} from '../../platform';
import {copyDirectory} from '../../utils/copyDirectory';
import {assignProfile, openProfile, type Profile} from '../profile';
import {getSyncAccountId, type Registry} from './registry';

/** The rows pass through memory, so that only one database is open at a time: a browser allows six files in all. */
async function readSourceRows(
  platform: PlatformServices,
  storageId: string,
  accountId: string,
) {
  const profile = await openProfile(platform, storageId);
  try {
    await assignProfile(profile, accountId);
    return await exportLedgerRows(profile.database);
  } finally {
    await profile.database.close();
  }
}

/** `finishTransfer` must clear `sourceStorageId`: a repeat after the profile was used would restore deleted rows. */
export async function openCurrentProfile(
  platform: PlatformServices,
  registry: Registry,
  finishTransfer: (sourceStorageId: string) => Promise<void>,
): Promise<Profile> {
  const {storageId, sourceStorageId} = registry;
  const accountId = getSyncAccountId(registry);
  if (!accountId) {
    return openProfile(platform, storageId);
  }
  const sourceRows = sourceStorageId
    ? await readSourceRows(platform, sourceStorageId, accountId)
    : [];
  const profile = await openProfile(platform, storageId);
  try {
    if (sourceStorageId) {
      await copyDirectory(platform.fileStorage, sourceStorageId, storageId);
      await profile.database.runTransaction(transaction =>
        importLedgerRows(transaction, sourceRows),
      );
      await finishTransfer(sourceStorageId);
    }
    return await assignProfile(profile, accountId);
  } catch (error) {
    await profile.database.close();
    throw error;
  }
}
