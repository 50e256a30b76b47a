import type {Detection} from './detection';
import {type DecodedLine, decodeLine} from './lineDecoding';
import type {RecognitionModels} from './models';
import {clampValue} from './statistics';
import type {ImageSource, RotatedBox, TextSegment} from './types';

const LINE_HEIGHT = 48;
/** The detector's boxes can clip descenders and decimal points. */
const CROP_HEIGHT_SCALE = 1.15;
/** The recognizer emits one step per this many pixels. */
const STEP_WIDTH = 8;
const MIN_STEP_COUNT = 2;
const MAX_STEP_COUNT = 300;

/** Logos, handwriting and scripts that the model lacks mostly score below this, and faded print above it. */
const MIN_CONFIDENCE = 0.7;
const HIGH_CONFIDENCE = 0.9;
/** A page with a larger share of lines below `MIN_CONFIDENCE` is in a script that the model lacks. */
const MAX_ILLEGIBLE_SHARE = 0.3;

const MAX_ORIENTATION_SAMPLE_COUNT = 16;
/** The lead in legible characters that decides the orientation. */
const DECISIVE_CHARACTER_COUNT = 20;

async function readLine(
  models: RecognitionModels,
  source: ImageSource,
  box: RotatedBox,
): Promise<DecodedLine> {
  const crop = {...box, height: CROP_HEIGHT_SCALE * box.height};
  const stepCount = Math.round(
    (LINE_HEIGHT * crop.width) / crop.height / STEP_WIDTH,
  );
  const width =
    STEP_WIDTH * clampValue(stepCount, MIN_STEP_COUNT, MAX_STEP_COUNT);
  const image = source.renderRegion(crop, {width, height: LINE_HEIGHT});
  return decodeLine(await models.recognizeLine(image));
}

/** Omits illegible lines, such as the stray Latin letters that the model makes of Arabic. */
export async function readLines(
  models: RecognitionModels,
  source: ImageSource,
  boxes: readonly RotatedBox[],
): Promise<TextSegment[]> {
  const lines = [];
  for (const box of boxes) {
    lines.push({box, ...(await readLine(models, source, box))});
  }
  const illegibleCount = lines.filter(
    line => line.confidence < MIN_CONFIDENCE,
  ).length;
  const minConfidence =
    illegibleCount > MAX_ILLEGIBLE_SHARE * lines.length
      ? HIGH_CONFIDENCE
      : MIN_CONFIDENCE;
  return lines.filter(line => line.confidence >= minConfidence);
}

function reverseBox(box: RotatedBox): RotatedBox {
  return {...box, angle: box.angle + Math.PI};
}

/** Of the two opposite reading directions, picks the one in which more characters are legible. */
export async function resolveOrientation(
  models: RecognitionModels,
  source: ImageSource,
  detection: Detection,
): Promise<Detection> {
  const countLegibleCharacters = async (box: RotatedBox) => {
    const {text, confidence} = await readLine(models, source, box);
    // A rule of dashes or asterisks reads the same in both directions.
    return confidence < HIGH_CONFIDENCE
      ? 0
      : text.replace(/[^\p{L}\d]/gu, '').length;
  };
  const {boxes, pageAngle} = detection;
  let lead = 0;
  for (const box of boxes.slice(0, MAX_ORIENTATION_SAMPLE_COUNT)) {
    lead +=
      (await countLegibleCharacters(box)) ||
      -(await countLegibleCharacters(reverseBox(box)));
    if (Math.abs(lead) >= DECISIVE_CHARACTER_COUNT) {
      break;
    }
  }
  return lead >= 0
    ? detection
    : {
        ...detection,
        boxes: boxes.map(reverseBox),
        pageAngle: pageAngle + Math.PI,
      };
}
