import {
  fitBox,
  formatRows,
  getDirection,
  type Point,
  type Size,
  type TextSegment,
} from '@tallygoose/core/recognition';
import type {TextRecognizer} from '../textRecognizer';

/** The corners are named from the reader's view. Their coordinates run from 0 to 1, with y pointing up. */
interface VisionLine {
  text: string;
  topLeft: Point;
  topRight: Point;
  bottomLeft: Point;
  bottomRight: Point;
}

/** Implemented in modules/text-recognition. */
interface TextRecognitionModule {
  analyzeImage(
    uri: string,
  ): Promise<Size & {lines: VisionLine[]; qrPayloads: string[]}>;
}

function convertLine(
  {text, topLeft, topRight, bottomLeft, bottomRight}: VisionLine,
  {width, height}: Size,
): TextSegment {
  const toPixel = ({x, y}: Point) => ({x: x * width, y: (1 - y) * height});
  const corners = [topLeft, topRight, bottomLeft, bottomRight].map(toPixel);
  return {
    text,
    box: fitBox(corners, getDirection(toPixel(topLeft), toPixel(topRight))),
  };
}

export function createVisionTextRecognizer(
  recognitionModule: TextRecognitionModule,
): TextRecognizer {
  return {
    async recognizeText(imageUri) {
      const {lines, qrPayloads, ...size} =
        await recognitionModule.analyzeImage(imageUri);
      return {
        text: formatRows(lines.map(line => convertLine(line, size))),
        qrPayloads,
      };
    },
  };
}
