import {useDevState} from '../devState';
import {approvePurchase, refundPurchase} from '../platform/billing';

export function StoreControls() {
  const {purchase} = useDevState();
  return (
    purchase && (
      <fieldset>
        <legend>Store</legend>
        {purchase.isPending ? (
          <button onClick={() => approvePurchase(purchase)}>
            Approve the purchase
          </button>
        ) : (
          <button onClick={() => refundPurchase(purchase)}>
            Refund the purchase
          </button>
        )}
      </fieldset>
    )
  );
}
