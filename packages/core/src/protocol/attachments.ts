import {z} from 'zod';
import {uuidSchema} from '../fieldSchemas';
import type {Attachment} from '../records';
import {ApiError} from './errors';

const FILE_SIGNATURES: Record<Attachment['mimeType'], number[]> = {
  'image/jpeg': [0xff, 0xd8, 0xff],
  'application/pdf': Array.from('%PDF-', character => character.charCodeAt(0)),
};

export const attachmentQuerySchema = z.object({ledgerId: uuidSchema});

export type AttachmentQuery = z.infer<typeof attachmentQuerySchema>;

/** Throws `invalid_content` unless `content` has the size and the type that its record declares. */
export function assertAttachmentContent(
  {byteSize, mimeType}: Attachment,
  content: Uint8Array,
): void {
  if (content.length !== byteSize) {
    throw new ApiError(
      'invalid_content',
      `body must have byteSize ${byteSize}, got ${content.length}`,
    );
  }
  if (
    FILE_SIGNATURES[mimeType].some((byte, index) => content[index] !== byte)
  ) {
    throw new ApiError('invalid_content', `body is not of type ${mimeType}`);
  }
}
