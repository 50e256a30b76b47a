/** Derives the page images and the thumbnail of a stored original. */
import type {Attachment} from '@tallygoose/core';
import type {PlatformServices} from '../../platform';
import {
  type AttachmentLocation,
  type AttachmentMimeType,
  getOriginalPath,
  getPageImagePath,
  getThumbnailPath,
} from '../attachmentPaths';
import {encodeThumbnail} from './imageEncoding';
import {ImportError} from './importError';
import {inspectFile} from './inspectFile';
import {renderPdfPages} from './renderPdfPages';

export type ImportPlatform = Pick<
  PlatformServices,
  'externalFiles' | 'fileStorage' | 'loadSkia' | 'pdfRenderer'
>;

/** Returns the page count. */
export async function writePageImages(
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

export async function writeThumbnail(
  platform: ImportPlatform,
  location: AttachmentLocation,
  mimeType: AttachmentMimeType,
): Promise<void> {
  const {externalFiles, fileStorage} = platform;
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
    await encodeThumbnail(platform, firstPage),
  );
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
