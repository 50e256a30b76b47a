import type {WithAttachments} from '../types/attachment';

/** Finance accepts a receipt or an invoice, but not a payment screenshot alone. database/schema/claims.ts has the same rule in SQL. */
export function hasReceipt({attachments}: WithAttachments<unknown>): boolean {
  return attachments.some(({kind}) => kind !== 'screenshot');
}
