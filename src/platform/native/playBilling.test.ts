import {
  createNativeEvents,
  flushPromises,
  mockAppState,
} from '../../../test/support/nativeEvents';
import {createPlayBilling} from './playBilling';

const PURCHASE = {
  productIds: ['pro'],
  isPaid: true,
  isAcknowledged: false,
  purchaseToken: 'token',
  originalJson: '{}',
  signature: 'signature',
};
const RECEIPT = {store: 'google', purchaseData: '{}', signature: 'signature'};

function createBilling(ownedPurchases = []) {
  const storeModule = {
    ...createNativeEvents(),
    queryPurchases: jest.fn(async () => ownedPurchases),
    launchPurchaseFlow: jest.fn(async () => {}),
    acknowledgePurchase: jest.fn(async () => {}),
  };
  return {storeModule, billing: createPlayBilling(storeModule, 'pro')};
}

it.each([
  [
    'a paid purchase',
    0,
    [PURCHASE],
    {status: 'purchased', receipt: RECEIPT},
    [['token']],
  ],
  [
    'a pending purchase',
    0,
    [{...PURCHASE, isPaid: false}],
    {status: 'pending'},
    [],
  ],
  [
    'another product',
    0,
    [{...PURCHASE, productIds: ['other']}],
    {status: 'failed'},
    [],
  ],
  ['a cancellation', 1, [], {status: 'cancelled'}, []],
  ['a declined payment', 3, [], {status: 'failed'}, []],
])(
  'completes a purchase flow that ends with %s',
  async (
    _name,
    responseCode,
    purchases,
    expectedResult,
    expectedAcknowledgements,
  ) => {
    const {storeModule, billing} = createBilling();
    const result = billing.purchasePro();
    storeModule.emit('onPurchasesUpdated', {responseCode, purchases});

    expect(await result).toEqual(expectedResult);
    expect(storeModule.acknowledgePurchase.mock.calls).toEqual(
      expectedAcknowledgements,
    );
    expect(storeModule.hasListeners()).toBe(false);
  },
);

it.each([
  ['3', {status: 'unavailable'}],
  ['7', {status: 'purchased', receipt: RECEIPT}],
  ['ERR_MISSING_ACTIVITY', {status: 'failed'}],
])(
  'resolves when the launch rejects with the code %s',
  async (code, expectedResult) => {
    const {storeModule, billing} = createBilling([PURCHASE]);
    storeModule.launchPurchaseFlow.mockRejectedValue({code});

    expect(await billing.purchasePro()).toEqual(expectedResult);
  },
);

it('grants Pro although the acknowledgement fails, and retries until it is acknowledged', async () => {
  const {storeModule, billing} = createBilling([PURCHASE]);
  storeModule.acknowledgePurchase.mockRejectedValueOnce({code: '12'});
  expect(await billing.getEntitlement()).toEqual(RECEIPT);
  await billing.getEntitlement();

  storeModule.queryPurchases.mockResolvedValue([
    {...PURCHASE, isAcknowledged: true},
  ]);
  expect(await billing.restorePurchases()).toEqual(RECEIPT);
  expect(storeModule.acknowledgePurchase).toHaveBeenCalledTimes(2);
});

it('reports an approval on return to the foreground, and no failed query', async () => {
  const changeAppState = mockAppState();
  const {storeModule, billing} = createBilling([PURCHASE]);
  const listener = jest.fn();
  const unsubscribe = billing.subscribe(listener);
  storeModule.queryPurchases.mockRejectedValueOnce({code: '2'});
  changeAppState('active');
  changeAppState('active');
  await flushPromises();
  unsubscribe();
  changeAppState('active');
  await flushPromises();

  expect(listener.mock.calls).toEqual([[RECEIPT]]);
});
