import {isolateRightToLeftText} from './isolateRightToLeftText';

it.each([
  ['البيك 25 SAR', '\u200eالبيك\u200e 25 SAR'],
  [
    '30 SAR at مطعم الرياض, 2 people',
    '30 SAR at \u200eمطعم الرياض\u200e, 2 people',
  ],
  ['البيك 25\nكريم 30', '\u200eالبيك\u200e 25\n\u200eكريم\u200e 30'],
])(
  'surrounds the name in %j with left-to-right marks',
  (text, expectedText) => {
    expect(isolateRightToLeftText(text)).toBe(expectedText);
  },
);

it.each(['海底捞 350', 'شراء بمبلغ 25 SAR لدى البيك'])(
  'leaves %j unchanged',
  text => {
    expect(isolateRightToLeftText(text)).toBe(text);
  },
);
