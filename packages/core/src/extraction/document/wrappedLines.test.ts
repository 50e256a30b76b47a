import {joinWrappedLines} from './wrappedLines';

describe('joinWrappedLines', () => {
  it.each([
    [
      'Your card ending 4412 was used for AED\n92.75 at SPINNEYS, DUBAI.',
      'Your card ending 4412 was used for AED 92.75 at SPINNEYS, DUBAI.',
    ],
    [
      '短信\n您尾号4412卡12月20日快捷支付支\n出58.60元，余额406.77元。',
      '短信\n您尾号4412卡12月20日快捷支付支出58.60元，余额406.77元。',
    ],
  ])('joins the sentence in %j', (text, expectedText) => {
    expect(joinWrappedLines(text)).toBe(expectedText);
  });

  it.each([
    ['labelled fields', 'Dear customer, your card was used\nAmount: AED 92.75'],
    ['an address', 'Shop 12, Marina Walk, Dubai Marina\nUnited Arab Emirates'],
  ])('does not join %s', (_name, text) => {
    expect(joinWrappedLines(text)).toBe(text);
  });
});
