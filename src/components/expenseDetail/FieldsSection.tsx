import {BASE_CURRENCY, type Expense, formatUtcOffset} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import {useDateFormat, useTimeZone} from '../../contexts/TodayContext';
import {getMemberName, getTagLabel} from '../../i18n/labels';
import type {LedgerSummary} from '../../types/ledger';
import {joinDetails} from '../../utils/joinDetails';
import {ListRow} from '../common/ListRow';
import {ListSection} from '../common/Section';

interface FieldsSectionProps {
  expense: Expense;
  ledger: LedgerSummary;
}

export function FieldsSection({expense, ledger}: FieldsSectionProps) {
  const {t} = useTranslation();
  const deviceZone = useTimeZone();
  const {formatDate, formatDateTime} = useDateFormat();
  const {currency, rateToCny: rate, utcOffsetMinutes} = expense;
  const isForeign = currency !== BASE_CURRENCY;
  const time = formatDateTime(expense.occurredAt, utcOffsetMinutes);
  const offset = formatUtcOffset(utcOffsetMinutes);
  const fields = [
    [
      'expense.fields.time',
      utcOffsetMinutes === deviceZone.utcOffsetMinutes
        ? time
        : t('expenseDetail.timeWithOffset', {time, offset}),
    ],
    ['expense.fields.category', t(`categories.${expense.category}`)],
    [
      'expense.fields.tags',
      joinDetails(...expense.tags.map(tag => getTagLabel(t, tag))),
    ],
    ['expense.fields.note', expense.note],
    ['expenseDetail.rate', isForeign && t('expense.rate', {currency, rate})],
    ['expenseDetail.rateDate', isForeign && formatDate(expense.rateDate)],
    ['expenseDetail.author', getMemberName(t, ledger, expense.createdBy)],
  ] as const;
  return (
    <ListSection title={t('expenseDetail.details')}>
      {fields.map(([titleKey, value]) =>
        value ? (
          <ListRow key={titleKey} title={t(titleKey)} value={value} />
        ) : null,
      )}
    </ListSection>
  );
}
