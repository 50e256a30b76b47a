import {
  appendFile,
  CachesDirectoryPath,
  mkdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromByteArray} from 'base64-js';
import Share, {type ShareOptions} from 'react-native-share';
import {v4 as generateUuid} from 'uuid';
import type {ShareSheet} from '../shareSheet';
import {deleteIfExists, toFileUri} from './fileSystem';

/** On Android, react-native-share can serve no private directory other than the cache. */
const OUTGOING_DIRECTORY = `${CachesDirectoryPath}/OutgoingFiles`;

async function openShareSheet(options: ShareOptions): Promise<void> {
  await Share.open({...options, failOnCancel: false});
}

export const shareSheet: ShareSheet = {
  shareText: message => openShareSheet({message}),
  async createFile(fileName, mimeType) {
    const directory = `${OUTGOING_DIRECTORY}/${generateUuid()}`;
    const path = `${directory}/${fileName}`;
    await deleteIfExists(OUTGOING_DIRECTORY);
    await mkdir(directory);
    await writeFile(path, '');
    return {
      appendBytes: bytes => appendFile(path, fromByteArray(bytes), 'base64'),
      shareFile: () => openShareSheet({url: toFileUri(path), type: mimeType}),
      deleteFile: () => deleteIfExists(directory),
    };
  },
};
