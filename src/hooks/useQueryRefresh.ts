import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useAppSelector} from '../store/hooks';
import {useWatchDataQuery} from '../store/localApi';
import type {DataTag} from '../types/dataTags';
import {scheduleBackgroundTasks} from '../utils/backgroundTasks';

type QueryRequest = Promise<{requestId?: string}> & {requestId: string};

/**
 * Repeats a screen's query after data of `tags` has changed: at once while the screen has the focus, and otherwise in
 * the background. It replaces the endpoint's `providesTags`, with which a covered screen would delay the open one.
 */
export function useQueryRefresh(
  refetch: () => QueryRequest,
  tags: readonly DataTag[],
  pageCount = 1,
): void {
  const isFocused = useIsFocused();
  const isLongSyncRunning = useAppSelector(
    state => state.sync.progress !== null,
  );
  // A list reads all of its pages again, so one that was scrolled waits for the focus.
  const isWatching = isFocused || (pageCount === 1 && !isLongSyncRunning);
  const {version} = useWatchDataQuery(tags, {
    selectFromResult: ({requestId}) => ({
      version: isWatching ? requestId : null,
    }),
  });
  const [loaded, setLoaded] = useState({version});
  if (loaded.version === undefined && version !== undefined) {
    setLoaded({version});
  }
  useEffect(() => {
    function refreshQuery() {
      const request = refetch();
      // While a page is loading, RTK Query answers with that request instead, so this one has to be repeated.
      request.then(({requestId}) =>
        setLoaded({version: requestId === request.requestId ? version : null}),
      );
    }
    if (version && version !== loaded.version) {
      return isFocused ? refreshQuery() : scheduleBackgroundTasks(refreshQuery);
    }
  }, [version, loaded, isFocused, refetch]);
}
