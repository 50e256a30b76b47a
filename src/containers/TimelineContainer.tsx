import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useState} from 'react';
import {WarmUp} from '../components/common/WarmUp';
import {useExport} from '../hooks/useExport';
import {useHasSyncBacklog} from '../hooks/useHasSyncBacklog';
import {useQueryRefresh} from '../hooks/useQueryRefresh';
import {useReactionActions} from '../hooks/useReactionActions';
import {useResultSummary} from '../hooks/useResultSummary';
import {useTimelineFilter} from '../hooks/useTimelineFilter';
import {useLocale} from '../i18n/useLocale';
import {TimelineScreen} from '../screens/TimelineScreen';
import {
  ENTRY_TAGS,
  useReadTimelineInfiniteQuery,
} from '../store/expenseEndpoints';
import {useListTagsQuery} from '../store/tagEndpoints';
import type {LedgerTabParamList} from '../types/routes';
import {getRecordKey} from '../utils/recordKeys';
import {ExpenseDetailContainer} from './ExpenseDetailContainer';
import {SyncBadgeContainer} from './SyncBadgeContainer';

export function TimelineContainer({
  route,
  navigation,
}: BottomTabScreenProps<LedgerTabParamList, 'Timeline'>) {
  const selection = route.params?.selection;
  const {filter, view, changeView} = useTimelineFilter(selection);
  const hasSyncBacklog = useHasSyncBacklog();
  const {setLike} = useReactionActions();
  const exportControls = useExport({filter}, useLocale());
  const timelineQuery = useReadTimelineInfiniteQuery(filter);
  const {currentData, data, isError, hasNextPage, fetchNextPage} =
    timelineQuery;
  useQueryRefresh(timelineQuery.refetch, ENTRY_TAGS, data?.pages.length);
  const {data: availableTags = []} = useListTagsQuery(filter.ledgerIds);

  // A count reads every match, so browsing a ledger or a tag goes without it.
  const hasSummary = Boolean(filter.searchText || selection);
  const summary = useResultSummary(
    filter,
    hasSummary ? currentData?.pages[0] : undefined,
  );

  // The previous list stays until the next one has loaded.
  const filterKey = JSON.stringify(filter);
  const [listKey, setListKey] = useState(filterKey);
  if (currentData && listKey !== filterKey) {
    setListKey(filterKey);
  }
  const keepsPreviousList = !isError && data?.pages[0]?.items.length !== 0;

  const firstEntry = data?.pages[0]?.items[0];

  return (
    <>
      <TimelineScreen
        view={view}
        selection={selection}
        availableTags={availableTags}
        listKey={listKey}
        pages={(keepsPreviousList ? data : currentData)?.pages}
        timelineQuery={timelineQuery}
        hasSummary={hasSummary}
        summary={summary}
        exportControls={exportControls}
        showsLedgerName={filter.ledgerIds.length > 1}
        SyncBadge={hasSyncBacklog ? SyncBadgeContainer : undefined}
        onChangeView={changeView}
        onRemoveSelection={() => navigation.setParams({selection: undefined})}
        onLoadMore={() => hasNextPage && fetchNextPage()}
        onSetLike={setLike}
        onOpenChat={() => navigation.navigate('Chat')}
      />
      {firstEntry && (
        <WarmUp>
          <ExpenseDetailContainer
            expenseKey={getRecordKey(firstEntry)}
            onClose={navigation.goBack}
          />
        </WarmUp>
      )}
    </>
  );
}
