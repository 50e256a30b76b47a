import {tokenizeSentence} from './tokenize';

it.each([
  [
    'Uber yesterday, 30 SAR',
    'Uber:chain yesterday:time ,:separator 30:number SAR:currency',
  ],
  ['买了3斤三明治', '买了:filler 3:number 斤:countUnit 三明治:term'],
  ['800万豪', '800:number 万豪:chain'],
  ['周三十五块', '周三:time 十五:number 块:currency'],
  ['两块五一斤', '两:number 块:currency 五:number 一:number 斤:countUnit'],
  ['6个人 229 个人', '6:number 个人:countUnit 229:number 个人:personal'],
  ['九点九 九点十五', '九点九:number 九点十五:time'],
  ['June 15 USD', 'June:word 15:number USD:currency'],
  ['$15 May 3', '$:currency 15:number May 3:time'],
  ['table 4 120', 'table:shortLabel 4:number 120:number'],
  ['1208，55 1，280', '1208:number ,:separator 55:number 1,280:number'],
  [
    '1. tea 3 2. coffees',
    '\n:separator tea:term 3:number \n:separator coffees:term',
  ],
  ["Joe's in Doha", "Joe's:word in:filler Doha:place"],
])('splits %j', (sentence, expected) => {
  expect(
    tokenizeSentence(sentence)
      .map(({text, type}) => `${text}:${type}`)
      .join(' '),
  ).toBe(expected);
});

describe('a number', () => {
  it.each([
    ['1 234,56', '1234.56'],
    ['.99', '0.99'],
    ['45,-', '45'],
    ['28。5', '28.5'],
    ['1.2k', '1200'],
    ['1.250k', '1250'],
    ['1w2', '12000'],
    ['1.2 million', '1200000'],
    ['2千5', '2500'],
    ['3千万', '30000000'],
    ['1.5百万', '1500000'],
    ['1千5百万', '15000000'],
    ['2万亿', '2000000000000'],
    ['两百50', '250'],
    ['廿五', '25'],
    ['壹佰贰拾', '120'],
    ['forty-five', '45'],
    ['hundred and twenty', '120'],
    ['fifteen hundred', '1500'],
    ['one thousand two hundred and fifty', '1250'],
    ['two and a half grand', '2500'],
    ['two grand and a half', '2500'],
    ['one million and a half', '1500000'],
    ['twenty and a half', '20.5'],
    ['nine point seventy five', '9.75'],
    ['one point five million', '1500000'],
  ])('%s is one token with the value %s', (text, value) => {
    expect(tokenizeSentence(text)).toMatchObject([
      {numeral: {value, isUncertain: false}},
    ]);
  });

  it.each(['三十多', '两三百', '100多', '几十', '2 150'])(
    '%s is uncertain',
    text => {
      expect(tokenizeSentence(text)).toMatchObject([
        {numeral: {isUncertain: true}},
      ]);
    },
  );
});
