import type {Expense, Locale, RecordKey} from '@tallygoose/core';
import type {OutgoingFile} from '../platform/shareSheet';
import type {LocalizedMessage} from '../utils/userError';

export interface ExportProgress {
  step: 'preparing' | 'downloading' | 'writing';
  completedCount: number;
  totalCount: number;
}

/** How a written file compares with the stored data. */
export interface ExportValidity {
  /** The data that the file was written from has changed. */
  isOutdated: boolean;
  /** The exported expenses that can now be marked as submitted. */
  pendingKeys: RecordKey[];
}

interface ExportResult extends ExportValidity {
  step: 'ready';
  file: OutgoingFile;
  fileName: string;
  readValidity(): Promise<ExportValidity>;
}

export interface ReceiptFailure {
  expense: Expense;
  reason: LocalizedMessage;
}

/** No file was written, because it would have lacked receipts. */
interface IncompleteExport {
  step: 'incomplete';
  failures: ReceiptFailure[];
}

export type ExportState = ExportProgress | ExportResult | IncompleteExport;

export interface ExportRequest {
  locale: Locale;
  /** Aborting deletes the partial file. */
  signal: AbortSignal;
  onStateChange(state: ExportState): void;
}

export interface ExportControls {
  /** Undefined unless an export is running, or its outcome is shown. */
  state: ExportState | undefined;
  startExport(): void;
  /** Cancels a running export, or hides the outcome. */
  closeExport(): void;
  shareFile(file: OutgoingFile): Promise<unknown>;
}
