import {changeExpenseStatus, deleteExpense, updateExpense} from '../services/expenses';
import {baseApi, createQueryFn} from './baseApi';

export const {
  useUpdateExpenseMutation,
  useChangeExpenseStatusMutation,
  useDeleteExpenseMutation,
} = baseApi.injectEndpoints({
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
