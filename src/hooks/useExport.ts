import type {Locale} from '@tallygoose/core';
import {useContext, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppLockContext} from '../contexts/AppLockContext';
import {useShowToast} from '../contexts/ToastContext';
import type {OutgoingFile} from '../platform/shareSheet';
import {
  type ExportSource,
  useExportExpensesMutation,
} from '../store/exportEndpoints';
import {hasSucceeded} from '../store/hasSucceeded';
import {useWatchDataQuery} from '../store/localApi';
import type {ExportControls, ExportState} from '../types/export';

const CONTENT_TAGS = ['expense', 'attachment', 'claimDetails'] as const;

/** Runs one export at a time, and opens the share sheet when its file is ready. Unmounting cancels it. */
export function useExport(
  source: ExportSource,
  locale: Locale,
): ExportControls {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const [exportExpenses] = useExportExpensesMutation();
  const [state, setState] = useState<ExportState>();
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const shareFile = (file: OutgoingFile) =>
    file
      .shareFile()
      .catch(() => showToast({message: t('exporting.errors.shareFailed')}));

  // The share sheet would appear above the app lock, so it waits until the app is unlocked.
  const lockState = useContext(AppLockContext)?.state ?? 'unlocked';
  const sharedFileRef = useRef<OutgoingFile>(undefined);
  useEffect(() => {
    if (
      lockState === 'unlocked' &&
      state?.step === 'ready' &&
      state.file !== sharedFileRef.current
    ) {
      sharedFileRef.current = state.file;
      shareFile(state.file);
    }
  });

  const readValidity = state?.step === 'ready' ? state.readValidity : undefined;
  const {dataVersion} = useWatchDataQuery(CONTENT_TAGS, {
    skip: !readValidity,
    selectFromResult: ({requestId}) => ({dataVersion: requestId}),
  });
  useEffect(() => {
    let isLatest = true;
    readValidity?.().then(
      validity =>
        isLatest &&
        setState(current =>
          current?.step === 'ready' ? {...current, ...validity} : current,
        ),
      error => console.error("Reading an export's validity failed", error),
    );
    return () => {
      isLatest = false;
    };
  }, [readValidity, dataVersion]);

  function closeExport() {
    controllerRef.current?.abort();
    setState(undefined);
  }

  async function runExport(signal: AbortSignal) {
    const onStateChange = (nextState?: ExportState) =>
      !signal.aborted && setState(nextState);
    onStateChange({step: 'preparing', completedCount: 0, totalCount: 0});
    const mutation = exportExpenses({...source, locale, signal, onStateChange});
    if (!(await hasSucceeded(mutation))) {
      onStateChange(undefined);
    }
  }

  function startExport() {
    closeExport();
    controllerRef.current = new AbortController();
    runExport(controllerRef.current.signal);
  }

  return {state, startExport, closeExport, shareFile};
}
