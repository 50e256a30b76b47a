import type {ExternalFile} from './filePicker';

/** What the user sent to the app with one use of the system share menu. */
export interface IncomingShare {
  id: string;
  /** Empty if the share has only files. */
  text: string;
  files: ExternalFile[];
}

/** A persistent queue: a share stays in it, across restarts, until it is acknowledged. */
export interface IncomingShares {
  /** Oldest first. */
  getPendingShares(): Promise<IncomingShare[]>;
  /** Deletes the share and its files. Call it once they are imported, or the user has discarded them. */
  acknowledgeShare(id: string): Promise<void>;
  /** Calls `listener` when shares may have arrived. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
