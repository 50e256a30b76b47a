import {readFileSync} from 'node:fs';
import {SourceMap} from 'node:module';
import {join} from 'node:path';
import {type Platform, runExpo} from './project';

export interface BundledModule {
  /** Relative to the project directory. */
  path: string;
  /** After Babel's transforms. */
  code: string;
}

export interface Bundle {
  /** Every source file and asset, relative to the project directory. */
  paths: string[];
  modules: BundledModule[];
}

const toProjectPath = (source: string) => source.replace(/^\//, '');

export function parseBundle(code: string, sourceMapJson: string): Bundle {
  const sourceMap = new SourceMap(JSON.parse(sourceMapJson));
  let endLineIndex = -1;
  // Metro starts each module on a new line, with a call of `__d`.
  const modules = code.split(/\n(?=__d\()/).map(moduleCode => {
    endLineIndex += moduleCode.split('\n').length;
    const entry = sourceMap.findEntry(endLineIndex, Infinity);
    return {
      path:
        'originalSource' in entry ? toProjectPath(entry.originalSource) : '',
      code: moduleCode,
    };
  });
  return {paths: sourceMap.payload.sources.map(toProjectPath), modules};
}

/** Builds the release bundle of `platform` as readable JavaScript. */
export function buildBundle(
  platform: Platform,
  outputDirectory: string,
): Bundle {
  runExpo(
    'export',
    '--platform',
    platform,
    '--output-dir',
    outputDirectory,
    '--no-bytecode',
    '--no-minify',
    '--source-maps',
  );
  const readOutput = (path: string) =>
    readFileSync(join(outputDirectory, path), 'utf8');
  const bundlePath = JSON.parse(readOutput('metadata.json')).fileMetadata[
    platform
  ].bundle;
  return parseBundle(readOutput(bundlePath), readOutput(`${bundlePath}.map`));
}

/** Throws if the Hermes compiler rejects the bundle, as it does for unsupported syntax or regular expression flags. */
export function compileBytecode(
  platform: Platform,
  outputDirectory: string,
): void {
  runExpo('export', '--platform', platform, '--output-dir', outputDirectory);
}

export function findDevelopmentFiles({paths}: Bundle): string[] {
  return paths.filter(path =>
    /^(dev|test|bench)\/|^(src|packages)\/.*(\/testing\/|\.test\.)/.test(path),
  );
}
