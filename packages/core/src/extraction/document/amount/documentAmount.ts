/** Selects a document's amount and checks it against the amount in words (大写) and the QR code. */
import {parseChineseAmount} from '../../chineseNumerals';
import type {InvoiceQr} from '../invoiceQr';
import type {ParsedDocument} from '../types';
import {isTotal} from './arithmetic';
import {selectBillTotal} from './billTotal';
import {
  type LabelledAmount,
  type Thousandths,
  toThousandths,
} from './labelledAmounts';
import {selectPaymentAmount} from './paymentAmount';
import type {SelectedAmount} from './types';

/** Does not match the rest of a number whose first character is misread. */
const AMOUNT_IN_WORDS =
  /(?<![零壹贰叁参肆伍陆柒捌玖拾佰仟万亿])[零壹贰叁参肆伍陆柒捌玖拾][零壹贰叁参肆伍陆柒捌玖拾佰仟万亿]{0,24}[圆元](?:[零壹贰叁参肆伍陆柒捌玖]{1,2}[角分]){0,2}/;
const MAX_FAPIAO_TAX_PERCENT = 17n;

function checkAmountInWords(
  selected: SelectedAmount | null,
  amounts: LabelledAmount[],
  foldedText: string,
): SelectedAmount | null {
  const words = AMOUNT_IN_WORDS.exec(foldedText)?.[0];
  const decimal = words && parseChineseAmount(words);
  if (!decimal || decimal === '0') {
    return selected;
  }
  const value = toThousandths(decimal);
  const source = amounts.filter(amount => amount.value === value).pop() ?? null;
  const isConfirmed =
    !selected ||
    selected.value === value ||
    (source !== null &&
      selected.source?.role !== 'taxedTotal' &&
      (selected.source?.rowIndex ?? 0) <= source.rowIndex);
  return isConfirmed || selected.isFlagged
    ? {value, source, isFlagged: !isConfirmed}
    : {...selected, isFlagged: true};
}

function checkInvoiceQr(
  selected: SelectedAmount | null,
  amounts: LabelledAmount[],
  invoiceQr: InvoiceQr,
): SelectedAmount {
  const qrValue = toThousandths(invoiceQr.amount);
  const isPrinted = (value: Thousandths) =>
    amounts.some(
      amount => amount.value === value || amount.furtherValues.includes(value),
    );
  if (selected && invoiceQr.currency === 'CNY') {
    const tax = selected.value - qrValue;
    if (
      tax > 0n &&
      tax * 100n <= qrValue * MAX_FAPIAO_TAX_PERCENT + 1000n &&
      (isPrinted(tax) || !invoiceQr.isTaxIncluded)
    ) {
      return {
        ...selected,
        isFlagged:
          !isPrinted(tax) && (selected.isFlagged || isPrinted(qrValue)),
      };
    }
  }
  if (!invoiceQr.isTaxIncluded) {
    // A total equal to the amount before tax is right only on a tax-exempt invoice.
    return selected
      ? {
          ...selected,
          isFlagged:
            selected.isFlagged ||
            selected.value !== qrValue ||
            selected.source?.role !== 'taxedTotal',
        }
      : {value: qrValue, source: null, isFlagged: true};
  }
  // Text that is itself uncertain, such as misread Arabic, does not contradict the code.
  const isContradicted =
    selected !== null &&
    selected.value !== qrValue &&
    (!selected.isFlagged ||
      (selected.source !== null && isTotal(selected.source)));
  return {value: qrValue, source: null, isFlagged: isContradicted};
}

export function selectDocumentAmount(
  amounts: LabelledAmount[],
  {rows, foldedText, isPayment, invoiceQr}: ParsedDocument,
): SelectedAmount | null {
  const selected = checkAmountInWords(
    isPayment
      ? selectPaymentAmount(amounts, rows)
      : selectBillTotal(amounts, rows),
    amounts,
    foldedText,
  );
  return invoiceQr ? checkInvoiceQr(selected, amounts, invoiceQr) : selected;
}
