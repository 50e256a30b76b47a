export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle in image pixels, with y pointing down. */
export interface RotatedBox extends Size {
  center: Point;
  /** Direction of the `width` side, which is the reading direction: radians, clockwise from the x axis. */
  angle: number;
}

/** Opaque pixels of four bytes each, row by row. */
export interface RgbaImage extends Size {
  data: Uint8Array;
}

/** A decoded image. The host resamples it natively, because per-pixel loops are slow without a JIT. */
export interface ImageSource extends Size {
  readPixels(): RgbaImage;
  /** Returns the content of `region`, upright and scaled to `size`. Pixels outside the image are white. */
  renderRegion(region: RotatedBox, size: Size): RgbaImage;
}

/** A run of text without a column gap. */
export interface TextSegment {
  text: string;
  box: RotatedBox;
}

export interface RecognizedContent {
  /** One visual row per line. Two spaces separate the columns of a row. */
  text: string;
  qrPayloads: string[];
}
