import {signIn} from '../services/account/accounts';
import {
  acceptInvite,
  cancelInvite,
  changeRole,
  createInvite,
  leaveLedger,
  listInvites,
  previewInvite,
  revokeAccess,
} from '../services/sharing';
import {createQueryFn} from './createQueryFn';
import {serverApi, provideRetryTag} from './serverApi';

export const {
  useListInvitesQuery,
  usePreviewInviteQuery,
  useCreateInviteMutation,
  useCancelInviteMutation,
  useAcceptInviteMutation,
  useChangeRoleMutation,
  useRevokeAccessMutation,
  useLeaveLedgerMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    listInvites: build.query({
      queryFn: createQueryFn(listInvites),
      providesTags: (invites, error) => [
        'invite',
        ...provideRetryTag(invites, error),
      ],
      keepUnusedDataFor: 0,
    }),
    previewInvite: build.query({
      queryFn: createQueryFn(previewInvite),
      keepUnusedDataFor: 0,
    }),
    createInvite: build.mutation({
      queryFn: createQueryFn(createInvite),
      invalidatesTags: ['invite'],
    }),
    cancelInvite: build.mutation({
      queryFn: createQueryFn(cancelInvite),
      invalidatesTags: ['invite'],
    }),
    // Renews an expired session itself, because signing in as someone else unmounts the caller.
    acceptInvite: build.mutation({
      queryFn: createQueryFn(async (context, link: string) =>
        (await signIn(context, 'sync')) === 'signed_in'
          ? acceptInvite(context, link)
          : null,
      ),
    }),
    changeRole: build.mutation({queryFn: createQueryFn(changeRole)}),
    revokeAccess: build.mutation({queryFn: createQueryFn(revokeAccess)}),
    leaveLedger: build.mutation({queryFn: createQueryFn(leaveLedger)}),
  }),
});
