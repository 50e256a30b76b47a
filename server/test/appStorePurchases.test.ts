import {base64url, decodeJwt} from 'jose';
import {beforeEach, describe, expect, it} from 'vitest';
import {createCertificateChain} from '../../dev/server/certificateChain';
import {createFakeAppStore} from '../../dev/server/fakeAppStore';
import {verifyAppStoreTransaction} from '../src/purchases/appStore';
import {hasEntitlement, registerReceipt} from './support/purchases';
import {shareTestServer} from './support/serverLifecycle';
import {createTestClock} from './support/testClock';

const INVALID = {code: 'invalid_receipt', isPro: false};
const REFUNDED = {code: 'purchase_refunded', isPro: false};

const clock = createTestClock();
const trustedChain = await createCertificateChain();
const foreignChain = await createCertificateChain();
const appStore = createFakeAppStore(trustedChain, clock);
const server = shareTestServer({clock, integrations: {appStore}});
let user, transactionId, receipt;

const sendNotification = async body =>
  (await server.anonymous.sendRequest('POST', '/app-store/notifications', body))
    .status;
const refundPurchase = async () =>
  sendNotification(await appStore.signRefundNotification(transactionId));

beforeEach(async () => {
  user = await server.signIn();
  transactionId = crypto.randomUUID();
  receipt = await appStore.signReceipt(transactionId, {
    environment: 'Production',
  });
});

it('grants Pro for a valid receipt, also when it is repeated', async () => {
  expect(await hasEntitlement(user)).toBe(false);
  expect(await registerReceipt(user, receipt)).toEqual({isPro: true});
  expect(await registerReceipt(user, receipt)).toEqual({isPro: true});
});

describe('a forged receipt', () => {
  it.each([
    ['a foreign chain', 3],
    ['a foreign intermediate under the trusted root', 2],
    ['a foreign leaf under the trusted intermediate', 1],
    ['a foreign key under the trusted chain', 0],
  ])('is rejected with %s', async (_name, foreignCount) => {
    const x5c = [
      ...foreignChain.x5c.slice(0, foreignCount),
      ...trustedChain.x5c.slice(foreignCount),
    ];
    const forgedReceipt = await createFakeAppStore(
      {...foreignChain, x5c},
      clock,
    ).signReceipt(transactionId);
    expect(await registerReceipt(user, forgedReceipt)).toEqual(INVALID);
  });

  it('is rejected with an altered payload or without a signature', async () => {
    const encodeSegment = value => base64url.encode(JSON.stringify(value));
    const [header, , signature] = receipt.signedTransaction.split('.');
    const payload = encodeSegment({
      ...decodeJwt(receipt.signedTransaction),
      originalTransactionId: '2',
    });
    const unsignedHeader = encodeSegment({alg: 'none', x5c: trustedChain.x5c});
    for (const signedTransaction of [
      `${header}.${payload}.${signature}`,
      `${unsignedHeader}.${payload}.`,
    ]) {
      expect(
        await registerReceipt(user, {store: 'apple', signedTransaction}),
      ).toEqual(INVALID);
    }
  });

  it.each([
    {leafOid: '1.2.3'},
    {intermediateOid: '1.2.3'},
    {isIntermediateCa: false},
  ])(
    'is rejected when the trusted root issued a chain with %j',
    async options => {
      const store = createFakeAppStore(
        await createCertificateChain(options),
        clock,
      );
      const {signedTransaction} = await store.signReceipt(transactionId);
      await expect(
        verifyAppStoreTransaction(store, signedTransaction),
      ).rejects.toThrow('not a chain of App Store certificates');
    },
  );
});

it.each([
  {bundleId: 'other.app'},
  {productId: 'coins'},
  {environment: 'Xcode'},
  {signedDate: Date.UTC(2101, 0)},
])('rejects a validly signed receipt with %j', async overrides => {
  expect(
    await registerReceipt(
      user,
      await appStore.signReceipt(transactionId, overrides),
    ),
  ).toEqual(INVALID);
});

it('binds a purchase to one account until that account is deleted', async () => {
  const users = [user, await server.signIn()];
  const results = await Promise.all(
    users.map(candidate => registerReceipt(candidate, receipt)),
  );
  expect(results).toEqual(
    expect.arrayContaining([
      {isPro: true},
      {code: 'receipt_in_use', isPro: false},
    ]),
  );

  const [boundUser, otherUser] = results[0].isPro ? users : users.toReversed();
  await boundUser.requestBody('DELETE', '/account');
  expect(await registerReceipt(otherUser, receipt)).toEqual({isPro: true});
});

describe('a refund', () => {
  it('ends the entitlement, although the receipt stays validly signed', async () => {
    await registerReceipt(user, receipt);
    expect(await refundPurchase()).toBe(204);
    expect(await hasEntitlement(user)).toBe(false);
    expect(await registerReceipt(user, receipt)).toEqual(REFUNDED);
  });

  it('applies when it precedes the first upload of the receipt', async () => {
    await refundPurchase();
    expect(await registerReceipt(user, receipt)).toEqual(REFUNDED);
  });

  it('applies when only a receipt reports it', async () => {
    await registerReceipt(user, receipt);
    const revokedReceipt = await appStore.signReceipt(transactionId, {
      revocationDate: clock.getTime(),
    });
    expect(await registerReceipt(user, revokedReceipt)).toEqual(REFUNDED);
  });

  it('is undone by a later reversal, in any order of delivery', async () => {
    await registerReceipt(user, receipt);
    const refund = await appStore.signRefundNotification(transactionId);
    clock.advanceTime(1);
    const {signedTransaction} = await appStore.signReceipt(transactionId);
    for (const notification of [
      refund,
      await appStore.signNotification('REFUND_REVERSED', signedTransaction),
      refund,
    ]) {
      await sendNotification(notification);
    }
    expect(await hasEntitlement(user)).toBe(true);
  });

  it('is ignored when its notification is forged', async () => {
    await registerReceipt(user, receipt);
    const notification = await createFakeAppStore(
      foreignChain,
      clock,
    ).signRefundNotification(transactionId);
    expect(await sendNotification(notification)).toBe(422);
    expect(await hasEntitlement(user)).toBe(true);
  });
});
