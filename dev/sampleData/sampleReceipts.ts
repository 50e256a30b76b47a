import {
  type Attachment,
  type AttachmentKind,
  type Expense,
  fromMinorUnits,
  getLocalDate,
  getLocalTime,
  toMinorUnits,
} from '@tallygoose/core';
import type {PlatformServices} from '../../src/platform';
import {getOriginalPath} from '../../src/services/attachmentPaths';
import {getAttachmentLocation} from '../../src/services/attachments/attachmentFiles';
import {createAttachmentRecord} from '../../src/services/attachments/attachments';
import {derivePreviews} from '../../src/services/import';
import type {Profile} from '../../src/services/profile';
import {drawReceipt, type ReceiptContent, type ReceiptRow} from './drawReceipt';

interface ReceiptTemplate {
  kind: AttachmentKind;
  address: string;
  vatPercent: number;
  /** Its price is the subtotal less `extras`. */
  mainItem: string;
  /** Each item with its percentage of the subtotal. */
  extras: Record<string, number>;
}

/** The airport taxi has none, so that Reimbursement has a missing receipt to show. */
const TEMPLATES_BY_MERCHANT: Record<string, ReceiptTemplate> = {
  'Al Hallab': {
    kind: 'receipt',
    address: 'Al Garhoud, Dubai',
    vatPercent: 5,
    mainItem: '2 x Mixed grill',
    extras: {
      '1 x Mezze platter': 22,
      '2 x Fattoush': 14,
      '4 x Mint lemonade': 16,
    },
  },
  'RTA Taxi': {
    kind: 'receipt',
    address: 'Dubai',
    vatPercent: 0,
    mainItem: 'Metered fare',
    extras: {'Booking fee': 12, 'Salik toll': 8},
  },
  'Rove Downtown': {
    kind: 'invoice',
    address: 'Za’abeel 2, Dubai',
    vatPercent: 5,
    mainItem: 'Room, 3 nights',
    extras: {Breakfast: 12, 'Service charge': 10, 'Tourism fee': 3},
  },
  Saudia: {
    kind: 'invoice',
    address: 'Electronic ticket',
    vatPercent: 0,
    mainItem: 'Riyadh - Dubai, return',
    extras: {'Airport charges': 17, 'Seat selection': 4},
  },
};

function createContent(
  expense: Expense,
  template: ReceiptTemplate,
): ReceiptContent {
  const {amount, currency, occurredAt, utcOffsetMinutes} = expense;
  const total = Number(toMinorUnits(amount));
  const subtotal = Math.round((total * 100) / (100 + template.vatPercent));
  const extras = Object.entries(template.extras).map(([name, percent]) => ({
    name,
    price: Math.round((subtotal * percent) / 10_000) * 100,
  }));
  const mainPrice = extras.reduce(
    (remainder, {price}) => remainder - price,
    subtotal,
  );
  const totalLabel = `TOTAL ${currency}`;
  return {
    title: expense.merchant.toUpperCase(),
    totalLabel,
    rows: [
      [template.address],
      [template.kind === 'invoice' ? 'TAX INVOICE' : 'RECEIPT'],
      [
        getLocalDate(occurredAt, utcOffsetMinutes),
        getLocalTime(occurredAt, utcOffsetMinutes),
      ],
      [],
      [template.mainItem, fromMinorUnits(mainPrice)],
      ...extras.map(({name, price}): ReceiptRow => [
        name,
        fromMinorUnits(price),
      ]),
      [],
      ['Subtotal', fromMinorUnits(subtotal)],
      [`VAT ${template.vatPercent}%`, fromMinorUnits(total - subtotal)],
      [totalLabel, amount],
      [],
      ['Sample data, not a real receipt'],
    ],
  };
}

/** Draws and stores a receipt for most expenses that are not reimbursed yet, and returns their records. */
export async function createSampleReceipts(
  platform: PlatformServices,
  profile: Profile,
  expenses: Expense[],
): Promise<Attachment[]> {
  const attachments: Attachment[] = [];
  for (const expense of expenses) {
    const template = TEMPLATES_BY_MERCHANT[expense.merchant];
    if (!template || expense.status === 'reimbursed') {
      continue;
    }
    const content = createContent(expense, template);
    const bytes = await drawReceipt(content, attachments.length);
    const attachment = createAttachmentRecord(profile, {
      ledgerId: expense.ledgerId,
      id: crypto.randomUUID(),
      expenseId: expense.id,
      kind: template.kind,
      mimeType: 'image/jpeg',
      byteSize: bytes.length,
      pageCount: 1,
      ocrText: [content.title, ...content.rows.map(row => row.join(' '))].join(
        '\n',
      ),
      createdAt: expense.createdAt,
    });
    const location = getAttachmentLocation(profile, attachment);
    await platform.fileStorage.writeFile(
      getOriginalPath(location, attachment.mimeType),
      bytes,
    );
    await derivePreviews(platform, location, attachment);
    attachments.push(attachment);
  }
  return attachments;
}
