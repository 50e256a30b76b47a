/**
 * Imports what other apps shared, exactly once: a share is marked in the transaction that stores its drafts, and leaves
 * the platform's queue only afterwards.
 */
import {
  isShareImported,
  markShareImported,
} from '../database/importedShareRepository';
import type {IncomingShare} from '../platform/incomingShares';
import type {ImportObserver} from '../types/attachment';
import {importFiles} from './attachments/attachmentFiles';
import {exceedsDraftLimit, storeFileMessage} from './fileMessages';
import type {ServiceContext} from './serviceContext';

/** Returns the shares that still need a ledger, oldest first, and acknowledges the others. */
export async function listPendingShares({
  database,
  platform: {incomingShares},
}: ServiceContext): Promise<IncomingShare[]> {
  const pendingShares: IncomingShare[] = [];
  for (const share of await incomingShares.getPendingShares()) {
    if (await isShareImported(database, share.id)) {
      await incomingShares.acknowledgeShare(share.id);
    } else {
      pendingShares.push(share);
    }
  }
  return pendingShares;
}

/** Aborting discards the share. After a failure it stays pending. */
export async function importShare(
  context: ServiceContext,
  {
    ledgerId,
    share,
    ...observer
  }: ImportObserver & {ledgerId: string; share: IncomingShare},
): Promise<void> {
  const {id, text, files} = share;
  // The user cannot split a share, so a rejected one would block the queue. Its text becomes a second message instead.
  const isSplit = exceedsDraftLimit(context, share);
  await importFiles(
    context,
    {...observer, ledgerId, files},
    async (transaction, imported) => {
      if (await markShareImported(transaction, id)) {
        await storeFileMessage(
          transaction,
          context,
          {ledgerId, text: isSplit ? '' : text},
          imported,
        );
        if (isSplit) {
          await storeFileMessage(transaction, context, {ledgerId, text});
        }
      }
    },
  );
  context.invalidateQueries(['draft']);
  await context.platform.incomingShares.acknowledgeShare(id);
}
