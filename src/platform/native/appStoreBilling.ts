import type {PurchaseReceipt} from '@tallygoose/core/protocol';
import type {Billing} from '../billing';
import type {NativeEventSource} from './nativeModule';
import {observeEntitlement} from './observeEntitlement';

/** Implemented in modules/app-store-billing, on StoreKit 2. It finishes every verified transaction. */
interface AppStoreBillingModule extends NativeEventSource<{
  onTransactionUpdate: void;
}> {
  canMakePayments(): boolean;
  getPrice(productId: string): Promise<string>;
  /** Resolves with null if the product is not among the current entitlements. */
  getSignedTransaction(productId: string): Promise<string | null>;
  purchaseProduct(
    productId: string,
  ): Promise<
    | {status: 'purchased'; signedTransaction: string}
    | {status: 'pending' | 'cancelled' | 'failed'}
  >;
  syncTransactions(): Promise<void>;
}

const createReceipt = (signedTransaction: string): PurchaseReceipt => ({
  store: 'apple',
  signedTransaction,
});

export function createAppStoreBilling(
  storeModule: AppStoreBillingModule,
  productId: string,
): Billing {
  async function getEntitlement() {
    const signedTransaction = await storeModule.getSignedTransaction(productId);
    return signedTransaction ? createReceipt(signedTransaction) : null;
  }

  return {
    getProPrice: () => storeModule.getPrice(productId),
    getEntitlement,
    async purchasePro() {
      if (!storeModule.canMakePayments()) {
        return {status: 'unavailable'};
      }
      try {
        const result = await storeModule.purchaseProduct(productId);
        return result.status === 'purchased'
          ? {
              status: 'purchased',
              receipt: createReceipt(result.signedTransaction),
            }
          : result;
      } catch {
        return {status: 'failed'};
      }
    },
    async restorePurchases() {
      await storeModule.syncTransactions();
      return getEntitlement();
    },
    subscribe: listener =>
      observeEntitlement(
        storeModule,
        'onTransactionUpdate',
        getEntitlement,
        listener,
      ),
  };
}
