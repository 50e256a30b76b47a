import type {AttachmentKind, RecordKey} from '@tallygoose/core';
import type {ComponentType, ReactNode} from 'react';
import type {ExternalFile} from '../platform/filePicker';
import type {AttachmentSummary, AttachmentUris} from '../types/attachment';
import {createRequiredContext} from '../utils/createRequiredContext';
import type {LocalizedMessage} from '../utils/userError';

/** Both are missing while the files load. */
interface AttachmentFiles {
  uris?: AttachmentUris | null;
  /** Why the download failed. It is retried after each sync. */
  failure?: LocalizedMessage;
}

export interface FileLoaderProps {
  attachment: AttachmentSummary;
  children(files: AttachmentFiles): ReactNode;
}

/** Lets any card show and edit receipts, without props from its screen. */
export interface AttachmentServices {
  /** Downloads the files if they are only on the server. */
  FileLoader: ComponentType<FileLoaderProps>;
  addAttachments(expenseKey: RecordKey, files: ExternalFile[]): Promise<void>;
  changeAttachmentKind(key: RecordKey, kind: AttachmentKind): Promise<unknown>;
  removeAttachment(key: RecordKey): Promise<unknown>;
}

export const [AttachmentContext, useAttachmentServices] =
  createRequiredContext<AttachmentServices>('AttachmentContext');
