export interface Size {
  width: number;
  height: number;
}

/** Opaque pixels, four bytes each. `data` starts at a multiple of four bytes in its buffer. */
export interface RgbaImage extends Size {
  data: Uint8Array;
}

/** A rotated rectangle in image pixels. `width` is measured along the reading direction. */
export interface TextBox extends Size {
  centerX: number;
  centerY: number;
  /** Reading direction in radians, clockwise from the x axis. */
  angle: number;
}

export interface TextSegment {
  text: string;
  box: TextBox;
}

export interface RecognizedContent {
  /** One visual row per line. Two spaces separate the columns of a row. */
  text: string;
  qrPayloads: string[];
}
