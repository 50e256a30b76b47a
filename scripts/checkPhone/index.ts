/** `npm run check:phone`: everything about the phone builds that can be checked without Xcode or the Android SDK. */
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {findUnlinkedModules} from './autolinking';
import {buildBundle, findDevelopmentFiles, readBundle} from './bundles';
import {findMissingApis} from './hermesApis';
import {findCompilerErrors, HAS_HERMES_COMPILER} from './hermesCompiler';
import {findOutdatedFiles} from './nativeProjects';
import {PLATFORMS} from './project';

function reportCheck(title: string, violations: string[]) {
  console.log(`${violations.length > 0 ? 'FAIL' : 'PASS'} ${title}`);
  for (const violation of violations) {
    console.log(`  ${violation}`);
    process.exitCode = 1;
  }
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'tallygoose-'));
try {
  reportCheck(
    'ios/ and android/ match the output of `npm run prebuild`',
    findOutdatedFiles(join(outputDirectory, 'prebuild')),
  );
  for (const platform of PLATFORMS) {
    reportCheck(
      `${platform}: autolinking finds every native module`,
      findUnlinkedModules(platform),
    );

    const bundlePath = buildBundle(platform, join(outputDirectory, platform));
    const bundle = readBundle(bundlePath);
    reportCheck(
      `${platform}: the bundle has no development files`,
      findDevelopmentFiles(bundle),
    );
    reportCheck(
      `${platform}: the bundle uses no API that Hermes lacks`,
      findMissingApis(bundle),
    );

    if (HAS_HERMES_COMPILER) {
      reportCheck(
        `${platform}: Hermes compiles the bundle`,
        findCompilerErrors(bundlePath),
      );
    } else {
      console.log(`SKIP ${platform}: the Hermes compiler for Linux needs x64`);
    }
  }
} finally {
  rmSync(outputDirectory, {recursive: true});
}
