import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {getPeriodRange} from '@tallygoose/core';
import {useState} from 'react';
import {useLedger} from '../contexts/LedgerContext';
import {useToday} from '../contexts/TodayContext';
import {StatisticsScreen} from '../screens/StatisticsScreen';
import {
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

  // A hidden tab does not repeat its aggregates after each write.
  const queryOptions = {skip: !useIsFocused()};
  const statisticsQuery = useGetStatisticsQuery(
    {ledgerId, selection, today},
    queryOptions,
  );
  const {data: pending} = useGetPendingReimbursementsQuery(
    ledgerId,
    queryOptions,
  );

  return (
    <StatisticsScreen
      selection={selection}
      statistics={statisticsQuery.data}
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
