import type {Size} from '@tallygoose/core/recognition';

/** Page indices start at 0. */
export interface PdfDocument {
  pageCount: number;
  /** Returns the size in points, after the page's own rotation. */
  getPageSize(pageIndex: number): Promise<Size>;
  /** Returns the page on white as a JPEG of `size` pixels. `quality` is from 0 to 1. */
  renderPage(
    pageIndex: number,
    size: Size,
    quality: number,
  ): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface PdfRenderer {
  /** Rejects with `EncryptedPdfError` when the document needs a password. */
  openDocument(uri: string): Promise<PdfDocument>;
}

export class EncryptedPdfError extends Error {
  constructor() {
    super('The PDF requires a password');
  }
}
