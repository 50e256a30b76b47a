/** A temporary file that is written in chunks, so that it is never in memory as a whole. */
export interface OutgoingFile {
  /** Await each call before the next. Every call crosses to native code, so pass about a megabyte at a time. */
  appendBytes(bytes: Uint8Array): Promise<void>;
  /** Opens the share sheet. May be called again; the file is valid until the next `createFile`. */
  shareFile(): Promise<void>;
  /** Call after a cancelled or failed write only: a recipient may still be reading a shared file. */
  deleteFile(): Promise<void>;
}

export interface ShareSheet {
  /** Shares `text`, which may contain a link. */
  shareText(text: string): Promise<void>;
  /** Creates an empty file. `fileName` is what the recipient sees, and contains no path separator. */
  createFile(fileName: string, mimeType: string): Promise<OutgoingFile>;
}
