import {formatCny} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import {Notice} from '../components/common/Notice';
import {ALL_CHECKED} from '../hooks/useClaimSelection';
import {useQueryRefresh} from '../hooks/useQueryRefresh';
import {CLAIM_TAGS, useSummarizeClaimQuery} from '../store/claimEndpoints';
import type {ClaimControls} from '../types/claim';

/** Links to the submitted expenses that the other filters select, if there are any. */
export function SubmittedClaimContainer({controls}: {controls: ClaimControls}) {
  const {t} = useTranslation();
  const {currentData: summary, refetch} = useSummarizeClaimQuery({
    ...ALL_CHECKED,
    filter: {...controls.selection.filter, status: 'submitted'},
  });
  useQueryRefresh(refetch, CLAIM_TAGS);
  if (!summary?.count) {
    return null;
  }
  return (
    <Notice
      tone="accent"
      icon="clock"
      message={t('reimbursement.awaitingPayment', {
        count: summary.count,
        amount: formatCny(summary.claimedTotal),
      })}
      onPress={() => controls.changeView({status: 'submitted'})}
    />
  );
}
