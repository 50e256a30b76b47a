import type {Attachment, RecordKey} from '@tallygoose/core';
import type {ExtractionInput} from '@tallygoose/core/extraction';
import type {en} from '../i18n/resources/attachments';

/** The fields that displaying an attachment needs. Lists read no more, because `ocrText` can be long. */
export type AttachmentSummary = Pick<
  Attachment,
  'ledgerId' | 'id' | 'expenseId' | 'kind' | 'mimeType' | 'pageCount'
>;

export type WithAttachments<Owner> = Owner & {
  /** Oldest first. */
  attachments: AttachmentSummary[];
};

/** Becomes an `Attachment` on Confirm. `expenseId` is the draft's id, which its expense takes. */
export type DraftAttachment = Omit<
  Attachment,
  'type' | 'createdBy' | 'timestamps'
>;

export interface AttachmentUris {
  thumbnailUri: string;
  pageUris: string[];
}

/** The parser input of a message, which is needed again once the message's image has been read. */
export type MessageContext = Pick<
  ExtractionInput,
  'caption' | 'sentAt' | 'timeZone' | 'locale'
>;

/** An attachment, of a draft or of an expense, whose text has not been read yet. `id` is the attachment's. */
export interface RecognitionJob extends RecordKey {
  /** Null unless the result fills the attachment's draft. */
  messageContext: MessageContext | null;
  attemptCount: number;
}

/** A file, or the text sent with it, that was left out of an import. */
export interface ImportRejection {
  /** Empty for text, and for a file without a name. */
  fileName: string;
  failure: keyof typeof en.failures;
  /** The exceeded limit, in bytes, pixels, characters or items. */
  limit?: number;
}

export interface ImportObserver {
  /** Aborting discards all files of the import. */
  signal?: AbortSignal;
  onProgress?(completedCount: number): void;
}
