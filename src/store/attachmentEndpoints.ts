import {findAttachmentUris} from '../services/attachments/attachmentFiles';
import {
  addAttachments,
  changeAttachmentKind,
  removeAttachment,
} from '../services/attachments/attachments';
import {createQueryFn} from './createQueryFn';
import {serializeRecordKey} from './endpointOptions';
import {localApi} from './localApi';
import {taskApi} from './taskApi';

export const {
  useFindAttachmentUrisQuery,
  useChangeAttachmentKindMutation,
  useRemoveAttachmentMutation,
} = localApi.injectEndpoints({
  endpoints: build => ({
    findAttachmentUris: build.query({
      queryFn: createQueryFn(findAttachmentUris),
      serializeQueryArgs: serializeRecordKey,
      providesTags: ['attachmentFile'],
    }),
    changeAttachmentKind: build.mutation({
      queryFn: createQueryFn(changeAttachmentKind),
      invalidatesTags: ['attachment'],
    }),
    removeAttachment: build.mutation({
      queryFn: createQueryFn(removeAttachment),
      invalidatesTags: ['attachment'],
    }),
  }),
});

export const {useAddAttachmentsMutation} = taskApi.injectEndpoints({
  endpoints: build => ({
    addAttachments: build.mutation({queryFn: createQueryFn(addAttachments)}),
  }),
});
