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
import type {TimelinePage} from '../types/timeline';
import {createQueryFn} from './createQueryFn';
import {KEYSET_PAGING} from './endpointOptions';
import {localApi} from './localApi';

export const ENTRY_TAGS = ['expense', 'attachment', 'comment', 'like'] as const;

export const expenseApi = localApi.injectEndpoints({
  endpoints: build => ({
    /** `useListRefresh` keeps it current. */
    readTimeline: build.infiniteQuery<
      TimelinePage,
      ExpenseFilter,
      ExpenseCursor | null
    >({
      infiniteQueryOptions: KEYSET_PAGING,
      queryFn: createQueryFn(({database}, {queryArg: filter, pageParam}) =>
        database.runTransaction(transaction =>
          readTimelinePage(transaction, filter, pageParam),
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
        database.runTransaction(transaction =>
          findExpenseEntry(transaction, key),
        ),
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

export const {
  useReadTimelineInfiniteQuery,
  useSummarizeExpensesQuery,
  useGetExpenseQuery,
  useUpdateExpenseMutation,
  useSetSettledAmountMutation,
  useChangeExpenseStatusMutation,
  useDeleteExpenseMutation,
} = expenseApi;
