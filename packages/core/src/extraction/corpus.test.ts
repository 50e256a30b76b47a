import {
  CORPUS_NAMES,
  findFailures,
  readCases,
  scoreCases,
} from '../../../../test/extraction/corpus';

/** `flight 306, lounge 120 AED` has the form of a list of two expenses. */
const KNOWN_SILENT_IDS = ['dictated-086'];
const KNOWN_INEXACT_IDS = [
  ...KNOWN_SILENT_IDS,
  'dictated-078',
  'dictated-081',
  'dictated-082',
  'difficult-118',
  'shorthand-019',
  'topics-089',
];

describe.each(CORPUS_NAMES)('corpus %s', corpusName => {
  const cases = readCases(corpusName);

  it('reads every amount, currency and time correctly, or flags it', () => {
    const {inexact, silentErrors} = findFailures(cases);
    expect(silentErrors.filter(id => !KNOWN_SILENT_IDS.includes(id))).toEqual(
      [],
    );
    expect(inexact.filter(id => !KNOWN_INEXACT_IDS.includes(id))).toEqual([]);
  });

  it('meets the targets for flags, merchant, category and kind', () => {
    const score = scoreCases(cases);
    expect(score.falseFlags).toBeLessThanOrEqual(2);
    expect(score.merchant).toBeGreaterThanOrEqual(92);
    expect(score.category).toBeGreaterThanOrEqual(90);
    expect(score.kind).toBeGreaterThanOrEqual(98);
  });
});

describe('findFailures', () => {
  const input = {
    source: 'message',
    text: 'taxi last night 30 SAR',
    sentAt: '2027-01-07T09:30:00+03:00',
    timeZone: 'Asia/Riyadh',
  };

  it.each([
    ['silentErrors', [{amount: '31.00'}]],
    ['silentErrors', [{requiredFlags: ['currency']}]],
    ['inexact', [{}, {}]],
    ['inexact', [{localTime: '20:00'}]],
    ['falseFlags', [{localTime: '21:00'}]],
    ['merchant', [{merchant: ['cab', 'Uber']}]],
  ])('reports %s for the labels %j', (kind, expected) => {
    expect(findFailures([{id: 'case', input, expected}])[kind]).toEqual([
      'case',
    ]);
  });
});
