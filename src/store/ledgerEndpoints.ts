import {listLedgers} from '../database/ledgerRepository';
import {
  createLedger,
  deleteLedger,
  getMonthTotals,
  renameLedger,
} from '../services/ledgers';
import {createQueryFn} from './createQueryFn';
import {localApi} from './localApi';

export const {
  useListLedgersQuery,
  useGetMonthTotalsQuery,
  useCreateLedgerMutation,
  useRenameLedgerMutation,
  useDeleteLedgerMutation,
} = localApi.injectEndpoints({
  endpoints: build => ({
    listLedgers: build.query({
      queryFn: createQueryFn(({database, userId}, _: void) =>
        database.readSnapshot(snapshot => listLedgers(snapshot, userId)),
      ),
      providesTags: ['ledger', 'participant'],
    }),
    getMonthTotals: build.query({
      queryFn: createQueryFn(getMonthTotals),
      providesTags: ['ledger', 'expense'],
    }),
    createLedger: build.mutation({
      queryFn: createQueryFn(createLedger),
      invalidatesTags: ['ledger'],
    }),
    renameLedger: build.mutation({
      queryFn: createQueryFn(renameLedger),
      invalidatesTags: ['ledger'],
    }),
    deleteLedger: build.mutation({
      queryFn: createQueryFn(deleteLedger),
      invalidatesTags: ['ledger', 'expense'],
    }),
  }),
});
