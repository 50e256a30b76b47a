export interface TranscodeOptions {
  /** Only `png` keeps transparency. */
  format: 'jpeg' | 'png';
  /** Multiplies both sides. At most 1. */
  scale: number;
  /** From 0 to 1. It has no effect on `png`. */
  quality: number;
}

/** Reads files by URI: those that a picker or another app hands over, and those of `FileStorage`. */
export interface ExternalFiles {
  /** Returns the first `maxByteCount` bytes, or the whole file if it is shorter. */
  readFile(uri: string, maxByteCount: number): Promise<Uint8Array>;
  /**
   * Re-encodes an image upright and without its metadata. It uses the system's codecs, which read HEIC and run
   * outside the JavaScript thread.
   */
  transcodeImage(uri: string, options: TranscodeOptions): Promise<Uint8Array>;
}
