/** Patches the app's dependencies and generates the files that Git ignores. */
import {execSync} from 'node:child_process';
import {existsSync} from 'node:fs';

// `npm ci --omit=dev -w server` installs none of the app's packages.
if (existsSync('node_modules/react-native')) {
  execSync('patch-package --error-on-fail', {stdio: 'inherit'});
  await import('./wrapModels.mjs');
  await import('./copyBrowserLibraries.mjs');
}
