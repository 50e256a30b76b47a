import {createVisionTextRecognizer} from './visionTextRecognizer';

/** Text, left, right and top, as fractions of the upright page measured from its top left corner. */
const LINES = [
  ['56.75', 0.8, 0.95, 0.5],
  ['Careem receipt', 0.2, 0.8, 0.1],
  ['Total', 0.05, 0.25, 0.502],
  ['Thank you', 0.3, 0.7, 0.9],
];

it.each([
  ['an upright page', {width: 1000, height: 2000}, (x, y) => ({x, y: 1 - y})],
  [
    'a page rotated by 90°',
    {width: 2000, height: 1000},
    (x, y) => ({x: y, y: x}),
  ],
  [
    'a page rotated by 180°',
    {width: 1000, height: 2000},
    (x, y) => ({x: 1 - x, y}),
  ],
])('arranges the lines of %s as rows', async (_, size, toVisionPoint) => {
  const lines = LINES.map(([text, left, right, top]) => ({
    text,
    topLeft: toVisionPoint(left, top),
    topRight: toVisionPoint(right, top),
    bottomLeft: toVisionPoint(left, top + 0.02),
    bottomRight: toVisionPoint(right, top + 0.02),
  }));
  const recognizer = createVisionTextRecognizer({
    analyzeImage: async () => ({...size, lines, qrPayloads: ['payload']}),
  });

  expect(await recognizer.recognizeText('file:///receipt.jpg')).toEqual({
    text: 'Careem receipt\nTotal  56.75\nThank you',
    qrPayloads: ['payload'],
  });
});
