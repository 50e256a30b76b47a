import {createTestPlatform} from '../../test/support/testPlatform';
import {createOnnxTextRecognizer} from './onnxTextRecognizer';

jest.mock('../../assets/models/detection.onnx', () => 'detection.onnx');
jest.mock('../../assets/models/recognition.onnx', () => 'recognition.onnx');
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: name => ({
      downloadAsync: async () => ({localUri: `file:///${name}`}),
    }),
  },
}));
jest.useFakeTimers();

const EMPTY_CONTENT = {text: '', qrPayloads: []};

/** Its runtime finds no text. */
function createRecognizer() {
  const platform = createTestPlatform();
  const openSessions = new Set();
  const createSession = jest.fn(async uri => {
    openSessions.add(uri);
    return {
      run: async () => ({
        mask: {data: new Uint8Array()},
        probabilities: {data: new Float32Array()},
      }),
      release: async () => openSessions.delete(uri),
    };
  });
  const loadRuntime = jest.fn(async () => ({
    Tensor: class {},
    InferenceSession: {create: createSession},
  }));
  const recognizer = createOnnxTextRecognizer(platform, loadRuntime);
  const recognizeText = () =>
    recognizer.recognizeText(platform.externalFiles.addFile().uri);
  return {recognizeText, loadRuntime, createSession, openSessions};
}

it('loads the models on first use, once for concurrent images', async () => {
  const {recognizeText, loadRuntime, createSession} = createRecognizer();
  expect(loadRuntime).not.toHaveBeenCalled();

  expect(await Promise.all([recognizeText(), recognizeText()])).toEqual([
    EMPTY_CONTENT,
    EMPTY_CONTENT,
  ]);
  expect(createSession.mock.calls).toEqual([
    ['file:///detection.onnx'],
    ['file:///recognition.onnx'],
  ]);
});

it('releases the models 15 seconds after the last image, and loads them again', async () => {
  const {recognizeText, openSessions} = createRecognizer();
  await recognizeText();
  await jest.advanceTimersByTimeAsync(10_000);
  await recognizeText();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(openSessions.size).toBe(2);

  await jest.advanceTimersByTimeAsync(5_000);
  expect(openSessions.size).toBe(0);

  await recognizeText();
  expect(openSessions.size).toBe(2);
});

it('leaves no session open when a model fails to load, and retries for the next image', async () => {
  const {recognizeText, createSession, openSessions} = createRecognizer();
  createSession
    .mockImplementationOnce(createSession.getMockImplementation())
    .mockRejectedValueOnce(new Error('out of memory'));

  await expect(recognizeText()).rejects.toThrow('out of memory');
  expect(openSessions.size).toBe(0);
  expect(await recognizeText()).toEqual(EMPTY_CONTENT);
});
