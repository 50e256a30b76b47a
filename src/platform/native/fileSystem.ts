import {exists, readFile, unlink} from '@dr.pogodin/react-native-fs';
import {toByteArray} from 'base64-js';

export function toFileUri(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

/** react-native-fs does not percent-decode URIs. */
export function toFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

export async function readBytes(absolutePath: string): Promise<Uint8Array> {
  return toByteArray(await readFile(absolutePath, 'base64'));
}

/** Deletes a file, or a directory with its content. */
export async function deleteIfExists(absolutePath: string): Promise<void> {
  try {
    await unlink(absolutePath);
  } catch (error) {
    if (await exists(absolutePath)) {
      throw error;
    }
  }
}
