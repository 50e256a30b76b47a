import {detectLines} from './detection';
import {getArea, getImageBox, rotatePoint} from './geometry';
import {createImageSource} from './testing';

/** A detector that marks the black pixels. */
function createModels() {
  return {
    detectText: jest.fn(async ({data, width, height}) => {
      const mask = new Uint8Array(width * height).map((_, index) =>
        data[4 * index] ? 0 : 1,
      );
      return {width, height, mask, probabilities: new Float32Array(mask)};
    }),
  };
}

const detectInImage = (models, source) =>
  detectLines(models, source, getImageBox(source));

it('returns a box along each skewed line, and ignores noise', async () => {
  const angle = 0.2;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const source = createImageSource(
    {width: 256, height: 192},
    (imageX, imageY) => {
      const x = imageX * cos + imageY * sin;
      const y = imageY * cos - imageX * sin;
      return (
        (x > 40 && x < 220 && y > 20 && y < 30) ||
        (x > 40 && x < 120 && y > 50 && y < 60) ||
        (x > 90 && x < 91 && y > 90 && y < 91)
      );
    },
  );

  const {boxes, pageAngle} = await detectInImage(createModels(), source);

  expect(pageAngle).toBeCloseTo(angle);
  expect(boxes.map(({center}) => rotatePoint(center, -angle))).toEqual([
    {x: expect.closeTo(130, 0), y: expect.closeTo(25, 0)},
    {x: expect.closeTo(80, 0), y: expect.closeTo(55, 0)},
  ]);
});

it('detects a long screenshot in tiles of bounded size, without splitting a line', async () => {
  const models = createModels();
  const source = createImageSource(
    {width: 576, height: 3200},
    (x, y) => x > 50 && x < 500 && y % 100 > 60 && y % 100 < 90,
  );

  const {boxes} = await detectInImage(models, source);

  expect(boxes.map(({center}) => Math.round(center.y) % 100)).toEqual(
    Array(32).fill(75),
  );
  const pixelCounts = models.detectText.mock.calls.map(([image]) =>
    getArea(image),
  );
  expect(pixelCounts).toHaveLength(2);
  expect(Math.max(...pixelCounts)).toBeLessThan(1_300_000);
});
