import type {Locale} from '@tallygoose/core';
import {AppState} from 'react-native';
import type {
  SpeechFailure,
  SpeechOptions,
  SpeechRecognizer,
  SpeechResult,
  Transcription,
} from '../speech';
import type {NativeEventSource} from './nativeModule';

/** Implemented in modules/on-device-speech. A session's events can arrive after the next session has started. */
interface OnDeviceSpeechModule extends NativeEventSource<{
  onTranscript: {sessionId: number; transcript: string; isFinal: boolean};
  /** `code` is `unsupported`, or `<error domain>:<error number>`. */
  onFailure: {sessionId: number; code: string};
}> {
  startListening(sessionId: number, languageTag: string): Promise<void>;
  /** Ends the recording; a final transcript or a failure follows. */
  stopListening(): Promise<void>;
  /** Releases the microphone and the recognizer. */
  cancelListening(): Promise<void>;
}

/** Some recognizers send no event when they are stopped during silence. */
const FINAL_TRANSCRIPT_TIMEOUT_MS = 3000;

const FAILURES_BY_CODE: Record<string, SpeechFailure> = {
  unsupported: 'unavailable',
  'kLSRErrorDomain:102': 'languageNotInstalled',
  'kLSRErrorDomain:201': 'unavailable',
  'kAFAssistantErrorDomain:1110': 'noSpeech',
  'kAFAssistantErrorDomain:1700': 'permissionDenied',
  'SpeechRecognizer:6': 'noSpeech', // ERROR_SPEECH_TIMEOUT
  'SpeechRecognizer:7': 'noSpeech', // ERROR_NO_MATCH
  'SpeechRecognizer:9': 'permissionDenied', // ERROR_INSUFFICIENT_PERMISSIONS
  'SpeechRecognizer:12': 'unavailable', // ERROR_LANGUAGE_NOT_SUPPORTED
  'SpeechRecognizer:13': 'languageNotInstalled', // ERROR_LANGUAGE_UNAVAILABLE
};

/** `languageTags` holds the names that the platform's recognizer gives to the app's languages. */
export function createSpeechRecognizer(
  speechModule: OnDeviceSpeechModule,
  languageTags: Record<Locale, string>,
): SpeechRecognizer {
  let sessionCount = 0;
  let latestTranscription: Transcription | undefined;

  function startSession({
    locale,
    onPartialTranscript,
  }: SpeechOptions): Transcription {
    const sessionId = ++sessionCount;
    let transcript = '';
    let isSettled = false;
    let stopTimer: ReturnType<typeof setTimeout> | undefined;
    let resolveResult: (result: SpeechResult) => void;
    const result = new Promise<SpeechResult>(resolve => {
      resolveResult = resolve;
    });

    function settleSession(speechResult: SpeechResult) {
      if (isSettled) {
        return;
      }
      isSettled = true;
      clearTimeout(stopTimer);
      subscriptions.forEach(subscription => subscription.remove());
      speechModule.cancelListening();
      resolveResult(speechResult);
    }

    /** What was recognized is kept; `failure` applies only when there is nothing to keep. */
    function finishSession(failure: SpeechFailure) {
      settleSession(
        transcript
          ? {status: 'transcribed', transcript}
          : {status: 'failed', failure},
      );
    }

    function stopSession() {
      if (!isSettled && stopTimer === undefined) {
        stopTimer = setTimeout(
          () => finishSession('noSpeech'),
          FINAL_TRANSCRIPT_TIMEOUT_MS,
        );
        speechModule.stopListening();
      }
    }

    const subscriptions = [
      speechModule.addListener('onTranscript', event => {
        if (event.sessionId !== sessionId) {
          return;
        }
        // A final transcript can be empty although partial ones preceded it.
        transcript = event.transcript.trim() || transcript;
        if (event.isFinal) {
          finishSession('noSpeech');
        } else {
          onPartialTranscript(transcript);
        }
      }),
      speechModule.addListener('onFailure', event => {
        if (event.sessionId === sessionId) {
          finishSession(FAILURES_BY_CODE[event.code] ?? 'recognizerError');
        }
      }),
      AppState.addEventListener('change', state => {
        if (state === 'background') {
          stopSession();
        }
      }),
    ];

    speechModule
      .startListening(sessionId, languageTags[locale])
      .catch(() => finishSession('recognizerError'));
    return {
      result,
      stop: stopSession,
      cancel: () => settleSession({status: 'cancelled'}),
    };
  }

  return {
    transcribeSpeech(options) {
      latestTranscription?.cancel();
      latestTranscription = startSession(options);
      return latestTranscription;
    },
  };
}
