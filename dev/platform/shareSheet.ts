import {findInviteToken} from '@tallygoose/core/protocol';
import type {ShareSheet} from '../../src/platform/shareSheet';
import {openSecondDevice} from '../secondDevice';
import {showSystemPrompt} from './systemPrompt';

let downloadUrl = '';

function downloadFile(file: File): void {
  URL.revokeObjectURL(downloadUrl);
  downloadUrl = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), {
    href: downloadUrl,
    download: file.name,
  }).click();
}

/** Files are downloaded. An invite is copied, or opened on the second device. */
export const shareSheet: ShareSheet = {
  async shareText(text) {
    const choice = await showSystemPrompt(text, [
      'Open on the second device',
      'Copy',
    ]);
    if (choice === 'Copy') {
      await navigator.clipboard.writeText(text);
    } else if (choice) {
      openSecondDevice(`/invite/${findInviteToken(text)}`);
    }
  },
  async createFile(fileName, mimeType) {
    const chunks: Blob[] = [];
    return {
      async appendBytes(bytes) {
        chunks.push(new Blob([bytes.slice()]));
      },
      async shareFile() {
        downloadFile(new File(chunks, fileName, {type: mimeType}));
      },
      async deleteFile() {
        chunks.length = 0;
      },
    };
  },
};
