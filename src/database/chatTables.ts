import type {Draft, Message} from '../types/draft';
import {EDITABLE_FIELDS, LOCAL_DATE_COLUMN} from './recordTables';
import {defineTable} from './table';

export const messageTable = defineTable<Message>({
  name: 'messages',
  fields: {text: 'plain', createdAt: 'plain'},
});

export const draftTable = defineTable<Draft>({
  name: 'drafts',
  fields: {
    ...EDITABLE_FIELDS,
    sourceMessageId: 'plain',
    flaggedFields: 'json',
    editedFields: 'json',
    createdAt: 'plain',
  },
  derivedColumns: LOCAL_DATE_COLUMN,
});
