import {generateKeyPairSync} from 'node:crypto';
import {millisecondsInDay} from 'date-fns/constants';
import {jwtVerify} from 'jose';
import {beforeEach, expect, it} from 'vitest';
import {createCertificateChain} from '../../dev/server/certificateChain';
import {createFakeAppStore} from '../../dev/server/fakeAppStore';
import {createAppStoreServerApi} from '../src/purchases/appStoreServerApi';
import {hasEntitlement, registerReceipt} from './support/purchases';
import {shareTestServer, startScopedServer} from './support/serverLifecycle';
import {startStubServer} from './support/stubServer';
import {createTestClock} from './support/testClock';
import {waitUntil} from './support/waitUntil';

const PAGE_SIZE = 20;

const {publicKey, privateKey} = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
});
const clock = createTestClock();
const appStore = createFakeAppStore(await createCertificateChain(), clock);
const server = shareTestServer({clock, integrations: {appStore}});
let production, sandbox, serverApi;

/** Serves Get Notification History for one environment. */
async function startHistoryServer(retentionDays) {
  const history = {notifications: [], isAuthorized: true};
  const stubServer = await startStubServer(({url, body}) => {
    if (!history.isAuthorized) {
      return {status: 401};
    }
    const {notificationType, startDate, endDate} = JSON.parse(body);
    if (startDate <= clock.getTime() - retentionDays * millisecondsInDay) {
      return {status: 400};
    }
    const matches = history.notifications.filter(
      ({type, time}) =>
        type === notificationType && time >= startDate && time <= endDate,
    );
    const {searchParams} = new URL(url, stubServer.url);
    const startIndex = Number(searchParams.get('paginationToken'));
    const endIndex = startIndex + PAGE_SIZE;
    return {
      body: {
        notificationHistory: matches.slice(startIndex, endIndex),
        hasMore: endIndex < matches.length,
        paginationToken: String(endIndex),
      },
    };
  });
  return Object.assign(history, stubServer);
}

/** Appends a notification to `history`, and returns the body that Apple posts. */
async function addNotification(history, type, transactionId, overrides) {
  clock.advanceTime(1);
  const time = clock.getTime();
  const {signedTransaction} = await appStore.signReceipt(transactionId, {
    revocationDate: type === 'REFUND_REVERSED' ? undefined : time,
    ...overrides,
  });
  const body = await appStore.signNotification(type, signedTransaction);
  history.notifications.push({...body, type, time});
  return body;
}

async function createPurchase() {
  const user = await server.signIn();
  const transactionId = crypto.randomUUID();
  const receipt = await appStore.signReceipt(transactionId);
  await user.requestBody('POST', '/purchases', receipt);
  return {user, transactionId, receipt};
}

const startInstance = () =>
  startScopedServer({
    clock,
    environment: {DATABASE_URL: server.databaseUrl},
    integrations: {appStore: {...appStore, serverApi}},
  });

async function expectRefund({user, receipt}) {
  await waitUntil(async () => !(await hasEntitlement(user)));
  expect(await registerReceipt(user, receipt)).toEqual({
    code: 'purchase_refunded',
    isPro: false,
  });
}

beforeEach(async () => {
  production = await startHistoryServer(180);
  sandbox = await startHistoryServer(30);
  serverApi = createAppStoreServerApi(
    {
      APPLE_BUNDLE_ID: appStore.bundleId,
      APP_STORE_ISSUER_ID: 'issuer-id',
      APP_STORE_KEY_ID: 'key-id',
      APP_STORE_PRIVATE_KEY: privateKey,
    },
    clock,
    {Production: production.url, Sandbox: sandbox.url},
  );
});

it('imports a refund that a restored backup lacks, 179 days later', async () => {
  const purchase = await createPurchase();
  const backup = await server.createBackup();
  await server.anonymous.requestBody(
    'POST',
    '/app-store/notifications',
    await addNotification(production, 'REFUND', purchase.transactionId),
  );
  clock.advanceTime(179 * millisecondsInDay);
  await server.restoreBackup(backup);
  expect(await hasEntitlement(purchase.user)).toBe(true);

  const instance = await startInstance();
  const user = await instance.signIn('Wei', purchase.user.subject);
  await expectRefund({...purchase, user});
});

it('keeps the entitlement of a purchase whose refund was reversed', async () => {
  const reversed = await createPurchase();
  const revoked = await createPurchase();
  await addNotification(production, 'REFUND', reversed.transactionId);
  await addNotification(production, 'REFUND_REVERSED', reversed.transactionId);
  await addNotification(production, 'REVOKE', revoked.transactionId);

  await startInstance();
  await expectRefund(revoked);
  expect(await hasEntitlement(reversed.user)).toBe(true);
});

it("reads the next page after a page of another product's refunds", async () => {
  const unrefunded = await createPurchase();
  const refunded = await createPurchase();
  for (let index = 0; index < PAGE_SIZE; index++) {
    await addNotification(production, 'REFUND', unrefunded.transactionId, {
      productId: 'coins',
    });
  }
  await addNotification(production, 'REFUND', refunded.transactionId);

  await startInstance();
  await expectRefund(refunded);
  expect(await hasEntitlement(unrefunded.user)).toBe(true);
});

it('imports sandbox refunds and logs the failure when production responds with 401', async () => {
  const purchase = await createPurchase();
  await addNotification(sandbox, 'REFUND', purchase.transactionId);
  production.isAuthorized = false;

  const {logLines} = await startInstance();
  await expectRefund(purchase);
  const findFailure = () =>
    logLines.find(line => line.includes('refund import failed'));
  await waitUntil(findFailure);
  expect(JSON.parse(findFailure()).source).toBe('App Store Production');
});

it('signs its requests with the In-App Purchase key', async () => {
  await serverApi.listRefundNotifications('Production');

  const [{url, headers}] = production.requests;
  const {protectedHeader, payload} = await jwtVerify(
    headers.authorization.replace('Bearer ', ''),
    publicKey,
    {currentDate: new Date(clock.getTime()), requiredClaims: ['iat', 'exp']},
  );
  expect(url).toBe('/inApps/v1/notifications/history');
  expect(headers['content-type']).toBe('application/json');
  expect(protectedHeader).toEqual({alg: 'ES256', kid: 'key-id', typ: 'JWT'});
  expect(payload).toMatchObject({
    iss: 'issuer-id',
    aud: 'appstoreconnect-v1',
    bid: appStore.bundleId,
  });
});
