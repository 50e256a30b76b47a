import type {Size} from '@tallygoose/core/recognition';
import {EncryptedPdfError, type PdfRenderer} from '../pdfRenderer';
import {getErrorCode} from './nativeModule';

/** Implemented in modules/pdf-renderer. Each call opens and closes the document. */
export interface PdfRendererModule {
  getPageCount(uri: string): Promise<number>;
  getPageSize(uri: string, pageIndex: number): Promise<Size>;
  renderPage(
    uri: string,
    pageIndex: number,
    width: number,
    height: number,
    quality: number,
  ): Promise<Uint8Array>;
}

/** A document for which `probeDocument` rejects is not passed to `pdfModule`. */
export function createPdfRenderer(
  pdfModule: PdfRendererModule,
  probeDocument?: (uri: string) => Promise<void>,
): PdfRenderer {
  async function getPageCount(uri: string): Promise<number> {
    try {
      await probeDocument?.(uri);
      return await pdfModule.getPageCount(uri);
    } catch (error) {
      throw getErrorCode(error) === 'ERR_ENCRYPTED_PDF'
        ? new EncryptedPdfError()
        : error;
    }
  }

  return {
    openDocument: async uri => ({
      pageCount: await getPageCount(uri),
      getPageSize: pageIndex => pdfModule.getPageSize(uri, pageIndex),
      renderPage: (pageIndex, {width, height}, quality) =>
        pdfModule.renderPage(uri, pageIndex, width, height, quality),
      close: async () => {},
    }),
  };
}
