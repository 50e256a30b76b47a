import {existsSync, readFileSync} from 'node:fs';
import {basename} from 'node:path';
import {fileURLToPath} from 'node:url';
import Share from 'react-native-share';
import {shareSheet} from './shareSheet';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../test/support/nativeFileSystem'),
);
jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({success: true})),
}));

const getSharedPath = () => fileURLToPath(Share.open.mock.lastCall[0].url);

it('shares the appended chunks under the given file name', async () => {
  const file = await shareSheet.createFile(
    '报销 #1 100%.zip',
    'application/zip',
  );
  await file.appendBytes(Uint8Array.of(1, 2));
  await file.appendBytes(Uint8Array.of(0, 3, 4, 0).subarray(1, 3));

  await file.shareFile();
  expect(basename(getSharedPath())).toBe('报销 #1 100%.zip');
  expect([...readFileSync(getSharedPath())]).toEqual([1, 2, 3, 4]);
});

it('deletes the previous file, whose late deleteFile call does not affect the new one', async () => {
  const firstFile = await shareSheet.createFile('a.zip', 'application/zip');
  await firstFile.shareFile();
  const firstPath = getSharedPath();

  const secondFile = await shareSheet.createFile('a.zip', 'application/zip');
  expect(existsSync(firstPath)).toBe(false);

  await firstFile.deleteFile();
  await secondFile.shareFile();
  expect(existsSync(getSharedPath())).toBe(true);
});

it('resolves when the sheet is dismissed', async () => {
  Share.open.mockResolvedValueOnce({success: false, dismissedAction: true});

  await expect(shareSheet.shareText('Join')).resolves.toBeUndefined();
  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'Join',
    failOnCancel: false,
  });
});
