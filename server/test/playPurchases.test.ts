import {generateKeyPairSync, sign} from 'node:crypto';
import {millisecondsInHour} from 'date-fns/constants';
import {jwtVerify} from 'jose';
import {expect, it, onTestFinished, vi} from 'vitest';
import {systemClock} from '../src/clock';
import {fetchVoidedPurchaseTokens} from '../src/purchases/playDeveloperApi';
import {hasEntitlement, registerReceipt} from './support/purchases';
import {shareTestServer, startScopedServer} from './support/serverLifecycle';
import {startStubServer} from './support/stubServer';
import {waitUntil} from './support/waitUntil';

const generateKeys = () => generateKeyPairSync('rsa', {modulusLength: 2048});
const {publicKey, privateKey} = generateKeys();

const playStore = {
  licenseKey: publicKey,
  packageName: 'app.tallygoose',
  productId: 'pro',
  listVoidedPurchaseTokens: vi.fn(async () => []),
};
const server = shareTestServer({integrations: {playStore}});

function signReceipt(overrides = {}, key = privateKey) {
  const purchaseData = JSON.stringify({
    packageName: 'app.tallygoose',
    productId: 'pro',
    purchaseState: 0,
    purchaseToken: crypto.randomUUID(),
    ...overrides,
  });
  return {
    store: 'google',
    purchaseData,
    signature: sign('sha1', Buffer.from(purchaseData), key).toString('base64'),
  };
}

it('grants Pro to the first account that sends a receipt', async () => {
  const receipt = signReceipt();
  expect(await registerReceipt(await server.signIn(), receipt)).toEqual({
    isPro: true,
  });
  expect(await registerReceipt(await server.signIn(), receipt)).toEqual({
    code: 'receipt_in_use',
    isPro: false,
  });
});

it.each([
  ['a foreign key', signReceipt({}, generateKeys().privateKey)],
  [
    'altered data',
    {...signReceipt(), purchaseData: signReceipt().purchaseData},
  ],
  ['a malformed signature', {...signReceipt(), signature: '!'}],
  ['another package', signReceipt({packageName: 'other.app'})],
  ['another product', signReceipt({productId: 'coins'})],
  ['a pending payment', signReceipt({purchaseState: 4})],
])('rejects a receipt with %s', async (_name, receipt) => {
  expect(await registerReceipt(await server.signIn(), receipt)).toEqual({
    code: 'invalid_receipt',
    isPro: false,
  });
});

it('ends the entitlement of a voided purchase at the next hourly import, after a failed one', async () => {
  const user = await server.signIn();
  const receipt = signReceipt({purchaseToken: 'voided'});
  await registerReceipt(user, receipt);
  playStore.listVoidedPurchaseTokens
    .mockRejectedValueOnce(new Error('timeout'))
    .mockResolvedValueOnce(['voided', 'voided', 'unknown']);
  vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});
  onTestFinished(() => vi.useRealTimers());
  await startScopedServer({
    environment: {DATABASE_URL: server.databaseUrl},
    integrations: {playStore},
  });
  expect(await hasEntitlement(user)).toBe(true);

  vi.advanceTimersByTime(millisecondsInHour);
  await waitUntil(async () => !(await hasEntitlement(user)));

  for (const voidedReceipt of [
    receipt,
    signReceipt({purchaseToken: 'unknown'}),
  ]) {
    expect(await registerReceipt(user, voidedReceipt)).toEqual({
      code: 'purchase_refunded',
      isPro: false,
    });
  }
});

it('reads every page of voided purchases as the service account', async () => {
  const listPath = '/applications/app.tallygoose/purchases/voidedpurchases';
  const bodiesByUrl = {
    '/token': {access_token: 'access-1'},
    [listPath]: {
      voidedPurchases: [{purchaseToken: 'a'}],
      tokenPagination: {nextPageToken: 'page2'},
    },
    [`${listPath}?token=page2`]: {
      voidedPurchases: [{purchaseToken: 'b'}],
      tokenPagination: {nextPageToken: 'page3'},
    },
    [`${listPath}?token=page3`]: {},
  };
  const google = await startStubServer(({url}) => ({body: bodiesByUrl[url]}));
  const urls = {tokenUrl: `${google.url}/token`, apiUrl: google.url};
  const email = 'server@tallygoose.test';

  expect(
    await fetchVoidedPurchaseTokens(
      'app.tallygoose',
      {email, privateKey},
      systemClock,
      urls,
    ),
  ).toEqual(['a', 'b']);

  const [tokenRequest, listRequest] = google.requests;
  const {payload} = await jwtVerify(
    new URLSearchParams(tokenRequest.body).get('assertion'),
    publicKey,
  );
  expect(payload).toMatchObject({
    iss: email,
    aud: urls.tokenUrl,
    scope: 'https://www.googleapis.com/auth/androidpublisher',
  });
  expect(listRequest.headers.authorization).toBe('Bearer access-1');
});
