/** Finds the payee of a document: in a labelled field, in a notice's prose, in the QR code or in a bill's head. */
import type {Keywords} from '../../keywordPatterns';
import {normalizeText} from '../../normalize';
import type {LabelledAmount} from '../amount/labelledAmounts';
import {type DocumentRow, joinRows} from '../documentText';
import type {ParsedDocument} from '../types';
import {RAILWAY_TICKET_MARKERS} from '../vocabulary/documentMarkers';
import {
  MERCHANT_LABELS,
  PAYMENT_MERCHANT_LABELS,
} from '../vocabulary/merchantLabels';
import {findHeaderName} from './headerMerchant';
import {cleanMerchantName, cleanPayeeName, getTextAfter} from './merchantName';
import {
  findHeadlinePayee,
  findProsePayee,
  findSenderPayee,
  trimDescriptor,
} from './paymentMerchant';

/** Captures the value of `名称:某公司`, but not of an item column such as 项目名称. */
const FAPIAO_PARTY_NAME = /(?<![目务物品]名)称 ?: ?([^\s:]{2,60})/g;
/** An order page names the shop with its branch: `瑞幸咖啡(国贸店) >`. */
const SHOP_WITH_BRANCH = /^[^:\n]{2,30}店\)(?=[ >]{0,2}$)/m;
const CHINA_RAILWAY = '中国铁路';

/** The value follows its label in the same cell, in the next cell or in the next row. */
function findLabelledName(
  rows: DocumentRow[],
  labelGroups: readonly Keywords[],
): string | null {
  const cells = rows.flatMap(row => row.cells);
  const foldedCells = rows.map(row => row.foldedCells.join('\n')).join('\n');
  for (const labels of labelGroups.filter(group => group.test(foldedCells))) {
    for (const [index, cell] of cells.entries()) {
      const value = getTextAfter(cell, labels)?.replace(/^[\s:]+/, '');
      const name =
        value === undefined
          ? null
          : cleanPayeeName(trimDescriptor(value || (cells[index + 1] ?? '')));
      if (name) {
        return name;
      }
    }
  }
  return null;
}

/** A fapiao labels both parties 名称, the buyer first. The vertical captions that tell them apart are rarely legible. */
function findFapiaoSeller(rows: DocumentRow[]): string | null {
  const [, seller] = joinRows(rows).matchAll(FAPIAO_PARTY_NAME);
  return cleanMerchantName(seller?.[1] ?? '');
}

function findPaymentMerchant(
  rows: DocumentRow[],
  amount: LabelledAmount | null,
): string | null {
  const headlinePayee = amount && findHeadlinePayee(rows, amount);
  return (
    // A wallet's signed headline is under the trade name, which says more than the legal name in the fields.
    (amount?.hasMinusSign ? headlinePayee : null) ??
    findLabelledName(rows, [MERCHANT_LABELS, ...PAYMENT_MERCHANT_LABELS]) ??
    headlinePayee ??
    findProsePayee(rows) ??
    findSenderPayee(rows) ??
    cleanMerchantName(SHOP_WITH_BRANCH.exec(joinRows(rows))?.[0] ?? '')
  );
}

function findBillMerchant(document: ParsedDocument): string | null {
  const {rows, foldedText, invoiceQr} = document;
  if (RAILWAY_TICKET_MARKERS.test(foldedText)) {
    return CHINA_RAILWAY;
  }
  const header = findHeaderName(rows);
  const seller = cleanMerchantName(normalizeText(invoiceQr?.seller ?? ''));
  // The app's users read the English name of a bilingual receipt more easily than the code's Arabic one.
  const hasEnglishName =
    header?.isBusiness && /[A-Z][A-Za-z]{3}/.test(header.name);
  if (seller && (/[a-z]/i.test(seller) || !hasEnglishName)) {
    return seller;
  }
  return (
    findLabelledName(rows, [MERCHANT_LABELS]) ??
    (foldedText.includes('价税合计')
      ? findFapiaoSeller(rows)
      : (header?.name ?? null))
  );
}

/** `amount` is the printed amount that was selected as the payment. */
export function findDocumentMerchant(
  document: ParsedDocument,
  amount: LabelledAmount | null,
): string | null {
  return document.isPayment
    ? findPaymentMerchant(document.rows, amount)
    : findBillMerchant(document);
}
