import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {dependencies} from '../../package.json';
import linkingConfig from '../../react-native.config';
import {type Platform, PROJECT_DIRECTORY, runCommand} from './project';

interface ExpoModule {
  packageName: string;
  /** iOS only. */
  modules?: {class: string}[];
  /** Android only. */
  projects?: {modules: {classifier: string}[]}[];
}

function runAutolinking(command: string, platform: string) {
  return JSON.parse(
    runCommand(process.execPath, [
      require.resolve('expo/bin/autolinking'),
      command,
      '--platform',
      platform,
      '--json',
    ]),
  );
}

/** Returns the packages and the Expo module classes that a native build would link. */
function listLinkedNames(platform: Platform): string[] {
  const expoModules: ExpoModule[] = runAutolinking(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  ).modules;
  return [
    ...Object.keys(
      runAutolinking('react-native-config', platform).dependencies,
    ),
    ...expoModules.flatMap(({packageName, modules = [], projects = []}) => [
      packageName,
      ...modules.map(module => module.class),
      ...projects.flatMap(project =>
        project.modules.map(module => module.classifier),
      ),
    ]),
  ];
}

/** Returns the dependencies with native code for `platform`, less those that react-native.config.js excludes. */
function listNativePackages(platform: Platform): string[] {
  const overrides: Record<
    string,
    {platforms: Partial<Record<Platform, null>>}
  > = linkingConfig.dependencies;
  const directoryNames = platform === 'ios' ? ['ios', 'apple'] : ['android'];
  return Object.keys(dependencies).filter(
    name =>
      overrides[name]?.platforms[platform] !== null &&
      directoryNames.some(directoryName =>
        existsSync(
          join(PROJECT_DIRECTORY, 'node_modules', name, directoryName),
        ),
      ),
  );
}

/** Returns the Expo module classes that the sources under modules/ declare. A Kotlin class has its package prefix. */
function listModuleClasses(platform: Platform): string[] {
  const modulesDirectory = join(PROJECT_DIRECTORY, 'modules');
  return readdirSync(modulesDirectory, {recursive: true, encoding: 'utf8'})
    .filter(path => path.endsWith(platform === 'ios' ? '.swift' : '.kt'))
    .flatMap(path => {
      const source = readFileSync(join(modulesDirectory, path), 'utf8');
      const className = source.match(/class (\w+) ?: Module\b/)?.[1];
      const packageName = source.match(/^package (\S+)/m)?.[1];
      return className
        ? [packageName, className].filter(Boolean).join('.')
        : [];
    });
}

export function findUnlinkedModules(platform: Platform): string[] {
  const linkedNames = listLinkedNames(platform);
  return [
    ...listNativePackages(platform),
    ...listModuleClasses(platform),
  ].filter(name => !linkedNames.includes(name));
}
