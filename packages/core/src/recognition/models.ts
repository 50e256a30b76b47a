/** Runs the two graphs that scripts/wrapModels.mjs writes, on any build of ONNX Runtime. */
import type {RgbaImage, Size} from './types';

/** One value per pixel, row by row. The detector marks only the core of each text line. */
export interface TextMap extends Size {
  probabilities: Float32Array;
  /** 1 where the probability exceeds the threshold, otherwise 0. */
  mask: Uint8Array;
}

/** The recognizer's output for one vertical slice of a line. */
export interface LineStep {
  /** The most probable character. The CTC blank is the empty string. */
  character: string;
  probability: number;
  spaceProbability: number;
  pointProbability: number;
}

export interface RecognitionModels {
  /** Both sides of `image` are multiples of 32 pixels. */
  detectText(image: RgbaImage): Promise<TextMap>;
  /** `image` is 48 pixels high. */
  recognizeLine(image: RgbaImage): Promise<LineStep[]>;
  release(): Promise<void>;
}

interface OnnxSession<Tensor> {
  run(feeds: Record<string, Tensor>): Promise<Record<string, {data: unknown}>>;
  release(): Promise<void>;
}

/** The part of the API that onnxruntime-react-native and onnxruntime-web share. */
export interface OnnxRuntime<Tensor> {
  Tensor: new (type: 'uint8', data: Uint8Array, dimensions: number[]) => Tensor;
  InferenceSession: {create(uri: string): Promise<OnnxSession<Tensor>>};
}

interface ModelFiles {
  detectionUri: string;
  recognitionUri: string;
  /** The character of each output class of the recognition model. */
  dictionary: readonly string[];
}

export async function loadModels<Tensor>(
  {InferenceSession, Tensor}: OnnxRuntime<Tensor>,
  {detectionUri, recognitionUri, dictionary}: ModelFiles,
): Promise<RecognitionModels> {
  const detection = await InferenceSession.create(detectionUri);
  const recognition = await InferenceSession.create(recognitionUri).catch(
    async error => {
      await detection.release();
      throw error;
    },
  );
  const createFeeds = ({data, width, height}: RgbaImage) => ({
    pixels: new Tensor('uint8', data, [1, height, width, 4]),
  });

  return {
    async detectText(image) {
      const output = await detection.run(createFeeds(image));
      return {
        width: image.width,
        height: image.height,
        probabilities: output.probabilities?.data as Float32Array,
        mask: output.mask?.data as Uint8Array,
      };
    },

    async recognizeLine(image) {
      const output = await recognition.run(createFeeds(image));
      const scores = output.scores?.data as Float32Array;
      const separatorScores = output.separator_scores?.data as Float32Array;
      return Array.from(output.indices?.data as Int32Array, (index, step) => ({
        character: dictionary[index] ?? '',
        probability: scores[step] ?? 0,
        spaceProbability: separatorScores[2 * step] ?? 0,
        pointProbability: separatorScores[2 * step + 1] ?? 0,
      }));
    },

    async release() {
      await Promise.all([detection.release(), recognition.release()]);
    },
  };
}
