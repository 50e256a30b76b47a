import {useTranslation} from 'react-i18next';
import {useDateFormat, useTimeZone} from '../contexts/TodayContext';
import {useAppSelector} from '../store/hooks';
import {useGetSyncBacklogQuery} from '../store/syncEndpoints';
import {joinDetails} from '../utils/joinDetails';

/** One line on the state of sync, or undefined while sync is off. */
export function useSyncStatusText(): string | undefined {
  const {t} = useTranslation();
  const {utcOffsetMinutes} = useTimeZone();
  const {formatDateTime} = useDateFormat();
  const isSyncEnabled = useAppSelector(state => state.account.isSyncEnabled);
  const problem = useAppSelector(state => state.sync.problem);
  const lastSyncedAt = useAppSelector(state =>
    state.sync.progress ? null : state.sync.lastSyncedAt,
  );
  const {data: backlog} = useGetSyncBacklogQuery(undefined, {
    skip: !isSyncEnabled,
  });
  const count = backlog ? backlog.changeCount + backlog.uploadCount : 0;

  if (!isSyncEnabled) {
    return undefined;
  }
  if (problem) {
    return joinDetails(
      t(`syncStatus.problems.${problem}`),
      count > 0 && t('syncStatus.backlog', {count}),
    );
  }
  return backlog && count === 0 && lastSyncedAt
    ? t('syncStatus.synced', {
        time: formatDateTime(lastSyncedAt, utcOffsetMinutes),
      })
    : t('syncStatus.syncing');
}
