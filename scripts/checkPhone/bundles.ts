import assert from 'node:assert';
import {readFileSync} from 'node:fs';
import {SourceMap, type SourceMapping} from 'node:module';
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

/** Returns the source of the last mapped line in the range. JSON and assets have no mapped line. */
function findSource(
  sourceMap: SourceMap,
  startLineIndex: number,
  lineCount: number,
): string | undefined {
  for (
    let index = startLineIndex + lineCount - 1;
    index >= startLineIndex;
    index--
  ) {
    const entry: Partial<SourceMapping> = sourceMap.findEntry(index, Infinity);
    if (entry.generatedLine === index && entry.originalSource) {
      return entry.originalSource;
    }
  }
}

export function readBundle(bundlePath: string): Bundle {
  const bundleCode = readFileSync(bundlePath, 'utf8');
  const sourceMap = new SourceMap(
    JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')),
  );
  let lineIndex = 0;
  // Metro starts each module on a new line, with a call of `__d`.
  const modules = bundleCode.split(/\n(?=__d\()/).flatMap(code => {
    const lineCount = code.split('\n').length;
    const source = findSource(sourceMap, lineIndex, lineCount);
    lineIndex += lineCount;
    return source ? {path: toProjectPath(source), code} : [];
  });
  // A change of Metro's output format would otherwise pass every check with an empty module list.
  assert(
    modules.some(({path}) => path === 'App.tsx'),
    'The parsed bundle has no module with path App.tsx',
  );
  return {paths: sourceMap.payload.sources.map(toProjectPath), modules};
}

/** Builds the release bundle of `platform` as JavaScript, with a source map beside it, and returns its path. */
export function buildBundle(
  platform: Platform,
  outputDirectory: string,
): string {
  runExpo([
    'export',
    `--platform=${platform}`,
    `--output-dir=${outputDirectory}`,
    '--no-bytecode',
    '--no-minify',
    '--source-maps',
  ]);
  const metadata = JSON.parse(
    readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'),
  );
  return join(outputDirectory, metadata.fileMetadata[platform].bundle);
}

export function findDevelopmentFiles({paths}: Bundle): string[] {
  return paths.filter(path =>
    /^(dev|test|bench)\/|^(src|packages)\/.*(\/testing[/.]|\.test\.)/.test(
      path,
    ),
  );
}
