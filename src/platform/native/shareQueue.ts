/**
 * The queue of incoming shares on disk. Each share is a directory named `<epoch milliseconds>-<UUID>`, holding
 * `<index>.data` for each file, and `manifest.json`, which is written last. A sender's file name is never part of a
 * path. On iOS, targets/share/ShareQueue.swift is the writer.
 */
import {
  copyFile,
  exists,
  mkdir,
  moveFile,
  readDir,
  readdir,
  readFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {v4 as generateUuid} from 'uuid';
import type {ExternalFile} from '../filePicker';
import type {IncomingShare} from '../incomingShares';
import {deleteIfExists, toFileUri} from './fileSystem';

type FileDescription = Pick<ExternalFile, 'name' | 'mimeType'>;

interface ShareManifest {
  text: string;
  files: FileDescription[];
}

/** A directory without a manifest is still being written, or, after this long, was abandoned by its writer. */
const INCOMPLETE_SHARE_TIMEOUT_MS = 24 * 60 * 60 * 1000;

const MANIFEST_NAME = 'manifest.json';

const getDataFileName = (index: number) => `${index}.data`;

export async function enqueueShare(
  queueDirectory: string,
  text: string,
  files: (FileDescription & {uri: string})[],
): Promise<void> {
  const directory = `${queueDirectory}/${Date.now()}-${generateUuid()}`;
  await mkdir(directory);
  for (const [index, {uri}] of files.entries()) {
    const path = `${directory}/${getDataFileName(index)}`;
    // An unreadable file is queued as an empty one, so that the import reports it by name.
    await copyFile(uri, path).catch(() => writeFile(path, ''));
  }
  const manifest: ShareManifest = {
    text,
    files: files.map(({name, mimeType}) => ({name, mimeType})),
  };
  const temporaryPath = `${directory}/manifest.tmp`;
  await writeFile(temporaryPath, JSON.stringify(manifest));
  await moveFile(temporaryPath, `${directory}/${MANIFEST_NAME}`);
}

async function readShare(
  queueDirectory: string,
  id: string,
): Promise<IncomingShare> {
  const directory = `${queueDirectory}/${id}`;
  const manifest: ShareManifest = JSON.parse(
    await readFile(`${directory}/${MANIFEST_NAME}`),
  );
  const entries = await readDir(directory);
  const files = manifest.files.map(({name, mimeType}, index) => {
    const dataFileName = getDataFileName(index);
    return {
      uri: toFileUri(`${directory}/${dataFileName}`),
      name,
      // Swift omits a property that is nil.
      mimeType: mimeType ?? null,
      byteCount: entries.find(entry => entry.name === dataFileName)?.size ?? 0,
    };
  });
  return {id, text: manifest.text, files};
}

/** Returns the complete shares, oldest first, and deletes the abandoned ones. */
export async function listShares(
  queueDirectory: string,
): Promise<IncomingShare[]> {
  await mkdir(queueDirectory);
  const shares: IncomingShare[] = [];
  for (const id of (await readdir(queueDirectory)).sort()) {
    if (await exists(`${queueDirectory}/${id}/${MANIFEST_NAME}`)) {
      shares.push(await readShare(queueDirectory, id));
    } else if (Date.now() - parseInt(id, 10) > INCOMPLETE_SHARE_TIMEOUT_MS) {
      await deleteShare(queueDirectory, id);
    }
  }
  return shares;
}

export function deleteShare(queueDirectory: string, id: string): Promise<void> {
  return deleteIfExists(`${queueDirectory}/${id}`);
}
