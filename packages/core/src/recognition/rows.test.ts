import {rotatePoint} from './geometry';
import {formatRows} from './rows';

const LINE_HEIGHT = 20;

/** Characters are half a line height wide. The line rises by `slope` pixels per pixel from (0, `y`). */
function createSegment(text, left, y, slope = 0) {
  const width = (text.length * LINE_HEIGHT) / 2;
  const x = left + width / 2;
  return {
    text,
    box: {
      center: {x, y: y + slope * x},
      width,
      height: LINE_HEIGHT,
      angle: Math.atan(slope),
    },
  };
}

const RECEIPT = [
  createSegment('12.50', 400, 62),
  createSegment('TOTAL', 0, 84),
  createSegment('AL BAIK RESTAURANT', 120, 20),
  createSegment('14.38', 400, 87),
  createSegment('Chicken meal', 0, 60),
  createSegment('SAR', 364, 86),
];

it.each([0, 7, -25, 90, 180, 270])(
  'returns the rows of a page that is rotated by %d degrees',
  degrees => {
    const angle = (degrees * Math.PI) / 180;
    const segments = RECEIPT.map(({text, box}) => ({
      text,
      box: {...box, center: rotatePoint(box.center, angle), angle},
    }));
    expect(formatRows(segments)).toBe(
      'AL BAIK RESTAURANT\nChicken meal  12.50\nTOTAL  SAR 14.38',
    );
  },
);

it('pairs labels with their amounts when perspective tilts the rows differently', () => {
  const rows = [
    -0.06, -0.05, -0.04, -0.03, -0.02, -0.01, 0, 0.01, 0.02, 0.03, 0.04, 0.05,
  ].map((slope, index) => [
    createSegment(`Room charge, night ${index}`, 0, 24 * index, slope),
    createSegment(`${index}.00`, 500, 24 * index, slope),
  ]);
  expect(formatRows(rows.flat()).split('\n')).toEqual(
    rows.map(([label, amount]) => `${label.text}  ${amount.text}`),
  );
});

it('separates lines whose boxes overlap', () => {
  expect(
    formatRows([
      createSegment('Subtotal 10.00', 0, 0),
      createSegment('Total 11.50', 0, 9),
    ]),
  ).toBe('Subtotal 10.00\nTotal 11.50');
});

it('returns an empty string without segments', () => {
  expect(formatRows([])).toBe('');
});
