import {type PropsWithChildren, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AttachmentContext,
  type AttachmentServices,
  type FileLoaderProps,
} from '../contexts/AttachmentContext';
import {useTrackImport} from '../contexts/FileImportContext';
import {useShowToast} from '../contexts/ToastContext';
import {useAttachmentQueues} from '../hooks/useAttachmentQueues';
import {describeRejection} from '../i18n/describeRejection';
import {
  useAddAttachmentsMutation,
  useChangeAttachmentKindMutation,
  useFindAttachmentUrisQuery,
  useRemoveAttachmentMutation,
} from '../store/attachmentEndpoints';
import {useDownloadAttachmentQuery} from '../store/syncEndpoints';
import {getQueryErrorMessage} from '../utils/userError';

const MAX_TOAST_REJECTIONS = 3;

function FileLoader({attachment, children}: FileLoaderProps) {
  const urisQuery = useFindAttachmentUrisQuery(attachment);
  const uris = urisQuery.currentData;
  const download = useDownloadAttachmentQuery(attachment, {
    skip: uris !== null,
  });
  const error = uris === null ? download.error : urisQuery.error;
  return children({uris, failure: getQueryErrorMessage(error)});
}

/** Provides the files and edits of attachments to every screen, and runs their background work. */
export function AttachmentContainer({children}: PropsWithChildren) {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const trackImport = useTrackImport();
  const [addAttachments] = useAddAttachmentsMutation();
  const [changeKind] = useChangeAttachmentKindMutation();
  const [removeAttachment] = useRemoveAttachmentMutation();
  useAttachmentQueues();

  const services = useMemo<AttachmentServices>(
    () => ({
      FileLoader,
      async addAttachments({ledgerId, id: expenseId}, files) {
        const {data: rejections = []} = await trackImport(
          {targetId: expenseId, fileCount: files.length},
          observer => addAttachments({...observer, ledgerId, expenseId, files}),
        );
        const lines = rejections
          .slice(0, MAX_TOAST_REJECTIONS)
          .map(rejection => describeRejection(t, rejection));
        const count = rejections.length - lines.length;
        if (count > 0) {
          lines.push(t('attachments.moreRejections', {count}));
        }
        if (lines.length > 0) {
          showToast({message: lines.join('\n')});
        }
      },
      changeAttachmentKind: ({ledgerId, id}, kind) =>
        changeKind({ledgerId, id, kind}),
      removeAttachment,
    }),
    [t, showToast, trackImport, addAttachments, changeKind, removeAttachment],
  );
  return <AttachmentContext value={services}>{children}</AttachmentContext>;
}
