import type {PurchaseReceipt} from '@tallygoose/core/protocol';
import {useEffect} from 'react';
import {usePlatform} from '../contexts/PlatformContext';
import {useAppDispatch} from '../store/hooks';
import {setEntitlement} from '../store/settingsSlice';
import {subscribeToForeground} from '../utils/subscribeToForeground';

/** Follows approvals, refunds and purchases on other devices. While the store cannot tell, the saved value applies. */
export function useEntitlementUpdates(): void {
  const dispatch = useAppDispatch();
  const {billing} = usePlatform();
  useEffect(() => {
    const saveEntitlement = (receipt: PurchaseReceipt | null) =>
      dispatch(setEntitlement(receipt !== null));
    const readEntitlement = () =>
      billing.getEntitlement().then(saveEntitlement, () => {});
    readEntitlement();
    const subscriptions = [
      billing.subscribe(saveEntitlement),
      subscribeToForeground(readEntitlement),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [billing, dispatch]);
}
