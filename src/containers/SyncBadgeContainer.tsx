import type {RecordKey} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import {Badge} from '../components/common/Badge';
import {useIsExpenseUnsyncedQuery} from '../store/syncEndpoints';
import {getRecordKey} from '../utils/recordKeys';

/**
 * Shows that an expense or one of its receipts is waiting to be sent. Each badge runs a query, so it is mounted only
 * while `useHasSyncBacklog` returns true.
 */
export function SyncBadgeContainer({expenseKey}: {expenseKey: RecordKey}) {
  const {t} = useTranslation();
  const {currentData} = useIsExpenseUnsyncedQuery(getRecordKey(expenseKey));
  return (
    currentData && <Badge icon="upload-cloud" label={t('timeline.notSynced')} />
  );
}
