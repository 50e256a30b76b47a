import {test as baseTest, expect} from '@playwright/test';

export {expect};

export const TABLET_VIEWPORT = {width: 1180, height: 820};

/** Chromium logs every failed request, and tests cause those on purpose. */
const IGNORED_CONSOLE_ERROR = /^Failed to load resource/;

/**
 * - `openDevice({devState, path, ...contextOptions})` opens the app with storage of its own, and returns the page.
 * - `page` is such a device.
 * - `pageErrors` collects uncaught exceptions and console errors. A test fails unless it leaves the array empty.
 */
export const test = baseTest.extend({
  pageErrors: async ({}, provide) => {
    const errors = [];
    await provide(errors);
    expect(errors).toEqual([]);
  },
  openDevice: async ({browser, baseURL, pageErrors}, provide) => {
    const contexts = [];
    await provide(
      async ({devState = {}, path = '/', ...contextOptions} = {}) => {
        const value = JSON.stringify({
          apiUrl: process.env.API_URL,
          ...devState,
        });
        const context = await browser.newContext({
          storageState: {
            cookies: [],
            origins: [
              {origin: baseURL, localStorage: [{name: 'devState', value}]},
            ],
          },
          ...contextOptions,
        });
        contexts.push(context);
        context.on('weberror', webError =>
          pageErrors.push(webError.error().stack),
        );
        context.on('console', message => {
          if (
            message.type() === 'error' &&
            !IGNORED_CONSOLE_ERROR.test(message.text())
          ) {
            pageErrors.push(message.text());
          }
        });
        const page = await context.newPage();
        await page.goto(path);
        return page;
      },
    );
    await Promise.all(contexts.map(context => context.close()));
  },
  page: async ({openDevice}, provide) => provide(await openDevice()),
});
