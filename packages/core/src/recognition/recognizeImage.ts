import {type Detection, detectLines} from './detection';
import {fitBox, getArea, getCorners, getImageBox, padBox} from './geometry';
import {type DecodedLine, decodeLine} from './lineDecoding';
import type {RecognitionModels} from './models';
import {decodeQrCodes} from './qrCodes';
import {formatRows} from './rows';
import {clamp, getMean, getMedian} from './statistics';
import type {
  ImageSource,
  RecognizedContent,
  RotatedBox,
  TextSegment,
} from './types';

const LINE_HEIGHT = 48;
/** The recognizer emits one step per this many pixels. */
const STEP_WIDTH = 8;
const MIN_STEP_COUNT = 2;
const MAX_STEP_COUNT = 300;
/** Logos, handwriting and scripts that the model lacks mostly score below this. */
const MIN_CONFIDENCE = 0.7;

const ORIENTATION_SAMPLE_COUNT = 3;
const UPRIGHT_CONFIDENCE = 0.9;
const MAX_SKEW = (3 * Math.PI) / 180;
/** In pixels of the detector's input. It merges and misses lines that are lower than this. */
const MIN_DETECTED_LINE_HEIGHT = 20;
/** In line heights. */
const TEXT_REGION_MARGIN = 3;

async function readLines(
  models: RecognitionModels,
  source: ImageSource,
  boxes: readonly RotatedBox[],
): Promise<Array<TextSegment & DecodedLine>> {
  const lines = [];
  for (const box of boxes) {
    const stepCount = Math.round(
      (LINE_HEIGHT * box.width) / box.height / STEP_WIDTH,
    );
    const width = STEP_WIDTH * clamp(stepCount, MIN_STEP_COUNT, MAX_STEP_COUNT);
    const image = source.renderRegion(box, {width, height: LINE_HEIGHT});
    const steps = await models.recognizeLine(image);
    lines.push({box, ...decodeLine(steps)});
  }
  return lines;
}

function turnUpsideDown(detection: Detection): Detection {
  return {
    ...detection,
    boxes: detection.boxes.map(box => ({...box, angle: box.angle + Math.PI})),
    pageAngle: detection.pageAngle + Math.PI,
  };
}

/** Of the two opposite reading directions, picks the one in which the widest lines are read with more confidence. */
async function resolveOrientation(
  models: RecognitionModels,
  source: ImageSource,
  detection: Detection,
): Promise<Detection> {
  const measureConfidence = async ({boxes}: Detection) => {
    const sampleBoxes = boxes.slice(0, ORIENTATION_SAMPLE_COUNT);
    const lines = await readLines(models, source, sampleBoxes);
    return getMean(lines.map(line => line.confidence));
  };
  const confidence = await measureConfidence(detection);
  if (confidence >= UPRIGHT_CONFIDENCE) {
    return detection;
  }
  const opposite = turnUpsideDown(detection);
  return (await measureConfidence(opposite)) > confidence
    ? opposite
    : detection;
}

/** Detects twice when the page is rotated or far from the camera: the second pass sees it upright and enlarged. */
async function locateLines(
  models: RecognitionModels,
  source: ImageSource,
): Promise<RotatedBox[]> {
  const detection = await detectLines(models, source, getImageBox(source));
  if (detection.boxes.length === 0) {
    return [];
  }
  const {boxes, pageAngle, pixelSize} = await resolveOrientation(
    models,
    source,
    detection,
  );
  const lineHeight = getMedian(boxes.map(box => box.height));
  const textRegion = padBox(
    fitBox(boxes.flatMap(getCorners), pageAngle),
    TEXT_REGION_MARGIN * lineHeight,
  );
  const isRotated = Math.cos(pageAngle) < Math.cos(MAX_SKEW);
  const isDistant =
    lineHeight < MIN_DETECTED_LINE_HEIGHT * pixelSize &&
    getArea(textRegion) < getArea(source) / 2;
  return isRotated || isDistant
    ? (await detectLines(models, source, textRegion)).boxes
    : boxes;
}

/** Reads the text and the QR codes of an image whose page may have any rotation. */
export async function recognizeImage(
  models: RecognitionModels,
  source: ImageSource,
): Promise<RecognizedContent> {
  const lines = await readLines(
    models,
    source,
    await locateLines(models, source),
  );
  return {
    text: formatRows(lines.filter(line => line.confidence >= MIN_CONFIDENCE)),
    qrPayloads: await decodeQrCodes(source),
  };
}
