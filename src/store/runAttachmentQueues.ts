import {deleteUnusedFiles} from '../services/attachments/attachmentFiles';
import {runRecognitionQueue} from '../services/attachments/recognitionQueue';
import {getServiceContext, type StoreDependencies} from './serviceContext';
import type {AppDispatch, RootState} from './store';

/** A thunk that runs the recognition and file deletion queues. Work that fails stays queued for the next run. */
export async function runAttachmentQueues(
  dispatch: AppDispatch,
  getState: () => RootState,
  extra: StoreDependencies,
): Promise<void> {
  const context = getServiceContext({dispatch, getState, extra});
  await Promise.allSettled([
    runRecognitionQueue(context),
    deleteUnusedFiles(context),
  ]);
}
