/** Display formats for money. They are the same in both languages. */
import {BASE_CURRENCY, isZeroDecimalCurrency} from './currencies';
import {type Amount, getAbsoluteAmount, isNegativeAmount} from './money';

const MINUS_SIGN = '−';

const formatSign = (amount: Amount) =>
  isNegativeAmount(amount) ? MINUS_SIGN : '';

const groupDigits = (amount: Amount) =>
  getAbsoluteAmount(amount).replace(/\B(?=(\d{3})+\.)/g, ',');

/** `¥1,234.50`, or `−¥200.00`. On screen `¥` always means CNY. */
export function formatCny(amount: Amount): string {
  return `${formatSign(amount)}¥${groupDigits(amount)}`;
}

/** `56.75 SAR`, `7,336 JPY`, `¥28.00`, or `18.00` while `currency` is unknown. */
export function formatMoney(amount: Amount, currency: string | null): string {
  if (currency === BASE_CURRENCY) {
    return formatCny(amount);
  }
  const signedDigits = formatSign(amount) + groupDigits(amount);
  if (currency === null) {
    return signedDigits;
  }
  const digits = isZeroDecimalCurrency(currency)
    ? signedDigits.replace(/\.00$/, '')
    : signedDigits;
  return `${digits} ${currency}`;
}
