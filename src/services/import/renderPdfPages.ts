import {LIMITS} from '@tallygoose/core';
import {
  getArea,
  getScaleForArea,
  scaleSize,
} from '@tallygoose/core/recognition';
import {
  EncryptedPdfError,
  type PdfDocument,
  type PdfRenderer,
} from '../../platform/pdfRenderer';
import {JPEG_QUALITY} from './imageEncoding';
import {
  assertWithinLimit,
  createFailureHandler,
  ImportError,
} from './importError';

/** An A4 page at 200 dpi. The size in points is ignored, because scanner apps choose it freely. */
const PAGE_PIXEL_COUNT = 4_000_000;

async function renderPage(
  document: PdfDocument,
  pageIndex: number,
): Promise<Uint8Array> {
  const size = await document.getPageSize(pageIndex);
  if (getArea(size) === 0) {
    throw new Error(`page has no area, pageIndex=${pageIndex}`);
  }
  return document.renderPage(
    pageIndex,
    scaleSize(size, getScaleForArea(size, PAGE_PIXEL_COUNT)),
    JPEG_QUALITY,
  );
}

/** Returns one JPEG per page, and at least one. */
export async function renderPdfPages(
  pdfRenderer: PdfRenderer,
  uri: string,
): Promise<Uint8Array[]> {
  const document = await pdfRenderer.openDocument(uri).catch(error => {
    const failure =
      error instanceof EncryptedPdfError ? 'encrypted' : 'corrupt';
    return createFailureHandler(failure)(error);
  });
  try {
    if (document.pageCount === 0) {
      throw new ImportError('corrupt', 'PDF has no pages');
    }
    assertWithinLimit('tooManyPages', document.pageCount, LIMITS.pdfPageCount);
    const pageImages = [];
    for (let pageIndex = 0; pageIndex < document.pageCount; pageIndex++) {
      pageImages.push(
        await renderPage(document, pageIndex).catch(
          createFailureHandler('corrupt'),
        ),
      );
    }
    return pageImages;
  } finally {
    await document.close();
  }
}
