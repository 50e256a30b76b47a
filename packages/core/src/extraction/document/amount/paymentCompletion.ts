/** Decides whether a notice says that its payment took place. A mere mention of a payment does not. */
import type {DocumentRow, DocumentText} from '../documentText';
import {
  AUXILIARY,
  CHINESE_CLAUSE_ENDINGS,
  CHINESE_COMPLETION_MARKERS,
  COMPLETED_STATUSES,
  COMPLETION_WORDS,
  NON_FACTUAL_WORDS,
  RECORD_WORDS,
  STATUS_FIELD,
  TITLE_NOUN,
} from '../vocabulary/completionWords';
import {ADVICE} from '../vocabulary/paymentStatuses';
import type {LabelledAmount} from './labelledAmounts';

/** The dot of an abbreviation (`acc. no. 12`, `rs. 500`) ends neither a sentence nor a clause. */
export const SENTENCE_END = /[。!?]|(?<!\b(?:no|acc|rs|cr|trx))\. (?=[a-z])/;
export const CLAUSE_END =
  /[。!]|,(?=[\u4e00-\u9fff])|(?<!\b(?:no|acc|rs|cr|trx))\. /;

const ENGLISH_PROSE = /\b(?:of|your?|to|the|for)\b/;
const CHINESE_PROSE = /[您你]/;
/** Names have capitals or follow `at`, and addresses have punctuation. */
const LOWER_CASE_WORD =
  /(?<!\S|\bat (?:[a-z]{1,20} )?)[a-z]{3,}(?=[,.]?(?!\S))/g;
/** Skips the currency name after an amount, and captures the rest of the clause: `的交易` in `美元的交易,余额`. */
const CHINESE_CLAUSE_REST =
  /^ ?(?:[\u4e00-\u9fff]{0,3}[元币镑铢姆尔]){0,2}整?([^,.;(【[]*)/;

function isVerblessRecord(sentence: string, {cells}: DocumentRow): boolean {
  const sentenceWords = new Set(sentence.split(/[^a-z]+/));
  return (cells.join(' ').match(LOWER_CASE_WORD) ?? []).every(
    word => !sentenceWords.has(word) || RECORD_WORDS.test(word),
  );
}

/** A row that is no prose, such as `Amount: SAR 45`, depends on the title and the status instead. */
function isCompletedSentence(
  row: DocumentRow,
  amount: LabelledAmount,
): boolean {
  const opening = row.foldedText.slice(0, amount.end).split(SENTENCE_END).pop();
  const [closing = ''] = row.foldedText.slice(amount.end).split(CLAUSE_END, 1);
  const sentence = ADVICE.removeAll(`${opening}${closing}`);
  if (NON_FACTUAL_WORDS.test(sentence)) {
    return false;
  }
  if (CHINESE_PROSE.test(sentence)) {
    return (
      (amount.hasMinusSign || CHINESE_COMPLETION_MARKERS.test(sentence)) &&
      CHINESE_CLAUSE_ENDINGS.test(
        CHINESE_CLAUSE_REST.exec(closing)?.[1]?.trim() ?? '',
      )
    );
  }
  const [, ...predicates] = sentence.split(AUXILIARY);
  return (
    predicates.every(COMPLETION_WORDS.testStart) &&
    (!ENGLISH_PROSE.test(sentence) ||
      COMPLETION_WORDS.test(sentence) ||
      isVerblessRecord(sentence, row))
  );
}

function isCompletedTitle({foldedText}: DocumentRow): boolean {
  const title = ADVICE.removeAll(foldedText);
  const [, ...predicates] = title.split(TITLE_NOUN);
  return (
    !NON_FACTUAL_WORDS.test(title) &&
    predicates.every(COMPLETION_WORDS.testStart)
  );
}

function isCompletedStatus(status: string): boolean {
  return COMPLETION_WORDS.testStart(status) || COMPLETED_STATUSES.test(status);
}

export function isReportedAsCompleted(
  amount: LabelledAmount | null,
  {rows, foldedText}: DocumentText,
): boolean {
  const row = amount && rows[amount.rowIndex];
  if (!row) {
    return false;
  }
  const [titleRow = row] = rows;
  const status = STATUS_FIELD.exec(foldedText)?.[1];
  return (
    isCompletedSentence(row, amount) &&
    (titleRow === row || isCompletedTitle(titleRow)) &&
    (status === undefined || isCompletedStatus(status))
  );
}
