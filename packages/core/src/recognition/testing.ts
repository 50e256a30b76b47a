import {getImageBox} from './geometry';
import type {ImageSource, Size} from './types';

/** Returns a two-tone image. `isInk` is called with image coordinates. */
export function createImageSource(
  imageSize: Size,
  isInk: (x: number, y: number) => boolean,
  {ink, paper} = {ink: 0, paper: 255},
): ImageSource {
  return {
    ...imageSize,
    readPixels() {
      return this.renderRegion(getImageBox(imageSize), imageSize);
    },
    renderRegion({center, angle, ...region}, {width, height}) {
      const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
      const data = new Uint8Array(4 * width * height).fill(255);
      for (let row = 0, offset = 0; row < height; row++) {
        const y = ((row + 0.5) / height - 0.5) * region.height;
        for (let column = 0; column < width; column++, offset += 4) {
          const x = ((column + 0.5) / width - 0.5) * region.width;
          const value = isInk(
            center.x + x * cos - y * sin,
            center.y + x * sin + y * cos,
          )
            ? ink
            : paper;
          data[offset] = data[offset + 1] = data[offset + 2] = value;
        }
      }
      return {width, height, data};
    },
  };
}
