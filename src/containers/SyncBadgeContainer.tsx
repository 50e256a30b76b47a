import type {RecordKey} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import {Badge} from '../components/common/Badge';
import {useIsExpenseUnsynced} from '../hooks/useIsExpenseUnsynced';

/** Subscribes by itself, so that the progress of a sync renders no list. */
export function SyncBadgeContainer({expenseKey}: {expenseKey: RecordKey}) {
  const {t} = useTranslation();
  return (
    useIsExpenseUnsynced(expenseKey) && (
      <Badge icon="upload-cloud" label={t('timeline.notSynced')} />
    )
  );
}
