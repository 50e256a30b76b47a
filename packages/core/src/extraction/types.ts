import type {Category} from '../categories';
import type {ExpenseKind} from '../classification';
import type {Instant} from '../dates';
import type {Locale} from '../locales';
import type {Amount} from '../money';

export const FLAGGABLE_FIELDS = ['amount', 'currency', 'occurredAt'] as const;

export type FlaggedField = (typeof FLAGGABLE_FIELDS)[number];

export interface ExtractionInput {
  /** `message` is typed, spoken or pasted. `ocr` is recognized text with one visual row per line. */
  source: 'message' | 'ocr';
  text: string;
  /** Contents of the QR codes in the image. Only with source `ocr`. */
  qrPayloads?: readonly string[];
  /** Text sent with the image. The fields that it states override the image's. Only with source `ocr`. */
  caption?: string;
  /** ISO 8601 date and time with the sender's UTC offset. */
  sentAt: string;
  /** IANA name of the sender's time zone. */
  timeZone: string;
  /** The UI language. `text` may be in either language, or both. */
  locale: Locale;
}

/** A value is correct, or its field is in `flaggedFields`. Null means that the text does not state it. */
export interface ExtractedDraft {
  amount: Amount | null;
  currency: string | null;
  occurredAt: Instant;
  merchant: string | null;
  category: Category | null;
  kind: ExpenseKind | null;
  flaggedFields: FlaggedField[];
}
