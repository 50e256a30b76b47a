import {
  readClaimDetails,
  readClaimPage,
  summarizeClaim,
} from '../database/claimRepository';
import {changeClaimStatus, saveClaimDetails} from '../services/claims';
import type {
  ClaimCursor,
  ClaimExpense,
  ClaimFilter,
  ClaimSelection,
} from '../types/claim';
import type {Page} from '../types/page';
import {createQueryFn} from './createQueryFn';
import {KEYSET_PAGING} from './endpointOptions';
import {localApi} from './localApi';

export const CLAIM_TAGS = ['expense', 'attachment'] as const;

export const {
  useReadClaimInfiniteQuery,
  useSummarizeClaimQuery,
  useGetClaimDetailsQuery,
  useSaveClaimDetailsMutation,
  useChangeClaimStatusMutation,
} = localApi.injectEndpoints({
  endpoints: build => ({
    /** `useQueryRefresh` keeps it current. */
    readClaim: build.infiniteQuery<
      Page<ClaimExpense, ClaimCursor>,
      ClaimFilter,
      ClaimCursor | null
    >({
      infiniteQueryOptions: KEYSET_PAGING,
      queryFn: createQueryFn(({database}, {queryArg: filter, pageParam}) =>
        database.readSnapshot(snapshot =>
          readClaimPage(snapshot, filter, pageParam),
        ),
      ),
      keepUnusedDataFor: 0,
    }),
    summarizeClaim: build.query({
      queryFn: createQueryFn(({database}, selection: ClaimSelection) =>
        summarizeClaim(database, selection),
      ),
      keepUnusedDataFor: 0,
    }),
    getClaimDetails: build.query({
      queryFn: createQueryFn(({database}, _: void) =>
        readClaimDetails(database),
      ),
      providesTags: ['claimDetails'],
    }),
    saveClaimDetails: build.mutation({
      queryFn: createQueryFn(saveClaimDetails),
      invalidatesTags: ['claimDetails'],
    }),
    changeClaimStatus: build.mutation({
      queryFn: createQueryFn(changeClaimStatus),
      invalidatesTags: ['expense'],
    }),
  }),
});
