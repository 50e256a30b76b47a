import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';
import {TEST_LAUNCH_OPTIONS} from './test/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup',
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 4),
  forbidOnly: true,
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    baseURL: process.env.BASE_URL,
    launchOptions: TEST_LAUNCH_OPTIONS,
    actionTimeout: 30_000,
    // A click is lost when a sheet slides between its press and its release.
    contextOptions: {reducedMotion: 'reduce'},
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Asia/Riyadh',
    screenshot: 'only-on-failure',
  },
});
