import {
  changeExpenseStatus,
  deleteExpense,
  updateExpense,
} from '../services/expenses';
import {createQueryFn} from './createQueryFn';
import {localApi} from './localApi';

export const {
  useUpdateExpenseMutation,
  useChangeExpenseStatusMutation,
  useDeleteExpenseMutation,
} = localApi.injectEndpoints({
  endpoints: build => ({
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
