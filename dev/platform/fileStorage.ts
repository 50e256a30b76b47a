/** `FileStorage` on the origin private file system. */
import type {FileStorage} from '../../src/platform/fileStorage';
import {readBlob} from './externalFiles';

const objectUrls = new Map<string, string>();

async function openParentDirectory(path: string, options?: {create: boolean}) {
  const segments = ['files', ...path.split('/')];
  const name = segments.pop() ?? '';
  let directory = await navigator.storage.getDirectory();
  for (const segment of segments) {
    directory = await directory.getDirectoryHandle(segment, options);
  }
  return {directory, name};
}

async function openFile(path: string): Promise<File> {
  const {directory, name} = await openParentDirectory(path);
  return (await directory.getFileHandle(name)).getFile();
}

function ignoreNotFound(error: unknown): undefined {
  if (!(error instanceof DOMException && error.name === 'NotFoundError')) {
    throw error;
  }
}

function revokeObjectUrls(pathPrefix: string): void {
  for (const [path, url] of objectUrls) {
    if (path.startsWith(pathPrefix)) {
      URL.revokeObjectURL(url);
      objectUrls.delete(path);
    }
  }
}

async function listFiles(path: string): Promise<string[]> {
  const {directory} = await openParentDirectory(`${path}/`);
  const filePaths: string[] = [];
  for await (const {kind, name} of directory.values()) {
    const entryPath = `${path}/${name}`;
    filePaths.push(
      ...(kind === 'file' ? [entryPath] : await listFiles(entryPath)),
    );
  }
  return filePaths;
}

export const fileStorage: FileStorage = {
  listFiles: async path => (await listFiles(path).catch(ignoreNotFound)) ?? [],
  async writeFile(path, bytes) {
    const {directory, name} = await openParentDirectory(path, {create: true});
    const handle = await directory.getFileHandle(name, {create: true});
    await new Blob([bytes.slice()])
      .stream()
      .pipeTo(await handle.createWritable());
    revokeObjectUrls(path);
  },
  readFile: async path => readBlob(await openFile(path)),
  // An interrupted first write leaves an empty file.
  hasFile: async path =>
    Boolean((await openFile(path).catch(ignoreNotFound))?.size),
  async getFileUri(path) {
    const url =
      objectUrls.get(path) ?? URL.createObjectURL(await openFile(path));
    objectUrls.set(path, url);
    return url;
  },
  async deleteDirectory(path) {
    await openParentDirectory(path)
      .then(({directory, name}) =>
        directory.removeEntry(name, {recursive: true}),
      )
      .catch(ignoreNotFound);
    revokeObjectUrls(`${path}/`);
  },
};
