import {spawnSync} from 'node:child_process';
import {dirname, join} from 'node:path';

export const HAS_HERMES_COMPILER =
  process.platform !== 'linux' || process.arch === 'x64';

const BINARY_DIRECTORIES: Record<string, string> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

/** Returns the `hermesCommand` of android/app/build.gradle. */
function getCompilerPath(): string {
  const manifestPath = require.resolve('hermes-compiler/package.json', {
    paths: [require.resolve('react-native/package.json')],
  });
  return join(
    dirname(manifestPath),
    'hermesc',
    BINARY_DIRECTORIES[process.platform]!,
    'hermesc',
  );
}

/** Compiles the bundle to bytecode. Hermes rejects syntax and regular expressions that it does not support. */
export function findCompilerErrors(bundlePath: string): string[] {
  const {error, status, stderr} = spawnSync(
    getCompilerPath(),
    ['-emit-binary', '-O0', '-w', `-out=${bundlePath}.hbc`, bundlePath],
    {encoding: 'utf8'},
  );
  return status === 0 ? [] : [error?.message ?? stderr];
}
