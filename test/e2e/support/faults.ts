/** Causes faults in a page from outside the app. */
import {expect} from '@playwright/test';

/** Closes the page without warning, and returns a new page on the same storage. */
export async function reopenApp(page) {
  await page.close();
  const newPage = await page.context().newPage();
  await newPage.goto('/');
  return newPage;
}

/** Runs `action`, and resolves when the app sends SQLite's worker a statement with `sqlText`, which is never run. */
export async function interruptSql(page, sqlText, action) {
  await page.evaluate(text => {
    const {postMessage} = Worker.prototype;
    Worker.prototype.postMessage = function (message, ...args) {
      window.isInterrupted ||= JSON.stringify(message).includes(text);
      return window.isInterrupted || postMessage.call(this, message, ...args);
    };
  }, sqlText);
  await action();
  await page.waitForFunction(() => window.isInterrupted);
}

/** Makes every statement with `sqlText` fail that the page has not prepared yet. */
export const setSqlFault = (page, sqlText) =>
  page.evaluate(text => {
    const {postMessage} = Worker.prototype;
    Worker.prototype.postMessage = function (message, ...args) {
      if (JSON.stringify(message).includes(text)) {
        throw new Error('SQL fault');
      }
      postMessage.call(this, message, ...args);
    };
  }, sqlText);

/** Makes the next page that migrates a database mark it with a format that no version of the app has. */
export const setNewerFormatFault = page =>
  page.addInitScript(() => {
    const {postMessage} = Worker.prototype;
    Worker.prototype.postMessage = function (message, ...args) {
      if (message.data?.source) {
        message.data.source = message.data.source.replace(
          /user_version = \d+/,
          'user_version = 9999',
        );
      }
      postMessage.call(this, message, ...args);
    };
  });

/** Merges `fields` into every ledger's result in the responses of sync. */
export const overrideSyncResults = (page, fields, routeOptions) =>
  page.route(
    '**/sync',
    async route => {
      const response = await route.fetch();
      const json = await response.json();
      json.ledgers.forEach(result => Object.assign(result, fields));
      await route.fulfill({response, json});
    },
    routeOptions,
  );

/** Runs `action`, and resolves when the server has handled a matching request, whose response the page never gets. */
export async function withholdResponse(page, matchesRequest, action) {
  let isHandled = false;
  await page.route('**', async route => {
    if (!matchesRequest(route.request())) {
      return route.fallback();
    }
    await route.fetch();
    isHandled = true;
  });
  await action();
  await expect.poll(() => isHandled).toBe(true);
}

/** React reports an error in an interruptible render as its error 520, and then repeats that render. */
export const RENDERING_FAULT_PATTERN = /Rendering fault|React error #520/;

/** Makes whichever component renders `text` throw. Null ends the fault. */
export const setRenderingFault = (page, text) =>
  page.evaluate(faultyText => {
    const descriptor = Object.getOwnPropertyDescriptor(
      Node.prototype,
      'textContent',
    );
    Object.defineProperty(Element.prototype, 'textContent', {
      ...descriptor,
      set(value) {
        if (value === faultyText) {
          throw new Error('Rendering fault');
        }
        descriptor.set.call(this, value);
      },
    });
  }, text);

/** Removes the expected errors from `pageErrors`. There must be at least one. */
export function takeExpectedErrors(pageErrors, pattern) {
  const errors = pageErrors.splice(0);
  expect(errors).toContainEqual(expect.stringMatching(pattern));
  pageErrors.push(...errors.filter(error => !pattern.test(error)));
}
