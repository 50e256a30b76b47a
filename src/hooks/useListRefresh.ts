import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useWatchDataQuery} from '../store/localApi';
import type {DataTag} from '../types/dataTags';

type QueryRequest = Promise<{requestId?: string}> & {requestId: string};

/**
 * Reads a list again after data of `tags` has changed, but only once its screen has the focus. It replaces the
 * endpoint's `providesTags`, with which a hidden list would read all of its pages after every write.
 */
export function useListRefresh(
  refetch: () => QueryRequest,
  tags: readonly DataTag[],
): void {
  const isFocused = useIsFocused();
  const {version} = useWatchDataQuery(tags, {
    selectFromResult: ({requestId}) => ({
      version: isFocused ? requestId : null,
    }),
  });
  const [loaded, setLoaded] = useState({version});
  if (loaded.version === undefined && version !== undefined) {
    setLoaded({version});
  }
  useEffect(() => {
    if (version && version !== loaded.version) {
      const request = refetch();
      // While a page is loading, RTK Query answers with that request instead, so this one has to be repeated.
      request.then(({requestId}) =>
        setLoaded({version: requestId === request.requestId ? version : null}),
      );
    }
  }, [version, loaded, refetch]);
}
