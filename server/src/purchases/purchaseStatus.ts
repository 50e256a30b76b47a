import type {Instant} from '@tallygoose/core';
import type {PurchaseReceipt} from '@tallygoose/core/protocol';

/** What a store has stated about a purchase of Pro. */
export interface PurchaseStatus {
  store: PurchaseReceipt['store'];
  id: string;
  isRefunded: boolean;
  statedAt: Instant;
}
