import {formatCny} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import type {ClaimSummary} from '../../types/claim';
import {SummaryCard, SummaryFigure} from '../common/SummaryCard';

const NO_VALUE = '—';

export function CoverageSummary({
  summary,
}: {
  summary: ClaimSummary | undefined;
}) {
  const {t} = useTranslation();
  return (
    <SummaryCard>
      <SummaryFigure
        isPrimary
        label={
          summary
            ? t('reimbursement.selectedCount', {count: summary.count})
            : t('reimbursement.selected')
        }
        value={summary ? formatCny(summary.claimedTotal) : NO_VALUE}
      />
      <SummaryFigure
        label={t('reimbursement.receipts')}
        value={
          summary?.count ? t('reimbursement.coverage', {...summary}) : NO_VALUE
        }
      />
    </SummaryCard>
  );
}
