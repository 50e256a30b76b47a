import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {getPeriodRange} from '@tallygoose/core';
import {useDeferredValue} from 'react';
import {useLedger} from '../contexts/LedgerContext';
import {useToday} from '../contexts/TodayContext';
import {useQueryRefresh} from '../hooks/useQueryRefresh';
import {useStatisticsSelection} from '../hooks/useStatisticsSelection';
import {StatisticsScreen} from '../screens/StatisticsScreen';
import {
  STATISTICS_TAGS,
  useGetPendingReimbursementsQuery,
  useGetStatisticsQuery,
} from '../store/statisticsEndpoints';
import type {LedgerTabParamList} from '../types/routes';

export function StatisticsContainer({
  navigation,
}: BottomTabScreenProps<LedgerTabParamList, 'Statistics'>) {
  const {id: ledgerId} = useLedger();
  const today = useToday();
  const {selection, changeSelection} = useStatisticsSelection(today);
  const {period, date, kind, status} = selection;

  const statisticsQuery = useGetStatisticsQuery({ledgerId, selection, today});
  useQueryRefresh(statisticsQuery.refetch, STATISTICS_TAGS);
  const pendingQuery = useGetPendingReimbursementsQuery(ledgerId);
  useQueryRefresh(pendingQuery.refetch, STATISTICS_TAGS);
  // Input can interrupt the rendering of deferred values, which are most of the screen.
  const statistics = useDeferredValue(statisticsQuery.data);
  const pending = useDeferredValue(pendingQuery.data);

  return (
    <StatisticsScreen
      selection={selection}
      statistics={statistics}
      statisticsQuery={statisticsQuery}
      pending={pending}
      onChangeSelection={changeSelection}
      onOpenExpenses={category =>
        navigation.navigate('Timeline', {
          selection: {
            category,
            kind,
            status,
            dateRange: getPeriodRange(date, period),
          },
        })
      }
      onOpenPending={() =>
        navigation.navigate('Timeline', {selection: {status: 'pending'}})
      }
    />
  );
}
