/** Model-labelled documents, and a short way to write more in a test. */
import {getLocalDate, getLocalTime} from '@tallygoose/core';
import {extractDrafts, type ExtractionInput} from '@tallygoose/core/extraction';
import {readCases} from '../corpus';

const RIYADH_UTC_OFFSET_MINUTES = 180;

/** Texts as they are printed. */
export const TRANSCRIBED_DOCUMENTS = readCases('../documents/transcripts');

/** The output of the app's text recognition for rendered, blurred and tilted transcripts. */
export const RECOGNIZED_DOCUMENTS = readCases('../documents/recognized');

/** Bank and wallet messages whose wording or layout differs from the usual. */
export const NOTICES = readCases('../documents/notices');

/** Receipts, folios and tickets of many countries, written with joined words and lost symbols. */
export const BILLS = readCases('../documents/bills');

/** Reads recognized text whose rows are separated by `|`, sent from Riyadh at noon on 7 January 2027. */
export function extractRows(
  rows: string,
  overrides: Partial<ExtractionInput> = {},
) {
  const [draft] = extractDrafts({
    source: 'ocr',
    text: rows.replaceAll('|', '\n'),
    sentAt: '2027-01-07T12:00:00+03:00',
    timeZone: 'Asia/Riyadh',
    locale: 'en',
    ...overrides,
  });
  return (
    draft && {
      ...draft,
      localDateTime: [getLocalDate, getLocalTime]
        .map(format => format(draft.occurredAt, RIYADH_UTC_OFFSET_MINUTES))
        .join(' '),
    }
  );
}
