import {
  hasDeviceOnlyData,
  readDataInventory,
} from '../database/backlogRepository';
import {
  deleteAccount,
  refreshAccount,
  signIn,
  signOut,
  updateDisplayName,
} from '../services/account/accounts';
import type {SignInPurpose} from '../types/account';
import {createQueryFn} from './createQueryFn';
import {localApi} from './localApi';
import {taskApi} from './taskApi';

export const {useGetDataInventoryQuery, useHasDeviceOnlyDataQuery} =
  localApi.injectEndpoints({
    endpoints: build => ({
      getDataInventory: build.query({
        queryFn: createQueryFn(({database}, _: void) =>
          readDataInventory(database),
        ),
        providesTags: ['ledger', 'expense', 'attachment'],
      }),
      // Returns whether signing out keeps the account's data on the device or deletes it.
      hasDeviceOnlyData: build.query({
        queryFn: createQueryFn(({database}, _: void) =>
          hasDeviceOnlyData(database),
        ),
        providesTags: ['outbox', 'unsentChange', 'draft'],
        // Saving typed text invalidates no tag.
        keepUnusedDataFor: 0,
      }),
    }),
  });

/** Signing out of a syncing account, and deleting one, reset the store, so their own results never arrive. */
export const {
  useSignInMutation,
  useEnableSyncMutation,
  useSignOutMutation,
  useDeleteAccountMutation,
  useUpdateDisplayNameMutation,
  useRefreshAccountQuery,
} = taskApi.injectEndpoints({
  endpoints: build => ({
    // Ignores the signal: signing in as someone else resets the store, which aborts it.
    signIn: build.mutation({
      queryFn: createQueryFn((context, purpose: SignInPurpose) =>
        signIn(context, purpose),
      ),
    }),
    enableSync: build.mutation({
      queryFn: createQueryFn((context, _: void, signal) =>
        signIn(context, 'sync', signal),
      ),
    }),
    signOut: build.mutation({queryFn: createQueryFn<void>(signOut)}),
    deleteAccount: build.mutation({
      queryFn: createQueryFn<void>(deleteAccount),
    }),
    updateDisplayName: build.mutation({
      queryFn: createQueryFn(updateDisplayName),
    }),
    refreshAccount: build.query({
      queryFn: createQueryFn<void>(refreshAccount),
      keepUnusedDataFor: 0,
    }),
  }),
});
