import {formatMoney} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import {useDateFormat} from '../../contexts/TodayContext';
import type {AiBoostResult} from '../../types/aiBoost';
import type {Draft} from '../../types/draft';
import {isolateRightToLeftText} from '../../utils/isolateRightToLeftText';
import {AppText} from '../common/AppText';
import {Notice} from '../common/Notice';

const FIELDS = [
  'amount',
  'currency',
  'merchant',
  'time',
  'category',
  'kind',
] as const;

export function AiBoostChanges({previousDraft, draft}: AiBoostResult) {
  const {t} = useTranslation();
  const {formatDateTime} = useDateFormat();
  const formatFields = ({
    amount,
    currency,
    merchant,
    occurredAt,
    utcOffsetMinutes,
    category,
    kind,
  }: Draft) => ({
    amount: amount && formatMoney(amount, null),
    currency,
    merchant: isolateRightToLeftText(merchant),
    time: formatDateTime(occurredAt, utcOffsetMinutes),
    category: t(`categories.${category}`),
    kind: kind && t(`expense.kinds.${kind}`),
  });
  const oldValues = formatFields(previousDraft);
  const newValues = formatFields(draft);
  const changedFields = FIELDS.filter(
    field => oldValues[field] !== newValues[field],
  );
  return (
    <Notice
      tone="accent"
      icon="zap"
      message={t(
        changedFields.length > 0 ? 'aiBoost.changed' : 'aiBoost.unchanged',
      )}>
      {changedFields.map(field => (
        <AppText key={field} variant="detail">
          {t('aiBoost.change', {
            field: t(`expense.fields.${field}`),
            oldValue: oldValues[field] || t('aiBoost.emptyValue'),
            newValue: newValues[field],
          })}
        </AppText>
      ))}
    </Notice>
  );
}
