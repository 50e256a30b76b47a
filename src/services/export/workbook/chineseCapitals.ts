import type {Amount} from '@tallygoose/core';
import Nzh from 'nzh';

/** `人民币壹佰零捌元玖角陆分`. nzh adds 整 only to an amount without a fraction. */
export function formatChineseCapitals(amount: Amount): string {
  return Nzh.cn.toMoney(amount.replace(/\.00$/, ''));
}
