import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';
import {DATA_TAGS, type DataTag} from '../types/dataTags';
import type {LocalizedMessage} from '../utils/userError';

/**
 * RTK Query over SQLite: each endpoint calls a service or a repository. Invalidation waits until no endpoint of this
 * API is running, so anything slower than a query belongs in `taskApi`.
 */
export const localApi = createApi({
  reducerPath: 'localApi',
  baseQuery: fakeBaseQuery<LocalizedMessage>(),
  tagTypes: DATA_TAGS,
  endpoints: build => ({
    /** Reads nothing. Its `requestId` changes whenever one of the tags is invalidated. */
    watchData: build.query<null, readonly DataTag[]>({
      queryFn: () => ({data: null}),
      providesTags: (_result, _error, tags) => tags,
    }),
  }),
});

export const {useWatchDataQuery} = localApi;
