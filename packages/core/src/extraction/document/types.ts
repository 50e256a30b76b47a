import type {DocumentText} from './documentText';
import type {InvoiceQr} from './invoiceQr';

/** What the parsers of a document's fields share. */
export interface ParsedDocument extends DocumentText {
  /** A bank notice or a payment screen, which states one payment, as opposed to a bill, which adds items up. */
  isPayment: boolean;
  invoiceQr: InvoiceQr | null;
  /** The currency of the issuer's country, from tax identifiers, addresses and wording. */
  regionCurrency: string | null;
  timeZone: string;
}
