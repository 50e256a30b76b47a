import type {RecordKey} from '@tallygoose/core';
import {
  selectTimelineEntry,
  useGetExpenseQuery,
} from '../store/expenseEndpoints';
import {useAppSelector} from '../store/hooks';

/** While the expense is being read, `entry` is the Timeline's copy, if there is one. It is null for a deleted expense. */
export function useExpenseEntry(key: RecordKey) {
  const query = useGetExpenseQuery(key);
  const timelineEntry = useAppSelector(state =>
    query.isLoading ? selectTimelineEntry(state, key) : undefined,
  );
  return {entry: timelineEntry ?? query.currentData, query};
}
