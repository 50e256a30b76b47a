import {useTranslation} from 'react-i18next';
import {Notice} from '../components/common/Notice';
import {QueryState, type QueryStatus} from '../components/common/QueryState';
import {Screen} from '../components/common/Screen';
import {ExportPanel} from '../components/export/ExportPanel';
import {EmptyTimeline} from '../components/timeline/EmptyTimeline';
import {FilterBar} from '../components/timeline/FilterBar';
import {ResultSummary} from '../components/timeline/ResultSummary';
import {SelectionBanner} from '../components/timeline/SelectionBanner';
import {
  TimelineCard,
  type TimelineCardProps,
} from '../components/timeline/TimelineCard';
import {TimelineHeader} from '../components/timeline/TimelineHeader';
import {TimelineList} from '../components/timeline/TimelineList';
import {useLedgers} from '../contexts/LedgerContext';
import type {ExpenseSummary} from '../types/expenseFilter';
import type {ExportControls} from '../types/export';
import type {
  ExpenseEntry,
  TimelinePage,
  TimelineSelection,
  TimelineView,
} from '../types/timeline';

interface TimelineScreenProps extends Omit<
  TimelineCardProps,
  'entry' | 'ledger'
> {
  view: TimelineView;
  selection: TimelineSelection | undefined;
  availableTags: string[];
  /** Changes when `pages` belong to another filter, which starts the list at its top. */
  listKey: string;
  pages: TimelinePage[] | undefined;
  timelineQuery: QueryStatus;
  hasSummary: boolean;
  summary: ExpenseSummary | undefined;
  exportControls: ExportControls;
  onChangeView(changes: Partial<TimelineView>): void;
  onRemoveSelection(): void;
  onLoadMore(): void;
  onOpenChat(): void;
}

export function TimelineScreen({
  view,
  selection,
  availableTags,
  listKey,
  pages,
  timelineQuery,
  hasSummary,
  summary,
  exportControls,
  onChangeView,
  onRemoveSelection,
  onLoadMore,
  onOpenChat,
  showsLedgerName,
  SyncBadge,
  onSetLike,
}: TimelineScreenProps) {
  const {t} = useTranslation();
  const ledgers = useLedgers();

  function renderEntry(entry: ExpenseEntry) {
    const ledger = ledgers.find(({id}) => id === entry.ledgerId);
    return (
      ledger && (
        <TimelineCard
          entry={entry}
          ledger={ledger}
          showsLedgerName={showsLedgerName}
          SyncBadge={SyncBadge}
          onSetLike={onSetLike}
        />
      )
    );
  }

  return (
    <Screen>
      <TimelineHeader
        view={view}
        onChangeView={onChangeView}
        onExport={exportControls.startExport}
      />
      {selection && (
        <SelectionBanner selection={selection} onRemove={onRemoveSelection} />
      )}
      <FilterBar
        availableTags={availableTags}
        value={view}
        onChange={onChangeView}
      />
      {!pages ? (
        <QueryState query={timelineQuery} />
      ) : pages[0]?.items.length === 0 ? (
        <EmptyTimeline
          view={view}
          hasSelection={selection !== undefined}
          onChangeView={onChangeView}
          onOpenChat={onOpenChat}
        />
      ) : (
        <>
          {hasSummary && <ResultSummary summary={summary} />}
          <TimelineList
            key={listKey}
            pages={pages}
            renderEntry={renderEntry}
            onLoadMore={onLoadMore}
          />
        </>
      )}
      {pages && timelineQuery.isError && (
        <Notice
          isBanner
          tone="danger"
          message={t('errors.loadFailed')}
          action={{label: t('common.retry'), onPress: timelineQuery.refetch}}
        />
      )}
      <ExportPanel {...exportControls} />
    </Screen>
  );
}
