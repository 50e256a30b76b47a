import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePermissions} from '../../contexts/PermissionsContext';
import {usePlatform} from '../../contexts/PlatformContext';
import {useShowToast} from '../../contexts/ToastContext';
import {useLocale} from '../../i18n/useLocale';
import type {Transcription} from '../../platform/speech';

/** Listens in the app's language, and calls `onTranscript` or shows why nothing was recognized. */
export function useDictation(onTranscript: (transcript: string) => void) {
  const {t} = useTranslation();
  const locale = useLocale();
  const {speech} = usePlatform();
  const {deniedPermissions, requestPermission} = usePermissions();
  const showToast = useShowToast();
  const transcriptionRef = useRef<Transcription>(null);
  const [partialTranscript, setPartialTranscript] = useState<string | null>(
    null,
  );

  // The microphone is never on behind another screen.
  useFocusEffect(useCallback(() => () => transcriptionRef.current?.stop(), []));

  async function startListening() {
    if (!(await requestPermission('microphone'))) {
      return;
    }
    setPartialTranscript('');
    transcriptionRef.current = speech.transcribeSpeech({
      locale,
      onPartialTranscript: setPartialTranscript,
    });
    const result = await transcriptionRef.current.result;
    setPartialTranscript(null);
    if (result.status === 'transcribed') {
      onTranscript(result.transcript);
    } else if (result.status === 'failed') {
      showToast({message: t(`dictation.failures.${result.failure}`)});
    }
  }

  return {
    isAllowed: !deniedPermissions.includes('microphone'),
    /** Null unless listening. */
    partialTranscript,
    startListening,
    stopListening: () => transcriptionRef.current?.stop(),
    cancelListening: () => transcriptionRef.current?.cancel(),
  };
}
