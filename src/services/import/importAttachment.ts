/** Writes the files that attachmentPaths.ts names: the original, the page images of a PDF, then the thumbnail. */
import {type Attachment, LIMITS} from '@tallygoose/core';
import type {ExternalFiles} from '../../platform/externalFiles';
import type {ExternalFile} from '../../platform/filePicker';
import type {FileStorage} from '../../platform/fileStorage';
import type {PdfRenderer} from '../../platform/pdfRenderer';
import {
  type AttachmentLocation,
  type AttachmentMimeType,
  getAttachmentDirectory,
  getOriginalPath,
  getPageImagePath,
  getThumbnailPath,
} from '../attachmentPaths';
import {encodeOriginal, encodeThumbnail} from './imageEncoding';
import {
  assertWithinLimit,
  createFailureHandler,
  ImportError,
} from './importError';
import {inspectFile, type PdfFile} from './inspectFile';
import {renderPdfPages} from './renderPdfPages';

interface ImportPlatform {
  externalFiles: ExternalFiles;
  fileStorage: FileStorage;
  pdfRenderer: PdfRenderer;
}

type ImportedFile = Pick<Attachment, 'mimeType' | 'byteSize' | 'pageCount'>;

/** Omits any bytes before the PDF header, which the server would reject. */
async function readPdf(
  externalFiles: ExternalFiles,
  {uri, headerOffset}: PdfFile,
): Promise<Uint8Array> {
  const bytes = await externalFiles
    .readFile(uri, LIMITS.attachmentBytes + 1)
    .catch(createFailureHandler('unreadable'));
  assertWithinLimit('tooManyBytes', bytes.length, LIMITS.attachmentBytes);
  return bytes.slice(headerOffset);
}

/** Returns the page count. */
async function writePageImages(
  {fileStorage, pdfRenderer}: ImportPlatform,
  location: AttachmentLocation,
  mimeType: AttachmentMimeType,
): Promise<number> {
  if (mimeType === 'image/jpeg') {
    return 1;
  }
  const uri = await fileStorage.getFileUri(getOriginalPath(location, mimeType));
  const pageImages = await renderPdfPages(pdfRenderer, uri);
  for (const [pageIndex, bytes] of pageImages.entries()) {
    await fileStorage.writeFile(
      getPageImagePath(location, mimeType, pageIndex),
      bytes,
    );
  }
  return pageImages.length;
}

async function writeThumbnail(
  {externalFiles, fileStorage}: ImportPlatform,
  location: AttachmentLocation,
  mimeType: AttachmentMimeType,
): Promise<void> {
  const uri = await fileStorage.getFileUri(
    getPageImagePath(location, mimeType, 0),
  );
  const firstPage = await inspectFile(externalFiles, uri);
  if (firstPage.type !== 'jpeg') {
    throw new ImportError(
      'corrupt',
      `page image must have type jpeg, got ${firstPage.type}`,
    );
  }
  await fileStorage.writeFile(
    getThumbnailPath(location),
    await encodeThumbnail(externalFiles, firstPage),
  );
}

/**
 * Copies an image or a PDF to permanent storage. It rejects with `ImportError` when the file is at fault, and leaves
 * nothing at `location` after any failure.
 */
export async function importAttachment(
  platform: ImportPlatform,
  location: AttachmentLocation,
  {uri, byteCount}: ExternalFile,
): Promise<ImportedFile> {
  const {externalFiles, fileStorage} = platform;
  const file = await inspectFile(externalFiles, uri);
  const isPdf = file.type === 'pdf';
  assertWithinLimit(
    'tooManyBytes',
    byteCount,
    isPdf ? LIMITS.attachmentBytes : LIMITS.importedFileBytes,
  );
  const mimeType = isPdf ? 'application/pdf' : 'image/jpeg';
  const bytes = isPdf
    ? await readPdf(externalFiles, file)
    : await encodeOriginal(externalFiles, file);
  try {
    await fileStorage.writeFile(getOriginalPath(location, mimeType), bytes);
    const pageCount = await writePageImages(platform, location, mimeType);
    await writeThumbnail(platform, location, mimeType);
    return {mimeType, byteSize: bytes.length, pageCount};
  } catch (error) {
    await fileStorage.deleteDirectory(getAttachmentDirectory(location));
    throw error;
  }
}

/**
 * Writes the page images and the thumbnail of an original that is already at `getOriginalPath`. It rejects with
 * `ImportError` when the original is unusable or contradicts its record, and never deletes it.
 */
export async function derivePreviews(
  platform: ImportPlatform,
  location: AttachmentLocation,
  {mimeType, pageCount}: Pick<Attachment, 'mimeType' | 'pageCount'>,
): Promise<void> {
  const actualPageCount = await writePageImages(platform, location, mimeType);
  if (actualPageCount !== pageCount) {
    throw new ImportError(
      'corrupt',
      `original must have pageCount ${pageCount}, got ${actualPageCount}`,
    );
  }
  await writeThumbnail(platform, location, mimeType);
}
