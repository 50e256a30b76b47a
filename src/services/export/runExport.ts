import type {RecordKey} from '@tallygoose/core';
import type {OutgoingFile, ShareSheet} from '../../platform/shareSheet';
import type {ExportRequest, ExportValidity} from '../../types/export';
import {UserError} from '../../utils/userError';
import {IncompleteExportError} from './incompleteExportError';
import {assertNotAborted} from './scheduling';

interface ExportJob {
  fileName: string;
  mimeType: string;
  pendingKeys?: RecordKey[];
  readValidity(): Promise<ExportValidity>;
  writeFile(file: OutgoingFile): Promise<void>;
}

/** Ends by reporting `ready` or `incomplete`, by rejecting with a `UserError`, or silently once aborted. Only `ready` leaves a file. */
export async function runExport(
  shareSheet: ShareSheet,
  {signal, onStateChange}: ExportRequest,
  prepareJob: () => Promise<ExportJob>,
): Promise<void> {
  let file: OutgoingFile | undefined;
  try {
    const {
      fileName,
      mimeType,
      pendingKeys = [],
      readValidity,
      writeFile,
    } = await prepareJob();
    // createFile invalidates the previous file, which by now can be that of a newer export.
    assertNotAborted(signal);
    file = await shareSheet.createFile(fileName, mimeType);
    await writeFile(file);
    assertNotAborted(signal);
    onStateChange({
      step: 'ready',
      file,
      fileName,
      isOutdated: false,
      pendingKeys,
      readValidity,
    });
  } catch (error) {
    await file?.deleteFile();
    if (signal.aborted) {
      return;
    }
    if (error instanceof IncompleteExportError) {
      return onStateChange({step: 'incomplete', failures: error.failures});
    }
    if (error instanceof UserError) {
      throw error;
    }
    console.error('Export failed', error);
    throw new UserError('exporting.errors.failed');
  }
}
