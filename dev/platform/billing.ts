/** A fake app store. The dev server signs its receipts, and the production code verifies them. */
import type {PurchaseReceipt} from '@tallygoose/core/protocol';
import axios from 'axios';
import type {Billing} from '../../src/platform/billing';
import {createEmitter} from '../../src/utils/emitter';
import {getDevState, type StorePurchase, updateDevState} from '../devState';
import {network} from './network';
import {showSystemPrompt} from './systemPrompt';

const PRICE = '¥68.00';
const STATUS_BY_CHOICE = {
  Pay: 'purchased',
  'Ask for approval': 'pending',
  'Decline the card': 'failed',
} as const;

const receiptChanges = createEmitter<PurchaseReceipt | null>();

function getReceipt(): PurchaseReceipt | null {
  const {purchase} = getDevState();
  return purchase && !purchase.isPending ? purchase.receipt : null;
}

function savePurchase(purchase: StorePurchase | null): void {
  updateDevState({purchase});
  receiptChanges.emit(getReceipt());
}

function assertConnected(): void {
  if (!network.isConnected()) {
    throw new Error('The store is unreachable while the device is offline');
  }
}

async function postToStore<Result>(
  path: string,
  body: object,
): Promise<Result> {
  assertConnected();
  return (
    await axios.post<Result>(`${getDevState().apiUrl}/dev/store/${path}`, body)
  ).data;
}

export function approvePurchase(purchase: StorePurchase): void {
  savePurchase({...purchase, isPending: false});
}

export async function refundPurchase({
  transactionId,
}: StorePurchase): Promise<void> {
  await postToStore('refunds', {transactionId});
  savePurchase(null);
}

export const billing: Billing = {
  async getProPrice() {
    assertConnected();
    return PRICE;
  },
  getEntitlement: async () => getReceipt(),
  async purchasePro() {
    const choice = await showSystemPrompt(`Test store: ${PRICE}`, [
      'Pay',
      'Ask for approval',
      'Decline the card',
    ]);
    const status = choice ? STATUS_BY_CHOICE[choice] : 'cancelled';
    if (status === 'cancelled' || status === 'failed') {
      return {status};
    }
    try {
      const purchase = await postToStore<Omit<StorePurchase, 'isPending'>>(
        'purchases',
        {},
      );
      savePurchase({...purchase, isPending: status === 'pending'});
      return status === 'pending'
        ? {status}
        : {status, receipt: purchase.receipt};
    } catch {
      return {status: 'failed'};
    }
  },
  async restorePurchases() {
    assertConnected();
    return getReceipt();
  },
  subscribe: receiptChanges.subscribe,
};
