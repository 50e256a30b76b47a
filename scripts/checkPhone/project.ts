import {execFileSync} from 'node:child_process';
import {join} from 'node:path';

export const PROJECT_DIRECTORY = join(__dirname, '../..');

export const PLATFORMS = ['ios', 'android'] as const;

export type Platform = (typeof PLATFORMS)[number];

/** Returns the standard output. The error of a failed command includes its standard error. */
export function runCommand(
  command: string,
  commandArguments: string[],
  cwd = PROJECT_DIRECTORY,
): string {
  return execFileSync(command, commandArguments, {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export function runExpo(expoArguments: string[], cwd?: string): void {
  runCommand(
    process.execPath,
    [join(PROJECT_DIRECTORY, 'scripts/runExpo.js'), ...expoArguments],
    cwd,
  );
}
