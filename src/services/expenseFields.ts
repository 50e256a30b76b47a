/** The rules that confirming a draft and editing an expense share. */
import {type Conversion, LIMITS, type Rate} from '@tallygoose/core';
import type {ExpenseFields} from '../types/draft';
import {checkRequiredFields} from '../utils/checkRequiredFields';
import {getToday} from '../utils/getToday';
import {UserError} from '../utils/userError';
import type {ServiceContext} from './serviceContext';
import {validateText} from './validation';

export function validateTextFields({merchant, note, tags}: ExpenseFields) {
  if (tags.length > LIMITS.tagsPerExpense) {
    throw new UserError('tags.tooMany', {limit: LIMITS.tagsPerExpense});
  }
  return {
    merchant: validateText(merchant, LIMITS.merchantLength),
    note: validateText(note, LIMITS.noteLength),
    tags: tags.map(tag => validateText(tag, LIMITS.tagLength)),
  };
}

/** Returns `fields` as an expense stores them, with their conversion to CNY. Throws if a required one is missing. */
export function completeExpenseFields(
  {platform, rateSet}: ServiceContext,
  fields: ExpenseFields & {manualRate?: Rate | null},
  savedConversion?: Conversion,
) {
  const {validationError, conversion, kind} = checkRequiredFields(
    fields,
    {rateSet, today: getToday(platform.clock)},
    savedConversion,
  );
  if (validationError !== null) {
    throw new UserError(validationError);
  }
  const {occurredAt, utcOffsetMinutes, category} = fields;
  return {
    ...conversion,
    ...validateTextFields(fields),
    kind,
    occurredAt,
    utcOffsetMinutes,
    category,
  };
}
