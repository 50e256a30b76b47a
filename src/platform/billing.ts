import type {PurchaseReceipt} from '@tallygoose/core/protocol';

/**
 * - `pending`: the payment awaits approval; its completion arrives through `subscribe`.
 * - `unavailable`: the device has no store, or purchases are restricted on it.
 */
export type PurchaseResult =
  | {status: 'purchased'; receipt: PurchaseReceipt}
  | {status: 'pending' | 'cancelled' | 'unavailable' | 'failed'};

/** The non-consumable Pro purchase. Implementations finish or acknowledge every completed transaction themselves. */
export interface Billing {
  /** The store's localized price, such as `$9.99`. Rejects if the store is unreachable. */
  getProPrice(): Promise<string>;
  /**
   * Reads the store's cache on the device, so it works offline. Resolves with null if Pro is not owned or was refunded.
   * Rejects if the query fails; the last known entitlement then still applies.
   */
  getEntitlement(): Promise<PurchaseReceipt | null>;
  /** Never rejects. */
  purchasePro(): Promise<PurchaseResult>;
  /** Like `getEntitlement`, after refreshing the cache. May prompt for the store account, so call it on request only. */
  restorePurchases(): Promise<PurchaseReceipt | null>;
  /**
   * Calls `listener` after an approval, a refund or a purchase elsewhere, including one made while the app was suspended.
   * Returns the function that unsubscribes.
   */
  subscribe(listener: (receipt: PurchaseReceipt | null) => void): () => void;
}
