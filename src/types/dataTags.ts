import {RECORD_TYPES} from '@tallygoose/core';

/** Names of the kinds of local data. A query is run again when data of a kind that it reads changes. */
export const DATA_TAGS = [
  ...RECORD_TYPES,
  'attachmentFile',
  'claimDetails',
  'draft',
  'outbox',
  'pinnedTag',
  'unsentChange',
] as const;

export type DataTag = (typeof DATA_TAGS)[number];
