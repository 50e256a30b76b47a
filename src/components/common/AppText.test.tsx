import {render} from '@testing-library/react-native';
import {AppText} from './AppText';

const renderText = element => render(element).toJSON().children.join('');

it.each([
  ['Business −¥1,560.00', 'Business −\u2060¥1,560.00'],
  ['从−¥24.00改为−¥26.00', '从−\u2060¥24.00改为−\u2060¥26.00'],
])('allows no line break after a sign in %s', (text, expectedText) => {
  expect(renderText(<AppText>{text}</AppText>)).toBe(expectedText);
});

it.each(['−¥200.00', 'Hotel −200.00 EUR', 'Business ¥5.00'])(
  'adds no word joiner to %s',
  text => {
    expect(renderText(<AppText>{text}</AppText>)).toBe(text);
  },
);

it('adds no word joiner to text that can be copied', () => {
  const text = 'Refund −¥200.00';
  expect(renderText(<AppText selectable>{text}</AppText>)).toBe(text);
});
