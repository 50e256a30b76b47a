import type {RecordKey} from '@tallygoose/core';
import {expenseTable} from '../database/recordTables';
import {
  changeExpenseStatus,
  deleteExpense,
  updateExpense,
} from '../services/expenses';
import {createQueryFn} from './createQueryFn';
import {localApi} from './localApi';

export const {
  useGetExpenseQuery,
  useUpdateExpenseMutation,
  useChangeExpenseStatusMutation,
  useDeleteExpenseMutation,
} = localApi.injectEndpoints({
  endpoints: build => ({
    getExpense: build.query({
      queryFn: createQueryFn(({database}, key: RecordKey) =>
        expenseTable.findRow(database, key),
      ),
      providesTags: ['expense'],
    }),
    updateExpense: build.mutation({
      queryFn: createQueryFn(updateExpense),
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
