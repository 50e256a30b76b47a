import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';
import {DATA_TAGS} from '../types/dataTags';
import type {LocalizedMessage} from '../utils/userError';

/**
 * RTK Query over SQLite: each endpoint calls a service or a repository. Invalidation waits until no endpoint of this
 * API is running, so anything slower than a query belongs in `taskApi`.
 */
export const localApi = createApi({
  reducerPath: 'localApi',
  baseQuery: fakeBaseQuery<LocalizedMessage>(),
  tagTypes: DATA_TAGS,
  endpoints: () => ({}),
});
