import {executeSql} from '../../dev/server/postgres';
import {createTemporaryDatabase} from '../../dev/server/temporaryDatabase';
import {blockWrites} from '../../server/test/support/blockWrites';
import {terminateConnections} from '../../server/test/support/terminateConnections';
import {startApiServer} from '../support/appServers';
import {turnOnSync} from './support/accounts';
import {
  advanceDay,
  createFirstLedger,
  getButton,
  getDraft,
  getVisibleText,
  openLedger,
  operateDevPanel,
  recordExpense,
  sendMessage,
} from './support/actions';
import {test as baseTest, expect} from './support/fixtures';

const createHtmlResponse = (status, text) => ({
  status,
  contentType: 'text/html',
  body: `<h1>${text}</h1>`,
});

const FAULTY_RESPONSES = {
  429: {status: 429, json: {code: 'rate_limited', message: 'test'}},
  500: {status: 500, json: {code: 'internal_error', message: 'test'}},
  'a captive portal': createHtmlResponse(200, 'Sign in to hotel Wi-Fi'),
  "a proxy's 401": createHtmlResponse(401, 'Unauthorized'),
  "a proxy's 403": createHtmlResponse(403, 'Forbidden'),
};

/** `server` is an API on a database of its own, which the test may break. */
const test = baseTest.extend({
  server: async ({}, provide) => {
    const {url: databaseUrl, dropDatabase} = await createTemporaryDatabase();
    let api = await startApiServer(databaseUrl);
    await provide({
      url: api.url,
      databaseUrl,
      killProcess: () => api.stop('SIGKILL'),
      async startProcess() {
        api = await startApiServer(databaseUrl, api.port);
      },
      queryValues: async sql =>
        (await executeSql(databaseUrl, sql)).rows.flatMap(Object.values),
    });
    await api.stop('SIGKILL');
    await dropDatabase();
  },
});

/** Records an expense, and runs `causeFault` while the server is in the middle of storing it. */
async function interruptPush(page, server, text, causeFault) {
  const {waitForBlockedTransactions, unblockWrites} = await blockWrites(
    server.databaseUrl,
  );
  await recordExpense(page, text);
  await waitForBlockedTransactions();
  await causeFault();
  await unblockWrites();
}

/** Starts and ends in Chat. */
async function expectSyncStatus(page, expectedText) {
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, expectedText)).toBeVisible();
  await openLedger(page);
}

/** Ends the requests in flight and any backoff, as a change of network does. */
const reconnectDevice = page =>
  operateDevPanel(page, async panel => {
    await panel.getByLabel('Offline').check();
    await panel.getByLabel('Offline').uncheck();
  });

test('every expense reaches a server that fails in every way, once', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice({
    devState: {apiUrl: server.url, testLogin: {subject: 'lin', name: 'Lin'}},
  });
  const expectedAmounts = [];
  const createSentence = () =>
    `Careem ${expectedAmounts.push(expectedAmounts.length + 1)} CNY, personal`;
  const expectAllStored = () =>
    expect
      .poll(() =>
        server.queryValues(
          "SELECT (body ->> 'amount')::float FROM records WHERE type = 'expense' ORDER BY 1",
        ),
      )
      .toEqual(expectedAmounts);
  await turnOnSync(page);
  await createFirstLedger(page);
  await recordExpense(page, createSentence());
  await expectAllStored();

  await test.step('its database connections are terminated during a push', async () => {
    await interruptPush(page, server, createSentence(), () =>
      terminateConnections(server.databaseUrl),
    );
    await expectAllStored();
  });

  await test.step('it is killed during a push', async () => {
    await interruptPush(page, server, createSentence(), server.killProcess);
    await expectSyncStatus(
      page,
      'Cannot reach the server · 1 change not synced',
    );
    await server.startProcess();
    await recordExpense(page, createSentence());
    await expectAllStored();
  });

  for (const [name, response] of Object.entries(FAULTY_RESPONSES)) {
    await test.step(`it answers as ${name}`, async () => {
      await page.route(`${server.url}/**`, route => route.fulfill(response));
      await Promise.all([
        page.waitForResponse('**/sync'),
        recordExpense(page, createSentence()),
      ]);
    });
  }

  await test.step('it answers nothing', async () => {
    await page.route(`${server.url}/**`, () => {});
    await recordExpense(page, createSentence());
    await expectSyncStatus(
      page,
      'Cannot reach the server · 6 changes not synced',
    );
    await page.route(`${server.url}/**`, route => route.continue());
    await reconnectDevice(page);
    await expectAllStored();
  });

  await test.step('it ends the session, which the device cannot renew', async () => {
    await operateDevPanel(page, panel =>
      panel.getByLabel('Test login').selectOption('Ask at sign-in'),
    );
    await server.queryValues('DELETE FROM sessions');
    await recordExpense(page, createSentence());
    const banner = getVisibleText(page, 'Sign in again to keep syncing');
    await expect(banner).toBeVisible();
    await page.reload();
    await getButton(page, 'Sign in').click();
    await getButton(page, 'Lin').click();
    await expect(banner).toBeHidden();
    await expectAllStored();
  });

  await expectSyncStatus(page, /^Synced/);
  await expect(getVisibleText(page, /· ¥66\.00$/)).toBeVisible();
});

test("without a valid answer for rates, yesterday's are used, at once", async ({
  page,
}) => {
  const banner = getVisibleText(page, /^Rates from \d+ \w+/);
  await createFirstLedger(page);
  await recordExpense(page, 'lunch 10 SAR, personal');

  await page.route('**/rates', () => {});
  await advanceDay(page);
  await sendMessage(page, 'Careem 30 SAR, personal');
  await expect(getDraft(page)).toContainText('¥57.60');
  await expect(banner).toBeVisible();

  for (const response of Object.values(FAULTY_RESPONSES)) {
    await page.route('**/rates', route => route.fulfill(response));
    await Promise.all([
      page.waitForResponse('**/rates'),
      reconnectDevice(page),
    ]);
    await expect(banner).toBeVisible();
    await expect(getDraft(page)).toContainText('¥57.60');
  }

  await page.unroute('**/rates');
  await reconnectDevice(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').click();
  await expect(getVisibleText(page, /^Up to date/)).toBeVisible();
});
