import type {PurchaseReceipt} from '@tallygoose/core/protocol';
import {useEffect} from 'react';
import {usePlatform} from '../contexts/PlatformContext';
import {useAppDispatch} from '../store/hooks';
import {setEntitlement} from '../store/settingsSlice';

/** Follows approvals, refunds and purchases on other devices. While the query fails, the saved value applies. */
export function useEntitlementUpdates(): void {
  const dispatch = useAppDispatch();
  const {billing} = usePlatform();
  useEffect(() => {
    const saveEntitlement = (receipt: PurchaseReceipt | null) =>
      dispatch(setEntitlement(receipt !== null));
    billing.getEntitlement().then(saveEntitlement, () => {});
    return billing.subscribe(saveEntitlement);
  }, [billing, dispatch]);
}
