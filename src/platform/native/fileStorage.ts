import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {Mutex} from 'async-mutex';
import {fromByteArray} from 'base64-js';
import type {FileStorage} from '../fileStorage';
import {deleteIfExists, readBytes, toFileUri} from './fileSystem';

/** plugins/withBackupRules.js names this directory too. */
const ROOT_DIRECTORY = `${DocumentDirectoryPath}/Attachments`;
const TEMPORARY_PATH = `${ROOT_DIRECTORY}/write.tmp`;

const resolvePath = (path: string) => `${ROOT_DIRECTORY}/${path}`;

async function listFiles(directory: string): Promise<string[]> {
  if (!(await exists(resolvePath(directory)))) {
    return [];
  }
  const entries = await readDir(resolvePath(directory));
  const pathsByEntry = await Promise.all(
    entries.map(entry => {
      const path = `${directory}/${entry.name}`;
      return entry.isDirectory() ? listFiles(path) : [path];
    }),
  );
  return pathsByEntry.flat();
}

// All writes share one temporary file, so interrupted writes cannot accumulate.
const writeMutex = new Mutex();

export const fileStorage: FileStorage = {
  writeFile: (path, bytes) =>
    writeMutex.runExclusive(async () => {
      const targetPath = resolvePath(path);
      await mkdir(targetPath.slice(0, targetPath.lastIndexOf('/')));
      await writeFile(TEMPORARY_PATH, fromByteArray(bytes), 'base64');
      // On iOS, moveFile does not replace an existing file.
      await deleteIfExists(targetPath);
      await moveFile(TEMPORARY_PATH, targetPath);
    }),
  readFile: path => readBytes(resolvePath(path)),
  hasFile: path => exists(resolvePath(path)),
  listFiles,
  getFileUri: async path => toFileUri(resolvePath(path)),
  deleteDirectory: path => deleteIfExists(resolvePath(path)),
};
