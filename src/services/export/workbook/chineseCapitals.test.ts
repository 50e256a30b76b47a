import {formatChineseCapitals} from './chineseCapitals';

it.each([
  ['0.00', '零元整'],
  ['0.05', '伍分'],
  ['10.00', '壹拾元整'],
  ['1409.50', '壹仟肆佰零玖元伍角'],
  ['6007.14', '陆仟零柒元壹角肆分'],
  ['16409.02', '壹万陆仟肆佰零玖元零贰分'],
  ['100500000.00', '壹亿零伍拾万元整'],
  ['-200.00', '负贰佰元整'],
])('writes %s as %s', (amount, expectedText) => {
  expect(formatChineseCapitals(amount)).toBe(`人民币${expectedText}`);
});
