import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';
import type {LocalizedMessage} from '../utils/userError';

/**
 * Endpoints that wait for the network, the user or heavy computation. Their services report local writes through
 * `ServiceContext.invalidateQueries`.
 */
export const taskApi = createApi({
  reducerPath: 'taskApi',
  baseQuery: fakeBaseQuery<LocalizedMessage>(),
  endpoints: () => ({}),
});
