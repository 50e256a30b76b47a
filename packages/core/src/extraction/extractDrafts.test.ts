import fc from 'fast-check';
import {z} from 'zod';
import {CORPUS_NAMES, readCases} from '../../../../test/extraction/corpus';
import {draftSchema} from '../../../../test/extraction/draftSchema';
import {CURRENCY_CODES} from '../currencies';
import {LIMITS} from '../limits';
import {fromMinorUnits} from '../money';
import {extractDrafts} from './extractDrafts';
import {splitPhrases} from './phraseMatcher';
import {tokenizeSentence} from './sentence/tokenize/tokenize';
import {KEYWORDS} from './vocabulary/keywords';
import {UNITS} from './vocabulary/units';

const CONTEXT = {
  source: 'message',
  sentAt: '2027-01-07T09:30:00+03:00',
  timeZone: 'Asia/Riyadh',
  locale: 'en',
};
const SEED = 20270107;

describe('a message', () => {
  it('gives every field of a sentence', () => {
    expect(
      extractDrafts({
        ...CONTEXT,
        text: 'Airport taxi last night, 56.75 SAR, business',
      }),
    ).toEqual([
      {
        amount: '56.75',
        currency: 'SAR',
        occurredAt: '2027-01-06T18:00:00.000Z',
        merchant: 'Airport taxi',
        category: 'transport',
        kind: 'business',
        flaggedFields: ['occurredAt'],
      },
    ]);
  });

  it('gives one empty draft for empty text', () => {
    expect(extractDrafts({...CONTEXT, text: ''})).toEqual([
      {
        amount: null,
        currency: null,
        occurredAt: '2027-01-07T06:30:00.000Z',
        merchant: null,
        category: null,
        kind: null,
        flaggedFields: ['amount', 'currency'],
      },
    ]);
  });

  it('returns the drafts beyond the limit, so that the caller can reject the message', () => {
    const expenseCount = LIMITS.draftsPerMessage + 5;
    expect(
      extractDrafts({...CONTEXT, text: 'taxi 30 SAR, '.repeat(expenseCount)}),
    ).toHaveLength(expenseCount);
  });

  it('reads a pasted bank notice as one payment', () => {
    const text =
      'Purchase of AED 42.00 with Debit Card ending 0007 at SPINNEYS, DUBAI. Avl Balance is AED 9,100.20';
    expect(extractDrafts({...CONTEXT, text})).toMatchObject([
      {amount: '42.00', currency: 'AED'},
    ]);
  });

  it('reads any amount in any locale format with any currency code', () => {
    const locales = fc.constantFrom(
      'en-US',
      'en-IN',
      'de-DE',
      'de-CH',
      'fr-FR',
      'ar-EG',
    );
    fc.assert(
      fc.property(
        fc.integer({min: 1, max: 2e9}),
        locales,
        fc.constantFrom(...CURRENCY_CODES),
        fc.boolean(),
        (minorUnits, locale, currency, isPrefix) => {
          const number = (minorUnits / 100).toLocaleString(locale, {
            minimumFractionDigits: 2,
          });
          const text = isPrefix
            ? `hotel ${currency} ${number}`
            : `hotel ${number} ${currency}`;
          expect(extractDrafts({...CONTEXT, text})).toMatchObject([
            {amount: fromMinorUnits(minorUnits), currency, flaggedFields: []},
          ]);
        },
      ),
      {seed: SEED, numRuns: 1000},
    );
  });
});

describe('a caption', () => {
  const image = {
    ...CONTEXT,
    source: 'ocr',
    text: 'Cedar Restaurant\n2027-01-03 20:15\nSubtotal  200.00\nVAT  10.00\nTotal AED  210.00',
  };
  const [imageDraft] = extractDrafts(image);

  it.each([
    ['business', {kind: 'business'}],
    ['client dinner', {kind: 'business'}],
    ['my share 70', {amount: '70.00'}],
    ['230 SAR', {amount: '230.00', currency: 'SAR'}],
    ['in euros', {currency: 'EUR'}],
    ['at Najd Village', {merchant: 'Najd Village'}],
    ['礼物', {category: 'gifts'}],
    ['today', {occurredAt: '2027-01-07T06:30:00.000Z'}],
    [
      '昨晚',
      {occurredAt: '2027-01-06T18:00:00.000Z', flaggedFields: ['occurredAt']},
    ],
    ['refund', {amount: '-210.00'}],
    ['dinner for 4', {}],
    ['here you go', {}],
  ])('%s overrides only %j', (caption, overrides) => {
    expect(extractDrafts({...image, caption})).toEqual([
      {...imageDraft, ...overrides},
    ]);
  });

  it('fills the draft of an unreadable image, and keeps further expenses', () => {
    expect(
      extractDrafts({...image, text: '', caption: 'lunch 45 SAR, taxi 20 SAR'}),
    ).toMatchObject([
      {amount: '45.00', merchant: 'lunch'},
      {amount: '20.00', merchant: 'taxi'},
    ]);
  });

  it("keeps and flags the first expense of a list when it is not the image's", () => {
    const extractCaption = caption => extractDrafts({...image, caption});
    expect(extractCaption('taxi 30 AED, dinner 210 AED')).toMatchObject([
      {amount: '30.00', merchant: 'taxi', flaggedFields: ['amount']},
      {amount: '210.00'},
    ]);
    expect(extractCaption('dinner 210 AED, taxi 30 AED')).toMatchObject([
      imageDraft,
      {amount: '30.00'},
    ]);
  });
});

describe('pasted notices', () => {
  const [chinese, english, labelled] = [
    (amount, merchant) =>
      `【招商银行】您账户1234于01月06日12:30在${merchant}消费人民币${amount}元，余额5,210.00元`,
    (amount, merchant) =>
      `Purchase of SAR ${amount} with card ending 1234 at ${merchant} on 06/01/2027. Available balance SAR 3,200.00`,
    (amount, merchant) =>
      `POS Purchase\nCard: *1234\nAmount: SAR ${amount}\nAt: ${merchant}\nOn: 2027-01-06 12:30`,
  ].map(format => [format('45.00', 'Panda'), format('18.50', 'Careem')]);

  it.each([
    chinese.join(''),
    english.join('\n'),
    labelled.join('\n'),
    `${labelled[0]}\n\n${english[1]}`,
    `${chinese[0]}\n${english[1]}`,
    `${english[0]}\nCareem 18.50 SAR`,
  ])('give a draft each: %j', text => {
    expect(extractDrafts({...CONTEXT, text})).toMatchObject([
      {amount: '45.00', merchant: 'Panda'},
      {amount: '18.50', merchant: 'Careem'},
    ]);
  });

  it.each([
    english[0].replace('. ', '.\n'),
    `${english[0]}\nFees: SAR 2.00`,
    `${labelled[0]}\n\nAvailable balance SAR 3,200.00`,
  ])('are not split at a line break inside a notice: %j', text => {
    expect(extractDrafts({...CONTEXT, text})).toMatchObject([
      {amount: '45.00'},
    ]);
  });
});

describe('random input', () => {
  const draftsSchema = z.array(draftSchema).min(1);

  const corpusTokens = CORPUS_NAMES.flatMap(readCases).flatMap(({input}) =>
    tokenizeSentence(input.text).map(({text}) => text),
  );
  const vocabulary = splitPhrases(
    Object.values({...KEYWORDS, ...UNITS}).join('|'),
  );
  const fragment = fc.oneof(
    {arbitrary: fc.constantFrom(...corpusTokens), weight: 5},
    fc.constantFrom(...vocabulary),
    fc.string({
      unit: fc.constantFrom(
        ...'0123456789.,:/-+ kw零一二两五十百千万亿点块毛月号',
      ),
      maxLength: 30,
    }),
    fc
      .array(
        fc.constantFrom(
          'nine',
          'ninety',
          'hundred',
          'million',
          'point',
          'and a half',
          'days ago',
        ),
      )
      .map(words => words.join(' ')),
    fc.nat(0xffff).map(code => String.fromCharCode(code)),
  );
  const textArbitrary = fc
    .array(fc.tuple(fragment, fc.constantFrom('', ' ', ' ', '\n')), {
      maxLength: 30,
      size: 'max',
    })
    .map(parts => parts.flat().join(''));
  const contextArbitrary = fc.constantFrom(
    {},
    {sentAt: '2026-03-08T03:10:00-04:00', timeZone: 'America/New_York'},
    {sentAt: '2028-02-29T00:00:00Z', timeZone: 'Invalid/Zone'},
  );

  it.each([
    ['message', 4000],
    ['ocr', 1000],
  ])(
    'of source %s never throws or gives an invalid draft',
    (source, numRuns) => {
      fc.assert(
        fc.property(
          textArbitrary,
          textArbitrary,
          contextArbitrary,
          (text, caption, context) => {
            const drafts = extractDrafts({
              ...CONTEXT,
              ...context,
              source,
              text,
              caption,
            });
            expect(draftsSchema.safeParse(drafts).error).toBeUndefined();
          },
        ),
        {seed: SEED, numRuns},
      );
    },
  );
});
