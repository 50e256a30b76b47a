import {CONNECTION_ERROR_KEYS} from '../services/api/errors';
import type {LocalizedMessage} from '../utils/userError';
import {taskApi} from './taskApi';

const TRANSIENT_ERROR_KEYS: LocalizedMessage['key'][] = [
  ...CONNECTION_ERROR_KEYS,
  'sync.errors.receiptNotUploaded',
];

/** `taskApi` with the tags of data that is read from the server. syncListeners.ts invalidates them. */
export const serverApi = taskApi.enhanceEndpoints({
  addTagTypes: ['invite', 'failedRequest'],
});

/** Makes a query that failed for a transient reason run again after the next successful sync. */
export const provideRetryTag = (_result: unknown, error?: LocalizedMessage) =>
  error && TRANSIENT_ERROR_KEYS.includes(error.key)
    ? (['failedRequest'] as const)
    : [];
