import type {DraftAttachment} from '../types/attachment';
import type {Draft, Message} from '../types/draft';
import {EDITABLE_FIELDS, LOCAL_DATE_COLUMN} from './recordTables';
import {defineTable} from './table';

export const messageTable = defineTable<Message>({
  name: 'messages',
  fields: {text: 'plain', rejections: 'json', createdAt: 'plain'},
});

export const draftTable = defineTable<Draft>({
  name: 'drafts',
  fields: {
    ...EDITABLE_FIELDS,
    sourceMessageId: 'plain',
    flaggedFields: 'json',
    editedFields: 'json',
    recognitionStatus: 'plain',
    createdAt: 'plain',
  },
  derivedColumns: LOCAL_DATE_COLUMN,
});

export const draftAttachmentTable = defineTable<DraftAttachment>({
  name: 'draft_attachments',
  fields: {
    expenseId: 'plain',
    kind: 'plain',
    mimeType: 'plain',
    byteSize: 'plain',
    pageCount: 'plain',
    createdAt: 'plain',
    ocrText: 'plain',
  },
});
