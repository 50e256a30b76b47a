import type {PurchaseReceipt} from '@tallygoose/core/protocol';
import type {Billing, PurchaseResult} from '../billing';
import {getErrorCode, type NativeEventSource} from './nativeModule';
import {observeEntitlement} from './observeEntitlement';

interface PlayPurchase {
  productIds: string[];
  /** False while the payment is pending. */
  isPaid: boolean;
  isAcknowledged: boolean;
  purchaseToken: string;
  originalJson: string;
  signature: string;
}

interface PurchaseUpdate {
  responseCode: number;
  purchases: PlayPurchase[];
}

/** Implemented in modules/play-billing. A rejection's `code` is the `BillingResponseCode` in decimal. */
interface PlayBillingModule extends NativeEventSource<{
  onPurchasesUpdated: PurchaseUpdate;
}> {
  getPrice(productId: string): Promise<string>;
  queryPurchases(): Promise<PlayPurchase[]>;
  /** Resolves when the purchase sheet opens. The outcome arrives through `onPurchasesUpdated`. */
  launchPurchaseFlow(productId: string): Promise<void>;
  acknowledgePurchase(purchaseToken: string): Promise<void>;
}

const RESPONSE_CODES = {
  ok: 0,
  userCancelled: 1,
  billingUnavailable: 3,
  itemAlreadyOwned: 7,
};

export function createPlayBilling(
  storeModule: PlayBillingModule,
  productId: string,
): Billing {
  const filterProPurchases = (purchases: PlayPurchase[]) =>
    purchases.filter(purchase => purchase.productIds.includes(productId));

  /** Returns the receipt of the paid purchase, and acknowledges it: Google refunds it after three days otherwise. */
  function acceptPurchase(purchases: PlayPurchase[]): PurchaseReceipt | null {
    const purchase = filterProPurchases(purchases).find(({isPaid}) => isPaid);
    if (!purchase) {
      return null;
    }
    if (!purchase.isAcknowledged) {
      // After a failure, the next query finds the purchase unacknowledged and retries.
      storeModule.acknowledgePurchase(purchase.purchaseToken).catch(() => {});
    }
    return {
      store: 'google',
      purchaseData: purchase.originalJson,
      signature: purchase.signature,
    };
  }

  function completePurchase(purchases: PlayPurchase[]): PurchaseResult {
    const receipt = acceptPurchase(purchases);
    if (receipt) {
      return {status: 'purchased', receipt};
    }
    return {
      status: filterProPurchases(purchases).length > 0 ? 'pending' : 'failed',
    };
  }

  function runPurchaseFlow(): Promise<PurchaseUpdate & {wasLaunched: boolean}> {
    return new Promise(resolve => {
      function finishFlow(update: PurchaseUpdate, wasLaunched: boolean) {
        subscription.remove();
        resolve({...update, wasLaunched});
      }
      const subscription = storeModule.addListener(
        'onPurchasesUpdated',
        update => finishFlow(update, true),
      );
      storeModule
        .launchPurchaseFlow(productId)
        .catch(error =>
          finishFlow(
            {responseCode: Number(getErrorCode(error)), purchases: []},
            false,
          ),
        );
    });
  }

  async function purchasePro(): Promise<PurchaseResult> {
    const {responseCode, purchases, wasLaunched} = await runPurchaseFlow();
    switch (responseCode) {
      case RESPONSE_CODES.ok:
        return completePurchase(purchases);
      case RESPONSE_CODES.itemAlreadyOwned:
        return completePurchase(
          await storeModule.queryPurchases().catch(() => []),
        );
      case RESPONSE_CODES.userCancelled:
        return {status: 'cancelled'};
      case RESPONSE_CODES.billingUnavailable:
        // Once the purchase sheet has opened, this code means a declined payment.
        return {status: wasLaunched ? 'failed' : 'unavailable'};
      default:
        return {status: 'failed'};
    }
  }

  const getEntitlement = async () =>
    acceptPurchase(await storeModule.queryPurchases());

  return {
    getProPrice: () => storeModule.getPrice(productId),
    getEntitlement,
    purchasePro,
    restorePurchases: getEntitlement,
    subscribe: listener =>
      observeEntitlement(
        storeModule,
        'onPurchasesUpdated',
        getEntitlement,
        listener,
      ),
  };
}
