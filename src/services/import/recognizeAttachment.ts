import {type Attachment, sanitizeText} from '@tallygoose/core';
import type {RecognizedContent} from '@tallygoose/core/recognition';
import type {FileStorage} from '../../platform/fileStorage';
import type {TextRecognizer} from '../../platform/textRecognizer';
import {type AttachmentLocation, getPageImagePaths} from '../attachmentPaths';

/** Reads all pages of a stored attachment, in order. `text` can exceed the limit of `ocrText`. */
export async function recognizeAttachment(
  {
    fileStorage,
    textRecognizer,
  }: {fileStorage: FileStorage; textRecognizer: TextRecognizer},
  location: AttachmentLocation,
  attachment: Pick<Attachment, 'mimeType' | 'pageCount'>,
): Promise<RecognizedContent> {
  let text = '';
  const qrPayloads = new Set<string>();
  for (const path of getPageImagePaths(location, attachment)) {
    const page = await textRecognizer.recognizeText(
      await fileStorage.getFileUri(path),
    );
    text = sanitizeText(`${text}\n${page.text}`);
    page.qrPayloads.forEach(payload => qrPayloads.add(payload));
  }
  return {text, qrPayloads: [...qrPayloads]};
}
