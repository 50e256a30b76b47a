import {readLines, resolveOrientation} from './lineReading';

const NOISE = ['bw du y', 0.5];
const RULE = ['*'.repeat(40), 1];

/** Each line is a pair of readings, forwards and reversed. A reading is a text and its confidence. */
function createPage(lines) {
  const source = {
    renderRegion: ({center, angle}) => lines[center.y][angle ? 1 : 0],
  };
  const models = {
    recognizeLine: jest.fn(async ([text, probability]) =>
      [...text]
        .flatMap(character => [character, ''])
        .map(character => ({
          character,
          probability,
          spaceProbability: 0,
          pointProbability: 0,
        })),
    ),
  };
  const boxes = lines.map((_, y) => ({
    center: {x: 0, y},
    width: 200,
    height: 20,
    angle: 0,
  }));
  return {models, source, boxes};
}

it.each([
  [
    'an upright page, after one line',
    [
      [['GoldenArchesRestaurants', 1], NOISE],
      [NOISE, NOISE],
    ],
    0,
    1,
  ],
  [
    'a reversed page whose widest lines are rules',
    [
      [RULE, RULE],
      [RULE, RULE],
      [RULE, RULE],
      [NOISE, ['Total', 1]],
    ],
    Math.PI,
    8,
  ],
  [
    'an upright page whose widest lines are Arabic',
    [
      [NOISE, ['oul', 0.8]],
      [['115.00', 1], NOISE],
    ],
    0,
    3,
  ],
  ['an illegible page', [[NOISE, ['oul', 0.8]]], 0, 2],
])(
  'resolves the orientation of %s',
  async (_, lines, expectedAngle, expectedInferenceCount) => {
    const {models, source, boxes} = createPage(lines);
    const {pageAngle} = await resolveOrientation(models, source, {
      boxes,
      pageAngle: 0,
    });

    expect(pageAngle).toBe(expectedAngle);
    expect(models.recognizeLine).toHaveBeenCalledTimes(expectedInferenceCount);
  },
);

it.each([
  ['keeps', 'a legible page', [['Total', 1]], ['Cazh', '115.00', 'Total']],
  ['omits', 'a page in another script', [NOISE], ['115.00']],
])(
  '%s an uncertain line of %s',
  async (_verb, _page, lastLine, expectedTexts) => {
    const {models, source, boxes} = createPage([
      [['Cazh', 0.8]],
      [['115.00', 1]],
      lastLine,
    ]);
    expect(
      (await readLines(models, source, boxes)).map(({text}) => text),
    ).toEqual(expectedTexts);
  },
);
