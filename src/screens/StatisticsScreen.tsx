import {type Category, formatCny, getPeriodRange} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import {Card} from '../components/common/Card';
import {Columns} from '../components/common/Columns';
import {EmptyState} from '../components/common/EmptyState';
import {ListRow} from '../components/common/ListRow';
import {QueryState, type QueryStatus} from '../components/common/QueryState';
import {Screen, ScreenContent} from '../components/common/Screen';
import {HeaderButton} from '../components/common/ScreenHeader';
import {LedgerHeader} from '../components/ledger/LedgerHeader';
import {CategoryCard} from '../components/statistics/CategoryCard';
import {ExpenseSection} from '../components/statistics/ExpenseSection';
import {PeriodSummary} from '../components/statistics/PeriodSummary';
import {StatisticsFilters} from '../components/statistics/StatisticsFilters';
import {TrendCard} from '../components/statistics/TrendCard';
import {useLedger} from '../contexts/LedgerContext';
import {useToday} from '../contexts/TodayContext';
import type {
  PendingReimbursements,
  Statistics,
  StatisticsSelection,
} from '../types/statistics';

interface StatisticsScreenProps {
  selection: StatisticsSelection;
  statistics: Statistics | undefined;
  statisticsQuery: QueryStatus;
  pending: PendingReimbursements | undefined;
  onChangeSelection(changes: Partial<StatisticsSelection>): void;
  /** Opens the selection's expenses, or those of one category. */
  onOpenExpenses(category?: Category): void;
  onOpenPending(): void;
}

export function StatisticsScreen({
  selection,
  statistics,
  statisticsQuery,
  pending,
  onChangeSelection,
  onOpenExpenses,
  onOpenPending,
}: StatisticsScreenProps) {
  const {t} = useTranslation();
  const ledger = useLedger();
  const today = useToday();
  const {startDate, endDate} = getPeriodRange(selection.date, selection.period);
  return (
    <Screen>
      <LedgerHeader
        title={t('common.tabs.Statistics')}
        subtitle={ledger.name}
        actions={
          (today < startDate || today > endDate) && (
            <HeaderButton
              icon="calendar"
              label={t('dates.today')}
              onPress={() => onChangeSelection({date: today})}
            />
          )
        }
      />
      {!statistics || statisticsQuery.isError ? (
        <QueryState query={statisticsQuery} />
      ) : (
        <ScreenContent
          summary={
            <PeriodSummary
              statistics={statistics}
              onChangeDate={date => onChangeSelection({date})}
            />
          }>
          <Columns>
            <>
              <StatisticsFilters
                selection={selection}
                onChange={onChangeSelection}
              />
              {statistics.categories.length === 0 ? (
                <Card>
                  <EmptyState
                    icon="bar-chart-2"
                    title={t('statistics.emptyTitle')}
                    message={t('statistics.emptyMessage')}
                  />
                </Card>
              ) : (
                <>
                  <TrendCard statistics={statistics} />
                  <CategoryCard
                    categories={statistics.categories}
                    onOpenCategory={onOpenExpenses}
                  />
                </>
              )}
            </>
            <>
              {pending && (
                <ExpenseSection
                  title={t('statistics.pending')}
                  expenses={pending.latestExpenses}>
                  {pending.count === 0 ? (
                    <ListRow icon="check" title={t('statistics.noPending')} />
                  ) : (
                    <ListRow
                      title={t('statistics.pendingCount', {
                        count: pending.count,
                      })}
                      value={formatCny(pending.total)}
                      onPress={onOpenPending}
                    />
                  )}
                </ExpenseSection>
              )}
              {statistics.recentExpenses.length > 0 && (
                <ExpenseSection
                  title={t('statistics.recent')}
                  expenses={statistics.recentExpenses}>
                  <ListRow
                    title={t('statistics.viewAll')}
                    onPress={() => onOpenExpenses()}
                  />
                </ExpenseSection>
              )}
            </>
          </Columns>
        </ScreenContent>
      )}
    </Screen>
  );
}
