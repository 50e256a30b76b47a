/** Writes the screenshots of README.md and LOOK.md to docs/images, from the browser build with sample data. */
import {randomUUID} from 'node:crypto';
import {
  type Browser,
  type BrowserContextOptions,
  chromium,
  type Locator,
  type Page,
} from 'playwright-core';
import startServers from '../test/e2e/support/globalSetup';
import {CHROMIUM_LAUNCH_OPTIONS} from '../test/support/chromium';

const PHONE_VIEWPORT = {width: 390, height: 844};
const TABLET_VIEWPORT = {width: 1180, height: 820};
const DEVICE_SCALE_FACTOR = 1.1;
/** Scrolling, charts and thumbnails have no event that marks their end. */
const RENDER_DELAY_MS = 2000;

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name}).first().click();
const openTab = (page: Page, name: string) =>
  page.getByRole('tab', {name}).click();

async function openFamilyLedger(
  browser: Browser,
  options: BrowserContextOptions,
): Promise<Page> {
  const page = await browser.newPage({
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: DEVICE_SCALE_FACTOR,
    timezoneId: 'Asia/Riyadh',
    ...options,
  });
  await page.addInitScript(
    devState => localStorage.setItem('devState', devState),
    JSON.stringify({
      apiUrl: process.env.API_URL,
      testLogin: {subject: randomUUID(), name: 'Lin'},
    }),
  );
  await page.goto(`${process.env.BASE_URL}/?sample=family`);
  await page.addStyleTag({content: '.dev-panel {display: none}'});
  await page.getByText(/3 members|3 位成员/).click();
  return page;
}

async function captureWhenVisible(locator: Locator, path?: string) {
  await locator.waitFor();
  await locator
    .page()
    .getByText('Not synced')
    .first()
    .waitFor({state: 'detached'});
  await locator.page().waitForTimeout(RENDER_DELAY_MS);
  return locator.page().screenshot({path});
}

async function capturePhoneScreens(browser: Browser): Promise<Buffer[]> {
  const page = await openFamilyLedger(browser, {locale: 'en-GB'});
  await page.getByRole('textbox').fill('Lunch at Nando’s 68');
  await pressButton(page, 'Send');
  const chat = await captureWhenVisible(page.getByText('Which currency?'));

  await openTab(page, 'Timeline');
  await pressButton(page, /^Family$/);
  await page.getByRole('radio', {name: 'All ledgers'}).click();
  const timeline = await captureWhenVisible(page.getByRole('article').first());

  await openTab(page, 'Reimbursement');
  const reimbursement = await captureWhenVisible(page.getByText('covered'));

  const chinesePage = await openFamilyLedger(browser, {locale: 'zh-CN'});
  await openTab(chinesePage, '统计');
  await pressButton(chinesePage, '上个月');
  const statistics = await captureWhenVisible(
    chinesePage.getByText('支出趋势'),
  );
  return [chat, timeline, statistics, reimbursement];
}

async function writePhoneScreenshots(browser: Browser): Promise<void> {
  const images = (await capturePhoneScreens(browser)).map(
    bytes => `<img src="data:image/png;base64,${bytes.toString('base64')}">`,
  );
  const page = await browser.newPage({deviceScaleFactor: DEVICE_SCALE_FACTOR});
  await page.setContent(`<!doctype html>
    <style>
      body {display: flex; gap: 20px; width: max-content; margin: 0; padding: 20px; background: lavender}
      img {width: ${PHONE_VIEWPORT.width}px; border-radius: 24px}
    </style>
    ${images.join('')}`);
  await page.locator('body').screenshot({path: 'docs/images/screens.png'});
}

async function writeTabletScreenshot(browser: Browser): Promise<void> {
  const page = await openFamilyLedger(browser, {
    locale: 'en-GB',
    viewport: TABLET_VIEWPORT,
    colorScheme: 'dark',
  });
  await pressButton(page, 'Work trips');
  await openTab(page, 'Timeline');
  await pressButton(page, 'Rove Downtown');
  await captureWhenVisible(
    page.getByText('Saved rate'),
    'docs/images/tablet.png',
  );
}

async function writeScreenshots(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  try {
    await writePhoneScreenshots(browser);
    await writeTabletScreenshot(browser);
  } finally {
    await browser.close();
  }
}

async function takeScreenshots(): Promise<void> {
  const stopServers = await startServers();
  try {
    await writeScreenshots();
  } finally {
    await stopServers?.();
  }
}

takeScreenshots();
