import {read, stat} from '@dr.pogodin/react-native-fs';
import {scaleSize, type Size} from '@tallygoose/core/recognition';
import {Mutex} from 'async-mutex';
import {toByteArray} from 'base64-js';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';
import type {ExternalFiles, TranscodeOptions} from '../externalFiles';
import {deleteIfExists, readBytes, toFilePath} from './fileSystem';

// A decoded photo takes up to 440 MB, so only one is in memory at a time.
const transcodeMutex = new Mutex();

async function withRenderedImage<Result>(
  context: ImageManipulatorContext,
  operation: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const image = await context.renderAsync();
  return operation(image).finally(() => image.release());
}

/** Android's bilinear filter skips pixels at a scale below one half, which would break up small print. */
function resizeInSteps(
  context: ImageManipulatorContext,
  size: Size,
  scale: number,
): void {
  for (let stepScale = 1; stepScale > scale;) {
    stepScale = Math.max(scale, stepScale / 2);
    context.resize(scaleSize(size, stepScale));
  }
}

/** Returns the path of a file in the cache directory. */
async function saveTranscodedImage(
  uri: string,
  {format, scale, quality}: TranscodeOptions,
): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const uprightSize = await withRenderedImage(
      context,
      async ({width, height}) => ({width, height}),
    );
    resizeInSteps(context, uprightSize, scale);
    const result = await withRenderedImage(context, image =>
      image.saveAsync({
        format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
        compress: quality,
      }),
    );
    return toFilePath(result.uri);
  } finally {
    context.release();
  }
}

export const externalFiles: ExternalFiles = {
  async readFile(uri, maxByteCount) {
    const path = toFilePath(uri);
    // On Android, `read` allocates the requested length and fails for an empty file.
    const byteCount = Math.min((await stat(path)).size, maxByteCount);
    return toByteArray(
      byteCount > 0 ? await read(path, byteCount, 0, 'base64') : '',
    );
  },

  async transcodeImage(uri, options) {
    const path = await transcodeMutex.runExclusive(() =>
      saveTranscodedImage(uri, options),
    );
    try {
      return await readBytes(path);
    } finally {
      await deleteIfExists(path);
    }
  },
};
