/** Paths of an attachment's files in `FileStorage`. */
import type {Attachment} from '@tallygoose/core';

export interface AttachmentLocation {
  storageId: string;
  ledgerId: string;
  attachmentId: string;
}

export type AttachmentMimeType = Attachment['mimeType'];

export function getAttachmentDirectory({
  storageId,
  ledgerId,
  attachmentId,
}: AttachmentLocation): string {
  return `${storageId}/${ledgerId}/${attachmentId}`;
}

/** The file that is uploaded and downloaded. All other files are derived from it. */
export function getOriginalPath(
  location: AttachmentLocation,
  mimeType: AttachmentMimeType,
): string {
  const extension = mimeType === 'application/pdf' ? 'pdf' : 'jpg';
  return `${getAttachmentDirectory(location)}/original.${extension}`;
}

/** Returns the path of a page's full-size JPEG. The only page of an image is its original. */
export function getPageImagePath(
  location: AttachmentLocation,
  mimeType: AttachmentMimeType,
  pageIndex: number,
): string {
  return mimeType === 'image/jpeg'
    ? getOriginalPath(location, mimeType)
    : `${getAttachmentDirectory(location)}/page-${pageIndex + 1}.jpg`;
}

export function getPageImagePaths(
  location: AttachmentLocation,
  {mimeType, pageCount}: Pick<Attachment, 'mimeType' | 'pageCount'>,
): string[] {
  return Array.from({length: pageCount}, (_, pageIndex) =>
    getPageImagePath(location, mimeType, pageIndex),
  );
}

/** The thumbnail is written last, so its presence means that all files of the attachment exist. */
export function getThumbnailPath(location: AttachmentLocation): string {
  return `${getAttachmentDirectory(location)}/thumbnail.jpg`;
}
