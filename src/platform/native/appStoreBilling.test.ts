import {
  createNativeEvents,
  flushPromises,
} from '../../../test/support/nativeEvents';
import {createAppStoreBilling} from './appStoreBilling';

const RECEIPT = {store: 'apple', signedTransaction: 'jws'};

function createBilling(overrides) {
  const storeModule = {
    ...createNativeEvents(),
    canMakePayments: () => true,
    ...overrides,
  };
  return {storeModule, billing: createAppStoreBilling(storeModule, 'pro')};
}

it.each([
  [
    {status: 'purchased', receipt: RECEIPT},
    {
      purchaseProduct: async () => ({
        status: 'purchased',
        signedTransaction: 'jws',
      }),
    },
  ],
  [{status: 'pending'}, {purchaseProduct: async () => ({status: 'pending'})}],
  [
    {status: 'failed'},
    {purchaseProduct: () => Promise.reject(new Error('Offline'))},
  ],
  [{status: 'unavailable'}, {canMakePayments: () => false}],
])('resolves a purchase with %j', async (expectedResult, overrides) => {
  expect(await createBilling(overrides).billing.purchasePro()).toEqual(
    expectedResult,
  );
});

it('synchronizes with the store on restore only', async () => {
  let signedTransaction = null;
  const {billing} = createBilling({
    getSignedTransaction: async () => signedTransaction,
    syncTransactions: async () => (signedTransaction = 'jws'),
  });

  expect(await billing.getEntitlement()).toBeNull();
  expect(await billing.restorePurchases()).toEqual(RECEIPT);
});

it('reports an approval and a refund', async () => {
  const {storeModule, billing} = createBilling({
    getSignedTransaction: jest
      .fn()
      .mockResolvedValueOnce('jws')
      .mockResolvedValueOnce(null),
  });
  const listener = jest.fn();
  billing.subscribe(listener);
  storeModule.emit('onTransactionUpdate');
  storeModule.emit('onTransactionUpdate');
  await flushPromises();

  expect(listener.mock.calls).toEqual([[RECEIPT], [null]]);
});
