import type {RecordKey} from '@tallygoose/core';
import {summarizeExpenses} from '../database/expenseRepository';
import {
  findExpenseEntry,
  readTimelinePage,
} from '../database/timelineRepository';
import {
  changeExpenseStatus,
  deleteExpense,
  setSettledAmount,
  updateExpense,
} from '../services/expenses';
import type {ExpenseCursor, ExpenseFilter} from '../types/expenseFilter';
import type {ExpenseEntry, TimelinePage} from '../types/timeline';
import {createQueryFn} from './createQueryFn';
import {KEYSET_PAGING} from './endpointOptions';
import {localApi} from './localApi';
import type {RootState} from './store';

export const ENTRY_TAGS = ['expense', 'attachment', 'comment', 'like'] as const;

export const findEntry = (pages: TimelinePage[], {ledgerId, id}: RecordKey) =>
  pages
    .flatMap(page => page.items)
    .find(item => item.id === id && item.ledgerId === ledgerId);

export const expenseApi = localApi.injectEndpoints({
  endpoints: build => ({
    /** `useQueryRefresh` keeps it current. */
    readTimeline: build.infiniteQuery<
      TimelinePage,
      ExpenseFilter,
      ExpenseCursor | null
    >({
      infiniteQueryOptions: KEYSET_PAGING,
      queryFn: createQueryFn(({database}, {queryArg: filter, pageParam}) =>
        database.readSnapshot(snapshot =>
          readTimelinePage(snapshot, filter, pageParam),
        ),
      ),
      // A list that is opened again starts at its top, and every cached page would be read again after each edit.
      keepUnusedDataFor: 0,
    }),
    summarizeExpenses: build.query({
      queryFn: createQueryFn(({database}, filter: ExpenseFilter) =>
        summarizeExpenses(database, filter),
      ),
      providesTags: ['expense', 'attachment'],
    }),
    getExpense: build.query({
      queryFn: createQueryFn(({database}, key: RecordKey) =>
        database.readSnapshot(snapshot => findExpenseEntry(snapshot, key)),
      ),
      providesTags: ENTRY_TAGS,
    }),
    updateExpense: build.mutation({
      queryFn: createQueryFn(updateExpense),
      invalidatesTags: ['expense'],
    }),
    setSettledAmount: build.mutation({
      queryFn: createQueryFn(setSettledAmount),
      invalidatesTags: ['expense'],
    }),
    changeExpenseStatus: build.mutation({
      queryFn: createQueryFn(changeExpenseStatus),
      invalidatesTags: ['expense'],
    }),
    deleteExpense: build.mutation({
      queryFn: createQueryFn(deleteExpense),
      invalidatesTags: ['expense'],
    }),
  }),
});

/** Returns the expense as a cached Timeline has it, with only its latest comments. */
export function selectTimelineEntry(
  state: RootState,
  key: RecordKey,
): ExpenseEntry | undefined {
  const {endpoints, util} = expenseApi;
  return findEntry(
    util
      .selectCachedArgsForQuery(state, 'readTimeline')
      .flatMap(
        filter =>
          endpoints.readTimeline.select(filter)(state).data?.pages ?? [],
      ),
    key,
  );
}

export const {
  useReadTimelineInfiniteQuery,
  useSummarizeExpensesQuery,
  useGetExpenseQuery,
  useUpdateExpenseMutation,
  useSetSettledAmountMutation,
  useChangeExpenseStatusMutation,
  useDeleteExpenseMutation,
} = expenseApi;
