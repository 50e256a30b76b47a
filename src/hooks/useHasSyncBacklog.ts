import {useAppSelector} from '../store/hooks';
import {useGetSyncBacklogQuery} from '../store/syncEndpoints';

/** Returns whether sync is on and any change or file is waiting to be sent. */
export function useHasSyncBacklog(): boolean {
  const isSyncEnabled = useAppSelector(state => state.account.isSyncEnabled);
  const {hasBacklog} = useGetSyncBacklogQuery(undefined, {
    skip: !isSyncEnabled,
    selectFromResult: ({data}) => ({
      hasBacklog: data !== undefined && data.changeCount + data.uploadCount > 0,
    }),
  });
  return hasBacklog;
}
