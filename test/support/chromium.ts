import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Playwright's options for the browser that `CHROMIUM_PATH` names, or the one on `PATH`. */
export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath:
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map(name => which.sync(name, {nothrow: true})).find(
      path => path !== null,
    ),
  // No name resolves but the local one, so neither the app nor the browser's own services can reach another host.
  args: [
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    '--no-proxy-server',
  ],
};
