/** Emits a fixed transcript. It never opens the microphone, because Chromium's recognizer uploads the audio. */
import type {
  SpeechFailure,
  SpeechRecognizer,
  SpeechResult,
} from '../../src/platform/speech';

const PHRASES = {
  en: ['Airport ', 'taxi ', 'last night, ', '56.75 ', 'riyals, ', 'business'],
  zh: ['昨晚', '机场', '打车', '五十六块七毛五', '，', '出差'],
};
const PHRASE_INTERVAL_MS = 300;

/** The dev panel sets `failure` to try the app's messages. */
export const speechSettings: {failure: SpeechFailure | null} = {failure: null};

let cancelTranscription: (() => void) | undefined;

export const speech: SpeechRecognizer = {
  transcribeSpeech({locale, onPartialTranscript}) {
    cancelTranscription?.();
    const {promise, resolve} = Promise.withResolvers<SpeechResult>();
    const phrases = [...PHRASES[locale]];
    let transcript = '';
    const interval = setInterval(() => {
      if (speechSettings.failure) {
        resolve({status: 'failed', failure: speechSettings.failure});
      } else if (phrases.length > 0) {
        transcript += phrases.shift();
        onPartialTranscript(transcript.trim());
      }
    }, PHRASE_INTERVAL_MS);
    cancelTranscription = () => resolve({status: 'cancelled'});
    return {
      result: promise.finally(() => clearInterval(interval)),
      cancel: cancelTranscription,
      stop: () =>
        resolve(
          transcript
            ? {status: 'transcribed', transcript: transcript.trim()}
            : {status: 'failed', failure: 'noSpeech'},
        ),
    };
  },
};
