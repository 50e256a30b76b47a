/** react-native-fs on a temporary directory. Where iOS and Android differ, it follows the stricter one. */
import {existsSync, mkdtempSync} from 'node:fs';
import * as fs from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {afterEach} from '@jest/globals';

// The space shows whether paths are encoded in URIs, and only there.
const rootDirectory = mkdtempSync(join(tmpdir(), 'app container-'));
afterEach(() => fs.rm(rootDirectory, {recursive: true, force: true}));

export const DocumentDirectoryPath = `${rootDirectory}/Documents`;
export const CachesDirectoryPath = `${rootDirectory}/Caches`;
export const TemporaryDirectoryPath = `${rootDirectory}/tmp`;

/** What Android's content providers serve, by URI. */
export const contentByUri = new Map<string, string>();

export const {appendFile, readdir, stat, writeFile} = fs;
export const exists = async (path: string) => existsSync(path);
export const mkdir = (path: string) => fs.mkdir(path, {recursive: true});
export const pathForGroup = async (groupId: string) =>
  `${rootDirectory}/${groupId}`;
export const read = async (
  path: string,
  length: number,
  position: number,
  encoding: BufferEncoding,
) => (await fs.readFile(path)).toString(encoding, position, position + length);
export const readFile = (path: string, encoding: BufferEncoding = 'utf8') =>
  fs.readFile(path, encoding);
export const unlink = (path: string) => fs.rm(path, {recursive: true});

export async function copyFile(contentUri: string, targetPath: string) {
  const content = contentByUri.get(contentUri);
  if (content === undefined) {
    throw new Error(`No content provider serves ${contentUri}`);
  }
  await fs.writeFile(targetPath, content);
}

export async function moveFile(sourcePath: string, targetPath: string) {
  await fs.link(sourcePath, targetPath);
  await fs.rm(sourcePath);
}

export async function readDir(path: string) {
  const names = await fs.readdir(path);
  return Promise.all(
    names.map(async name =>
      Object.assign(await fs.stat(join(path, name)), {name}),
    ),
  );
}
