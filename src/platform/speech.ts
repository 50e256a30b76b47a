import type {Locale} from '@tallygoose/core';

/**
 * - `unavailable`: the device has no on-device recognizer for the language, or dictation is turned off.
 * - `languageNotInstalled`: the language's model is not on the device yet.
 */
export type SpeechFailure =
  | 'unavailable'
  | 'languageNotInstalled'
  | 'permissionDenied'
  | 'noSpeech'
  | 'recognizerError';

export type SpeechResult =
  | {status: 'transcribed'; transcript: string}
  | {status: 'cancelled'}
  | {status: 'failed'; failure: SpeechFailure};

export interface SpeechOptions {
  locale: Locale;
  /** Receives the whole transcript so far. */
  onPartialTranscript(transcript: string): void;
}

export interface Transcription {
  /** Settles after `stop`, after `cancel`, or when the recognizer detects the end of speech. Never rejects. */
  result: Promise<SpeechResult>;
  /** Stops recording and keeps what was said. */
  stop(): void;
  cancel(): void;
}

/** Recognizes speech on the device; audio never leaves it. */
export interface SpeechRecognizer {
  /** Starts recording, and cancels a transcription in progress. Needs the `microphone` permission. */
  transcribeSpeech(options: SpeechOptions): Transcription;
}
