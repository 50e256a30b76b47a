import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {getPeriodRange} from '@tallygoose/core';
import {useDeferredValue, useState} from 'react';
import {useLedger} from '../contexts/LedgerContext';
import {useToday} from '../contexts/TodayContext';
import {useQueryRefresh} from '../hooks/useQueryRefresh';
import {StatisticsScreen} from '../screens/StatisticsScreen';
import {
  STATISTICS_TAGS,
  useGetPendingReimbursementsQuery,
  useGetStatisticsQuery,
} from '../store/statisticsEndpoints';
import type {LedgerTabParamList} from '../types/routes';
import type {StatisticsSelection} from '../types/statistics';

export function StatisticsContainer({
  navigation,
}: BottomTabScreenProps<LedgerTabParamList, 'Statistics'>) {
  const {id: ledgerId} = useLedger();
  const today = useToday();
  const [choices, setChoices] = useState<Partial<StatisticsSelection>>({});
  const selection: StatisticsSelection = {
    period: 'month',
    date: today,
    ...choices,
  };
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
      onChangeSelection={changes => setChoices({...choices, ...changes})}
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
