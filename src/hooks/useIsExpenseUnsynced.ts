import type {RecordKey} from '@tallygoose/core';
import {useAppSelector} from '../store/hooks';
import {
  useGetSyncBacklogQuery,
  useIsExpenseUnsyncedQuery,
} from '../store/syncEndpoints';

/** Returns whether an expense or one of its receipts is waiting to be sent. While nothing is, it runs no query of its own. */
export function useIsExpenseUnsynced({ledgerId, id}: RecordKey): boolean {
  const isSyncEnabled = useAppSelector(state => state.account.isSyncEnabled);
  const {hasBacklog} = useGetSyncBacklogQuery(undefined, {
    skip: !isSyncEnabled,
    selectFromResult: ({data}) => ({
      hasBacklog: data !== undefined && data.changeCount + data.uploadCount > 0,
    }),
  });
  const {currentData} = useIsExpenseUnsyncedQuery(
    {ledgerId, id},
    {skip: !hasBacklog},
  );
  return currentData ?? false;
}
