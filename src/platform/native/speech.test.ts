import {
  createNativeEvents,
  mockAppState,
} from '../../../test/support/nativeEvents';
import {createSpeechRecognizer} from './speech';

jest.useFakeTimers();

function startTranscription(startListening = jest.fn(async () => {})) {
  const changeAppState = mockAppState();
  const speechModule = {
    ...createNativeEvents(),
    startListening,
    stopListening: jest.fn(),
    cancelListening: jest.fn(),
  };
  const recognizer = createSpeechRecognizer(speechModule, {
    en: 'en-US',
    zh: 'zh-CN',
  });
  const options = {locale: 'zh', onPartialTranscript: jest.fn()};
  return {
    changeAppState,
    speechModule,
    recognizer,
    options,
    transcription: recognizer.transcribeSpeech(options),
    emitTranscript: (transcript, isFinal = false, sessionId = 1) =>
      speechModule.emit('onTranscript', {sessionId, transcript, isFinal}),
  };
}

it('reports partial transcripts, then releases the microphone with the final one', async () => {
  const {speechModule, options, transcription, emitTranscript} =
    startTranscription();
  emitTranscript('打车');
  emitTranscript('打车三十块', true);

  expect(await transcription.result).toEqual({
    status: 'transcribed',
    transcript: '打车三十块',
  });
  expect(options.onPartialTranscript.mock.calls).toEqual([['打车']]);
  expect(speechModule.startListening).toHaveBeenCalledWith(1, 'zh-CN');
  expect(speechModule.cancelListening).toHaveBeenCalledTimes(1);
  expect(speechModule.hasListeners()).toBe(false);
});

it.each([
  ['an empty final transcript', ({emitTranscript}) => emitTranscript('', true)],
  [
    'a failure',
    ({speechModule}) =>
      speechModule.emit('onFailure', {
        sessionId: 1,
        code: 'SpeechRecognizer:7',
      }),
  ],
  ['no event', () => jest.runAllTimers()],
])(
  'keeps the partial transcript when stop is followed by %s',
  async (_name, endSession) => {
    const session = startTranscription();
    session.emitTranscript('taxi 30');
    session.transcription.stop();
    endSession(session);

    expect(await session.transcription.result).toEqual({
      status: 'transcribed',
      transcript: 'taxi 30',
    });
  },
);

it.each([
  ['unsupported', 'unavailable'],
  ['kLSRErrorDomain:102', 'languageNotInstalled'],
  ['kAFAssistantErrorDomain:1110', 'noSpeech'],
  ['SpeechRecognizer:9', 'permissionDenied'],
  ['SpeechRecognizer:8', 'recognizerError'],
])('reports the code %s as %s', async (code, failure) => {
  const {speechModule, transcription} = startTranscription();
  speechModule.emit('onFailure', {sessionId: 1, code});

  expect(await transcription.result).toEqual({status: 'failed', failure});
});

it('resolves when the native start rejects', async () => {
  const {transcription} = startTranscription(
    jest.fn().mockRejectedValue(new Error('No service')),
  );

  expect(await transcription.result).toEqual({
    status: 'failed',
    failure: 'recognizerError',
  });
});

it('isolates a new session from the late events and calls of the previous one', async () => {
  const {speechModule, recognizer, options, transcription, emitTranscript} =
    startTranscription();
  const nextTranscription = recognizer.transcribeSpeech(options);
  emitTranscript('previous', true, 1);
  speechModule.emit('onFailure', {sessionId: 1, code: 'kLSRErrorDomain:301'});
  transcription.stop();
  transcription.cancel();
  expect(speechModule.stopListening).not.toHaveBeenCalled();
  expect(speechModule.cancelListening).toHaveBeenCalledTimes(1);

  emitTranscript('next', true, 2);
  expect(await transcription.result).toEqual({status: 'cancelled'});
  expect(await nextTranscription.result).toEqual({
    status: 'transcribed',
    transcript: 'next',
  });
});

it('stops recording when the app enters the background', () => {
  const {speechModule, changeAppState} = startTranscription();
  changeAppState('background');

  expect(speechModule.stopListening).toHaveBeenCalledTimes(1);
});
