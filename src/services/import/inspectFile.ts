/** Identifies a file by its header, so that an oversized image is rejected before it is decoded. */
import {LIMITS} from '@tallygoose/core';
import {getArea, type Size} from '@tallygoose/core/recognition';
import {imageDimensionsFromData, type ImageType} from 'image-dimensions';
import type {ExternalFiles} from '../../platform/externalFiles';
import {
  assertWithinLimit,
  createFailureHandler,
  ImportError,
} from './importError';

/** The size is that of the stored pixels, before any EXIF rotation. */
export interface ImageFile extends Size {
  type: ImageType;
  uri: string;
}

export interface PdfFile {
  type: 'pdf';
  uri: string;
  /** Some servers write a byte order mark or blank lines before the PDF header. */
  headerOffset: number;
}

const HEADER_BYTE_COUNT = 128 * 1024;
/** PDF readers look for the header within this many bytes. */
const SIGNATURE_BYTE_COUNT = 1024;
const IMAGE_SIGNATURE =
  /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP|.{4}ftyp(he[iv]|m[is]f1|avi))/s;

export async function inspectFile(
  externalFiles: ExternalFiles,
  uri: string,
): Promise<ImageFile | PdfFile> {
  const readBytes = (maxByteCount: number) =>
    externalFiles
      .readFile(uri, maxByteCount)
      .catch(createFailureHandler('unreadable'));

  const header = await readBytes(HEADER_BYTE_COUNT);
  const signature = String.fromCharCode(
    ...header.subarray(0, SIGNATURE_BYTE_COUNT),
  );
  if (IMAGE_SIGNATURE.test(signature)) {
    // The depth map of a portrait photo can put megabytes of metadata before the size.
    const image =
      imageDimensionsFromData(header) ??
      imageDimensionsFromData(await readBytes(LIMITS.importedFileBytes));
    if (!image || getArea(image) === 0) {
      throw new ImportError('corrupt', 'image header has no size');
    }
    assertWithinLimit(
      'tooManyPixels',
      getArea(image),
      LIMITS.importedImagePixels,
    );
    return {...image, uri};
  }
  const headerOffset = signature.indexOf('%PDF-');
  // Binary content before the header means an archive that contains a PDF.
  if (headerOffset >= 0 && !signature.slice(0, headerOffset).includes('\0')) {
    return {type: 'pdf', uri, headerOffset};
  }
  throw header.length === 0
    ? new ImportError('corrupt', 'file is empty')
    : new ImportError('unsupported', 'file has no image or PDF signature');
}
