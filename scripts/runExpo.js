// Runs the Expo CLI without network access. The variables are set here because npm scripts have no portable syntax
// for them. Without EXPO_UNSTABLE_HEADLESS the CLI downloads React Native DevTools, even with EXPO_OFFLINE.
Object.assign(process.env, {
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  BROWSER: 'none',
});
require('expo/bin/cli');
