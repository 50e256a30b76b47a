import {limitFontScale} from './amountSize';

it.each(['Airport taxi', '56.75 SAR', 'January · ¥1,234.50'])(
  'lets "%s" grow to twice its size',
  text => {
    expect(limitFontScale(text, 14, 2)).toBe(2);
  },
);

it('limits the scale by the longest amount of a text', () => {
  const fontScale = limitFontScale('¥12,345,678.00', 14, 2);
  expect(fontScale).toBeGreaterThan(1);
  expect(fontScale).toBeLessThan(2);
  expect(limitFontScale('¥1.00 → ¥12,345,678.00', 14, 2)).toBe(fontScale);
});

it('returns no scale below 1, which React Native would ignore', () => {
  expect(limitFontScale('−¥999,999,999,999.99', 16, 2)).toBe(1);
});
