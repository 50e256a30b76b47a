import type {FileStorage} from '../platform/fileStorage';

/** Overwrites files that exist in `targetDirectory`, and keeps its others. */
export async function copyDirectory(
  fileStorage: FileStorage,
  sourceDirectory: string,
  targetDirectory: string,
): Promise<void> {
  for (const path of await fileStorage.listFiles(sourceDirectory)) {
    await fileStorage.writeFile(
      targetDirectory + path.slice(sourceDirectory.length),
      await fileStorage.readFile(path),
    );
  }
}
