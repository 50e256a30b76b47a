import {
  cpSync,
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  symlinkSync,
} from 'node:fs';
import {join, normalize} from 'node:path';
import {PROJECT_DIRECTORY, runCommand, runExpo} from './project';

const PREBUILD_INPUTS = [
  '.env',
  'app.config.ts',
  'assets/images',
  'package.json',
  'plugins',
  'react-native.config.js',
  'targets',
];

/** Prebuild writes the widget's color assets into targets/. */
const PREBUILD_OUTPUTS = ['ios', 'android', 'targets'];

/** Each prebuild gives some Xcode objects random identifiers, which also determine their order in the file. */
function normalizeXcodeProject(content: string): string {
  return content
    .replace(/\b[0-9A-FX]{24}\b/g, '')
    .split('\n')
    .sort()
    .join('\n');
}

function readComparableContent(path: string): string | null {
  if (!existsSync(path)) {
    return null;
  }
  const content = readFileSync(path, 'latin1');
  return path.endsWith('.pbxproj') ? normalizeXcodeProject(content) : content;
}

/** Runs prebuild on a copy of the project in `outputDirectory`, and returns the paths whose content differs. */
export function findOutdatedFiles(outputDirectory: string): string[] {
  for (const path of PREBUILD_INPUTS.filter(input =>
    existsSync(join(PROJECT_DIRECTORY, input)),
  )) {
    cpSync(join(PROJECT_DIRECTORY, path), join(outputDirectory, path), {
      recursive: true,
    });
  }
  symlinkSync(
    join(PROJECT_DIRECTORY, 'node_modules'),
    join(outputDirectory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', '--no-install'], outputDirectory);

  const generatedPaths = PREBUILD_OUTPUTS.flatMap(directory =>
    readdirSync(join(outputDirectory, directory), {
      recursive: true,
      encoding: 'utf8',
    }).map(path => join(directory, path)),
  ).filter(path => statSync(join(outputDirectory, path)).isFile());
  const committedPaths = runCommand('git', [
    'ls-files',
    '-z',
    ...PREBUILD_OUTPUTS,
  ])
    .split('\0')
    .filter(Boolean)
    .map(normalize);

  return [...new Set([...generatedPaths, ...committedPaths])].filter(
    path =>
      // ios/.gitignore excludes this part of the template.
      !path.includes('project.xcworkspace') &&
      readComparableContent(join(outputDirectory, path)) !==
        readComparableContent(join(PROJECT_DIRECTORY, path)),
  );
}
