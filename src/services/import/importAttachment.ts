/** Writes the files that attachmentPaths.ts names: the original, the page images of a PDF, then the thumbnail. */
import {type Attachment, LIMITS} from '@tallygoose/core';
import type {ExternalFiles} from '../../platform/externalFiles';
import type {ExternalFile} from '../../platform/filePicker';
import {
  type AttachmentLocation,
  getAttachmentDirectory,
  getOriginalPath,
} from '../attachmentPaths';
import {encodeOriginal} from './imageEncoding';
import {assertWithinLimit, createFailureHandler} from './importError';
import {inspectFile, type PdfFile} from './inspectFile';
import {type ImportPlatform, writePageImages, writeThumbnail} from './previews';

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
    : await encodeOriginal(platform, file);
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
