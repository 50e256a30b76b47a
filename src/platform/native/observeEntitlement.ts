import type {PurchaseReceipt} from '@tallygoose/core/protocol';
import {subscribeToForeground} from '../../utils/subscribeToForeground';
import type {Billing} from '../billing';
import type {NativeEventSource} from './nativeModule';

/**
 * Passes the entitlement to `listener` after each `eventName` and each return to the foreground, since a store sends no
 * event to a suspended app. Returns the function that unsubscribes.
 */
export function observeEntitlement<Payloads>(
  storeModule: NativeEventSource<Payloads>,
  eventName: keyof Payloads,
  getEntitlement: Billing['getEntitlement'],
  listener: (receipt: PurchaseReceipt | null) => void,
): () => void {
  // When the query fails, the listener keeps the last known entitlement.
  const notifyListener = () => getEntitlement().then(listener, () => {});
  const storeSubscription = storeModule.addListener(eventName, notifyListener);
  const unsubscribeFromForeground = subscribeToForeground(notifyListener);
  return () => {
    storeSubscription.remove();
    unsubscribeFromForeground();
  };
}
