/** Runs the app's recognition pipeline in Node, on the WebAssembly builds of ONNX Runtime and Skia. */
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {
  loadModels,
  type RecognitionModels,
  type RecognizedContent,
  recognizeImage,
} from '@tallygoose/core/recognition';
import * as onnxRuntime from 'onnxruntime-web';
import dictionary from '../assets/models/dictionary.json';
import {withImageSource} from '../src/utils/images/imageSource';
import type {SkiaApi} from '../src/utils/images/skiaImages';
import {loadSkia} from './loadSkia';

export interface RecognitionRuntime {
  models: RecognitionModels;
  skia: SkiaApi;
}

const MODEL_DIRECTORY = path.join(__dirname, '../assets/models');

export async function loadRecognitionRuntime(): Promise<RecognitionRuntime> {
  onnxRuntime.env.wasm.numThreads = 1;
  const models = await loadModels<onnxRuntime.Tensor>(onnxRuntime, {
    detectionUri: path.join(MODEL_DIRECTORY, 'detection.onnx'),
    recognitionUri: path.join(MODEL_DIRECTORY, 'recognition.onnx'),
    dictionary,
  });
  return {models, skia: await loadSkia()};
}

let runtimePromise: Promise<RecognitionRuntime> | undefined;

/** The first call loads the models, which stay loaded until the process exits. */
export async function recognizeImageFile(
  imagePath: string,
): Promise<RecognizedContent> {
  runtimePromise ??= loadRecognitionRuntime();
  const {models, skia} = await runtimePromise;
  return withImageSource(skia, await readFile(imagePath), source =>
    recognizeImage(models, source),
  );
}
