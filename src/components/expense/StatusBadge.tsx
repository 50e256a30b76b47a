import type {ReimbursementStatus} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import type {Tone} from '../../styles/theme';
import {Badge} from '../common/Badge';

const STATUS_TONES: Record<ReimbursementStatus, Tone> = {
  pending: 'neutral',
  submitted: 'accent',
  reimbursed: 'success',
};

export function StatusBadge({status}: {status: ReimbursementStatus}) {
  const {t} = useTranslation();
  return (
    <Badge
      label={t(`expense.statuses.${status}`)}
      tone={STATUS_TONES[status]}
    />
  );
}
