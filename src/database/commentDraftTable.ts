import type {RecordKey} from '@tallygoose/core';
import type {CommentDraft} from '../types/timeline';
import {defineTable} from './table';

/** What is typed in an expense's composer, by the key of the expense. It never leaves the device. */
export const commentDraftTable = defineTable<RecordKey & CommentDraft>({
  name: 'comment_drafts',
  fields: {parentId: 'plain', body: 'plain'},
});
