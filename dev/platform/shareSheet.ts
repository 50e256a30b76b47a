import type {ShareSheet} from '../../src/platform/shareSheet';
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

/** Files are downloaded. Text can be copied. */
export const shareSheet: ShareSheet = {
  async shareText(text) {
    if (!(await showSystemPrompt(text, ['Copy']))) {
      return 'dismissed';
    }
    await navigator.clipboard.writeText(text);
    return 'shared';
  },
  async createFile(fileName, mimeType) {
    const chunks: Blob[] = [];
    return {
      async appendBytes(bytes) {
        chunks.push(new Blob([bytes.slice()]));
      },
      async shareFile() {
        downloadFile(new File(chunks, fileName, {type: mimeType}));
        return 'shared';
      },
      async deleteFile() {
        chunks.length = 0;
      },
    };
  },
};
