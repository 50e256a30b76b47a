import {z} from 'zod';
import {CATEGORIES} from '../categories';
import {EXPENSE_KINDS} from '../classification';
import {type ExtractedDraft, FLAGGABLE_FIELDS} from '../extraction/types';
import {
  createTextSchema,
  currencySchema,
  instantSchema,
  nonZeroAmountSchema,
  utcOffsetMinutesSchema,
} from '../fieldSchemas';
import {LIMITS} from '../limits';

/** The Base64 length of the largest attachment. */
export const MAX_AI_IMAGE_LENGTH = 4 * Math.ceil(LIMITS.attachmentBytes / 3);

/** How long the server waits for the AI endpoint. A client's timeout adds the time to upload the image. */
export const AI_TIMEOUT_MS = 25_000;

const JPEG_SIGNATURE_BASE64 = '/9j/';

/** Exactly what the disclosure shows, and all that reaches the AI endpoint. */
export const aiExtractionRequestSchema = z
  .object({
    /** What the user typed or said. */
    text: createTextSchema(LIMITS.messageLength).optional(),
    /** What the device recognized in the image. */
    recognizedText: createTextSchema(LIMITS.recognizedTextLength).optional(),
    imageBase64: z
      .base64()
      .max(MAX_AI_IMAGE_LENGTH)
      .startsWith(JPEG_SIGNATURE_BASE64, 'must be a JPEG')
      .optional(),
    /** When the message was sent, which relative dates refer to. */
    sentAt: instantSchema,
    utcOffsetMinutes: utcOffsetMinutesSchema,
  })
  .refine(
    ({text, recognizedText, imageBase64}) =>
      text || recognizedText || imageBase64,
    'must have text, recognizedText or imageBase64',
  );

export const extractedDraftSchema = z.object({
  amount: nonZeroAmountSchema.nullable(),
  currency: currencySchema.nullable(),
  occurredAt: instantSchema,
  merchant: createTextSchema(LIMITS.merchantLength).nullable(),
  category: z.enum(CATEGORIES).nullable(),
  kind: z.enum(EXPENSE_KINDS).nullable(),
  flaggedFields: z.array(z.enum(FLAGGABLE_FIELDS)),
}) satisfies z.ZodType<ExtractedDraft>;

export const aiExtractionResponseSchema = z.object({
  /** In the order of the text. */
  drafts: z.array(extractedDraftSchema).min(1).max(LIMITS.draftsPerMessage),
});

export type AiExtractionRequest = z.infer<typeof aiExtractionRequestSchema>;
export type AiExtractionResponse = z.infer<typeof aiExtractionResponseSchema>;
