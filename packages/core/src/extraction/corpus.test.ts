import {
  CORPUS_NAMES,
  findFailures,
  readCases,
  scoreCases,
} from '../../../../test/extraction/corpus';

/** `flight 306, lounge 120 AED` has the form of a list of two expenses. */
const KNOWN_MISREAD_IDS = ['dictated-086'];
/** These record no expense, or no certain day, in the form of an ordinary entry: `advance from HR 1000 SAR`. */
const KNOWN_UNFLAGGED_IDS = [
  150, 160, 173, 175, 184, 189, 297, 299, 431, 444, 450, 454, 461,
].map(caseNumber => `evidence-${caseNumber}`);
const KNOWN_SILENT_IDS = [...KNOWN_MISREAD_IDS, ...KNOWN_UNFLAGGED_IDS];
const KNOWN_INEXACT_IDS = [
  ...KNOWN_MISREAD_IDS,
  'dictated-078',
  'dictated-081',
  'dictated-082',
  'difficult-118',
  'shorthand-019',
  'topics-089',
];

describe.each(CORPUS_NAMES)('corpus %s', corpusName => {
  const cases = readCases(corpusName);

  it('misreads an amount, currency or time, or omits its flag, in exactly the known cases', () => {
    const {inexact, silentErrors} = findFailures(cases);
    const selectCorpusIds = ids =>
      cases.map(({id}) => id).filter(id => ids.includes(id));
    expect(selectCorpusIds(silentErrors)).toEqual(
      selectCorpusIds(KNOWN_SILENT_IDS),
    );
    expect(selectCorpusIds(inexact)).toEqual(
      selectCorpusIds(KNOWN_INEXACT_IDS),
    );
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
