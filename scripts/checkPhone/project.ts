import {execFileSync} from 'node:child_process';
import {join} from 'node:path';

export const PROJECT_DIRECTORY = join(__dirname, '../..');

export const PLATFORMS = ['ios', 'android'] as const;

export type Platform = (typeof PLATFORMS)[number];

/** Returns the standard output. The error of a failed command includes its standard error. */
export function runCommand(
  command: string,
  commandArguments: string[],
): string {
  return execFileSync(command, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export function runExpo(...expoArguments: string[]): void {
  runCommand(process.execPath, ['scripts/runExpo.js', ...expoArguments]);
}
