import type {Locale} from '@tallygoose/core';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useShowToast} from '../contexts/ToastContext';
import type {OutgoingFile} from '../platform/shareSheet';
import {
  type ExportSource,
  useExportExpensesMutation,
} from '../store/exportEndpoints';
import {hasSucceeded} from '../store/hasSucceeded';
import type {ExportControls, ExportState} from '../types/export';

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

  function closeExport() {
    controllerRef.current?.abort();
    setState(undefined);
  }

  async function runExport(signal: AbortSignal) {
    function onStateChange(nextState: ExportState | undefined) {
      if (!signal.aborted) {
        setState(nextState);
        if (nextState?.step === 'ready') {
          shareFile(nextState.file);
        }
      }
    }
    onStateChange({step: 'preparing', completedCount: 0, totalCount: 0});
    if (
      !(await hasSucceeded(
        exportExpenses({...source, locale, signal, onStateChange}),
      ))
    ) {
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
