/** `TextRecognizer` on PP-OCR, for Android and the browser, which each pass their own build of ONNX Runtime. */
import {LIMITS} from '@tallygoose/core';
import {
  loadModels,
  type OnnxRuntime,
  type RecognitionModels,
  recognizeImage,
} from '@tallygoose/core/recognition';
import {Mutex} from 'async-mutex';
import {Asset} from 'expo-asset';
import {withImageSource} from '../utils/images/imageSource';
import type {TextRecognizer} from './textRecognizer';
import type {ImageServices} from './index';

/** Long enough for the next page or photo to reuse the models, which hold hundreds of megabytes. */
const IDLE_TIMEOUT_MS = 15_000;

async function getAssetUri(moduleId: number): Promise<string> {
  const {localUri, uri} = await Asset.fromModule(moduleId).downloadAsync();
  return localUri ?? uri;
}

async function loadBundledModels<Tensor>(
  runtime: OnnxRuntime<Tensor>,
): Promise<RecognitionModels> {
  return loadModels(runtime, {
    detectionUri: await getAssetUri(
      require('../../assets/models/detection.onnx'),
    ),
    recognitionUri: await getAssetUri(
      require('../../assets/models/recognition.onnx'),
    ),
    dictionary: require('../../assets/models/dictionary.json'),
  });
}

/** `loadRuntime` is not called before the first image. */
export function createOnnxTextRecognizer<Tensor>(
  {externalFiles, loadSkia}: ImageServices,
  loadRuntime: () => Promise<OnnxRuntime<Tensor>>,
): TextRecognizer {
  const mutex = new Mutex();
  let loadedModels: RecognitionModels | undefined;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  async function releaseModels(): Promise<void> {
    const models = loadedModels;
    loadedModels = undefined;
    await models?.release();
  }

  async function recognizeText(imageUri: string) {
    clearTimeout(idleTimer);
    try {
      const bytes = await externalFiles.readFile(
        imageUri,
        LIMITS.attachmentBytes,
      );
      const models = (loadedModels ??= await loadBundledModels(
        await loadRuntime(),
      ));
      return await withImageSource(await loadSkia(), bytes, source =>
        recognizeImage(models, source),
      );
    } finally {
      idleTimer = setTimeout(
        () => mutex.runExclusive(releaseModels),
        IDLE_TIMEOUT_MS,
      );
    }
  }

  return {
    recognizeText: imageUri =>
      mutex.runExclusive(() => recognizeText(imageUri)),
  };
}
