/** Decodes the QR codes of Chinese fapiao and Saudi ZATCA invoices. Any other payload, such as a URL, is ignored. */
import {createDecimal, type Decimal} from '../decimals';

export interface InvoiceQr {
  currency: 'CNY' | 'SAR';
  amount: Decimal;
  isTaxIncluded: boolean;
  isNegative: boolean;
  /** The issuer's calendar date and, if stated, clock time, in ISO 8601 order. */
  issuedAt: string;
  /** `issuedAt` claims to be UTC. Many issuers put that mark on their local time. */
  isMarkedUtc: boolean;
  seller: string | null;
}

/** The fully digital types (数电票). The other types state the amount before tax. */
const TAX_INCLUSIVE_FAPIAO_TYPES = ['31', '32'];

const ZATCA_TAGS = {seller: 1, vatNumber: 2, timestamp: 3, total: 4};

function parseSignedAmount(
  text = '',
): Pick<InvoiceQr, 'amount' | 'isNegative'> | null {
  const [, sign, integerDigits, fractionDigits = ''] =
    /^(-?)(\d{1,12}|\d{1,3}(?:,\d{3}){1,3})(?:\.(\d+))?$/.exec(text.trim()) ??
    [];
  return integerDigits === undefined
    ? null
    : {
        amount: createDecimal(integerDigits, fractionDigits),
        isNegative: sign === '-',
      };
}

/** The fields are version, type, code, number, amount, date, check code and CRC. */
function decodeFapiaoQr(payload: string): InvoiceQr | null {
  const [, type = '', amountText, year, month, day] =
    /^01,(\d\d),\d*,\d+,([^,]+),(\d{4})-?(\d\d)-?(\d\d)(?:,|$)/.exec(payload) ??
    [];
  const signedAmount = parseSignedAmount(amountText);
  return (
    signedAmount && {
      ...signedAmount,
      currency: 'CNY',
      isTaxIncluded: TAX_INCLUSIVE_FAPIAO_TYPES.includes(type),
      issuedAt: `${year}-${month}-${day}`,
      isMarkedUtc: false,
      seller: null,
    }
  );
}

/** Returns the text of each tag up to the total, or no entry when `payload` is not Base64 of tag, length and UTF-8. */
function decodeTlvFields(payload: string): Map<number, string> {
  const fields = new Map<number, string>();
  try {
    const bytes = Uint8Array.from(atob(payload), byte => byte.charCodeAt(0));
    const decoder = new TextDecoder('utf-8', {fatal: true});
    for (let offset = 0; offset + 2 <= bytes.length;) {
      const [tag = 0, length = 0] = bytes.subarray(offset, offset + 2);
      const end = offset + 2 + length;
      if (tag <= ZATCA_TAGS.total && !fields.has(tag) && end <= bytes.length) {
        fields.set(tag, decoder.decode(bytes.slice(offset + 2, end)).trim());
      }
      offset = end;
    }
  } catch {
    fields.clear();
  }
  return fields;
}

function decodeZatcaQr(payload: string): InvoiceQr | null {
  const fields = decodeTlvFields(payload);
  const signedAmount = parseSignedAmount(fields.get(ZATCA_TAGS.total));
  const timestamp = fields.get(ZATCA_TAGS.timestamp) ?? '';
  return signedAmount && fields.has(ZATCA_TAGS.vatNumber)
    ? {
        ...signedAmount,
        currency: 'SAR',
        isTaxIncluded: true,
        issuedAt: timestamp,
        isMarkedUtc: timestamp.endsWith('Z'),
        seller: fields.get(ZATCA_TAGS.seller) || null,
      }
    : null;
}

export function findInvoiceQr(payloads: readonly string[]): InvoiceQr | null {
  for (const payload of payloads) {
    const invoiceQr =
      decodeFapiaoQr(payload.trim()) ?? decodeZatcaQr(payload.trim());
    if (invoiceQr) {
      return invoiceQr;
    }
  }
  return null;
}
