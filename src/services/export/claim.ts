/** Numbers a claim's expenses and names its files. */
import {type Amount, type LocalDate, truncateText} from '@tallygoose/core';
import type {TFunction} from 'i18next';
import {getExpenseTitle} from '../../i18n/labels';
import type {ClaimExpense, ClaimTextField} from '../../types/claim';
import {getExpenseDate} from '../../utils/getExpenseDate';
import {getOriginalPath, getPageImagePaths} from '../attachmentPaths';

export interface ReceiptFile {
  /** In the package. */
  name: string;
  /** In `FileStorage`. */
  path: string;
  /** A page image gets a watermark. Any other file is a PDF, which is copied unchanged. */
  isPage: boolean;
}

export interface ClaimItem extends ClaimExpense {
  /** From 1. It ties a watermark to its row. */
  number: number;
  localDate: LocalDate;
  claimedAmount: Amount;
  files: ReceiptFile[];
}

export interface Claim extends Record<ClaimTextField, string> {
  date: LocalDate;
  /** At least one, oldest first. */
  items: ClaimItem[];
}

/** At most 160 bytes of the 255 that a file name can have, which also leaves room in a Windows path. */
const MAX_NAME_PART_LENGTH = 40;

/** For the middle of a name: the text before and after it rules out reserved names such as `CON`, and a final dot. */
export function toFileNamePart(text: string): string {
  const safeText = text
    .replace(/[\p{Bidi_Control}\p{Noncharacter_Code_Point}]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/[\\/:*?"<>|]/g, '-')
    // In a link these two start a fragment and an escape, so they become their full-width forms.
    .replace(/#/g, '＃')
    .replace(/%/g, '％');
  return truncateText(safeText.trim(), MAX_NAME_PART_LENGTH).trim();
}

/** Names the pages `<date>_<merchant>_<n>.jpg`. `n` counts across the package, and a PDF shares that of its first page. */
export function createClaimItems(
  t: TFunction,
  storageId: string,
  expenses: readonly ClaimExpense[],
): ClaimItem[] {
  let pageCount = 0;
  return expenses.map((expense, index) => {
    const {ledgerId, category, attachments} = expense;
    const localDate = getExpenseDate(expense);
    const merchant = toFileNamePart(expense.merchant);
    const prefix = `${localDate}_${getExpenseTitle(t, {merchant, category})}`;
    const files = attachments.flatMap((attachment): ReceiptFile[] => {
      const {id: attachmentId, mimeType} = attachment;
      const location = {storageId, ledgerId, attachmentId};
      const pdfName = `${prefix}_${pageCount + 1}.pdf`;
      const pages = getPageImagePaths(location, attachment).map(path => ({
        name: `${prefix}_${++pageCount}.jpg`,
        path,
        isPage: true,
      }));
      return mimeType === 'application/pdf'
        ? [
            ...pages,
            {
              name: pdfName,
              path: getOriginalPath(location, mimeType),
              isPage: false,
            },
          ]
        : pages;
    });
    const claimedAmount = expense.settledCnyAmount ?? expense.cnyAmount;
    return {...expense, number: index + 1, localDate, claimedAmount, files};
  });
}

export function countPages(files: readonly ReceiptFile[]): number {
  return files.filter(({isPage}) => isPage).length;
}
