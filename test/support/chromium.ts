import which from 'which';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns Playwright's options for the browser that `CHROMIUM_PATH` names, or the first of `executableNames` on `PATH`. */
const createLaunchOptions = (executableNames: string[]) => ({
  executablePath:
    process.env.CHROMIUM_PATH ??
    executableNames
      .map(name => which.sync(name, {nothrow: true}))
      .find(path => path !== null),
  // No name resolves but the local one, so neither the app nor the browser's own services can reach another host.
  args: [
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    '--no-proxy-server',
  ],
});

export const CHROMIUM_LAUNCH_OPTIONS = createLaunchOptions(BROWSER_NAMES);

/** The headless shell builds no browser window for each test's context, which saves a third of the tests' time. */
export const TEST_LAUNCH_OPTIONS = createLaunchOptions([
  'chromium-headless-shell',
  ...BROWSER_NAMES,
]);
