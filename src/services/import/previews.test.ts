import {imageDimensionsFromData} from 'image-dimensions';
import {
  createJpegBytes,
  createPdfBytes,
} from '../../../test/support/importServices';
import {createTestPlatform} from '../../../test/support/testPlatform';
import {
  getOriginalPath,
  getPageImagePath,
  getThumbnailPath,
} from '../attachmentPaths';
import {derivePreviews} from './previews';

const LOCATION = {
  storageId: 'storage',
  ledgerId: 'ledger',
  attachmentId: 'receipt',
};

let platform, files;
beforeEach(() => {
  platform = createTestPlatform();
  files = platform.fileStorage.files;
});

async function deriveFromDownload(bytes, mimeType, pageCount) {
  await platform.fileStorage.writeFile(
    getOriginalPath(LOCATION, mimeType),
    bytes,
  );
  await derivePreviews(platform, LOCATION, {mimeType, pageCount});
}

it('writes a smaller thumbnail and leaves the original unchanged', async () => {
  const bytes = createJpegBytes({width: 1000, height: 1600});
  await deriveFromDownload(bytes, 'image/jpeg', 1);

  const thumbnail = files.get(getThumbnailPath(LOCATION));
  expect(files.get(getOriginalPath(LOCATION, 'image/jpeg'))).toBe(bytes);
  expect(imageDimensionsFromData(thumbnail)).toEqual({
    type: 'jpeg',
    width: 500,
    height: 800,
  });
});

it('writes the page images of a PDF', async () => {
  await deriveFromDownload(createPdfBytes(), 'application/pdf', 1);
  expect([...files.keys()]).toEqual([
    getOriginalPath(LOCATION, 'application/pdf'),
    getPageImagePath(LOCATION, 'application/pdf', 0),
    getThumbnailPath(LOCATION),
  ]);
});

it('writes no thumbnail when the PDF has fewer pages than its record', async () => {
  await expect(
    deriveFromDownload(createPdfBytes(), 'application/pdf', 2),
  ).rejects.toMatchObject({failure: 'corrupt'});
  expect(files.has(getThumbnailPath(LOCATION))).toBe(false);
});
