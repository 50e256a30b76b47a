import {exists, unlink} from '@dr.pogodin/react-native-fs';

export function toFileUri(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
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
