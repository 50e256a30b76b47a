/**
 * Before Android 9, once the system's renderer has failed to open a PDF, it rejects every later one in that process. On
 * those versions, the app's process opens only PDFs that a separate probe process has opened.
 */
import {Mutex} from 'async-mutex';
import type {PdfRenderer} from '../pdfRenderer';
import {createPdfRenderer, type PdfRendererModule} from './pdfRenderer';

const ANDROID_9_API_LEVEL = 28;

/** Implemented in modules/pdf-renderer. */
interface PdfProbeModule {
  /** Opens and closes the document in the probe process, which it starts if necessary. Rejects like `getPageCount`. */
  probeDocument(uri: string): Promise<void>;
  terminateProcess(): Promise<void>;
}

export function createAndroidPdfRenderer(
  pdfModule: PdfRendererModule,
  probeModule: PdfProbeModule,
  apiLevel: number,
): PdfRenderer {
  if (apiLevel >= ANDROID_9_API_LEVEL) {
    return createPdfRenderer(pdfModule);
  }
  // No probe may run between a failure and the termination.
  const mutex = new Mutex();
  return createPdfRenderer(pdfModule, uri =>
    mutex.runExclusive(async () => {
      try {
        await probeModule.probeDocument(uri);
      } catch (error) {
        await probeModule.terminateProcess();
        throw error;
      }
    }),
  );
}
