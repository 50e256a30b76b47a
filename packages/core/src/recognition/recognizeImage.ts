import {detectLines} from './detection';
import {fitBox, getArea, getCorners, getImageBox, padBox} from './geometry';
import {readLines, resolveOrientation} from './lineReading';
import type {RecognitionModels} from './models';
import {decodeQrCodes} from './qrCodes';
import {formatRows} from './rows';
import {getMedian} from './statistics';
import type {ImageSource, RecognizedContent, RotatedBox} from './types';

const MAX_SKEW = (3 * Math.PI) / 180;
/** In pixels of the detector's input. It merges and misses lines that are lower than this. */
const MIN_DETECTED_LINE_HEIGHT = 20;
/** In line heights. */
const TEXT_REGION_MARGIN = 3;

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
  const boxes = await locateLines(models, source);
  return {
    text: formatRows(await readLines(models, source, boxes)),
    qrPayloads: await decodeQrCodes(source),
  };
}
