import type {RecordKey} from '@tallygoose/core';
import type {Page} from '../types/page';
import {getRecordKey} from '../utils/recordKeys';

/** The `infiniteQueryOptions` of an endpoint that returns a `Page`. */
export const KEYSET_PAGING = {
  initialPageParam: null,
  getNextPageParam: <Cursor>(page: Page<unknown, Cursor>) => page.nextCursor,
};

/** The `serializeQueryArgs` of an endpoint whose callers may pass a whole record. */
export const serializeRecordKey = ({queryArgs}: {queryArgs: RecordKey}) =>
  getRecordKey(queryArgs);
