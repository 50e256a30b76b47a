import {Skia} from '@shopify/react-native-skia';
import {LIMITS} from '@tallygoose/core';
import {imageDimensionsFromData} from 'image-dimensions';
import {
  addExifRotationAndPosition,
  createHeicHeader,
  createPngHeader,
} from '../../../test/support/imageFixtures';
import {
  createImageBytes,
  createJpegBytes,
  createPdfBytes,
} from '../../../test/support/importServices';
import {createTestPlatform} from '../../../test/support/testPlatform';
import {decodeOnWhite, readPixels} from '../../utils/images/skiaImages';
import {importAttachment, ImportError} from '.';

const LOCATION = {
  storageId: 'storage',
  ledgerId: 'ledger',
  attachmentId: 'receipt',
};
const DIRECTORY = 'storage/ledger/receipt';

let platform;
beforeEach(() => {
  platform = createTestPlatform();
});

const importBytes = (bytes, overrides = {}) =>
  importAttachment(platform, LOCATION, {
    ...platform.externalFiles.addFile(bytes),
    ...overrides,
  });
const getStoredFile = name =>
  platform.fileStorage.files.get(`${DIRECTORY}/${name}`);
const getStoredNames = () =>
  [...platform.fileStorage.files.keys()].map(path =>
    path.replace(`${DIRECTORY}/`, ''),
  );
const stubTranscoding = () =>
  jest
    .spyOn(platform.externalFiles, 'transcodeImage')
    .mockResolvedValue(createJpegBytes());

/** The left half is black. */
function createHalfBlackImage(format, background) {
  return createImageBytes(format, {width: 64, height: 32}, canvas => {
    canvas.clear(Skia.Color(background));
    canvas.drawRect(Skia.XYWHRect(0, 0, 32, 32), Skia.Paint());
  });
}

function getBrightness(bytes, x, y) {
  const {data, width} = readPixels(decodeOnWhite(Skia, bytes));
  return data[4 * (y * width + x)];
}

describe('images', () => {
  it('stores a JPEG with EXIF orientation 6 upright and without GPS data', async () => {
    const result = await importBytes(
      addExifRotationAndPosition(createHalfBlackImage('jpeg', 'white')),
    );

    expect(result).toEqual({
      mimeType: 'image/jpeg',
      pageCount: 1,
      byteSize: getStoredFile('original.jpg').length,
    });
    expect(getStoredNames()).toEqual(['original.jpg', 'thumbnail.jpg']);
    for (const bytes of getStoredNames().map(getStoredFile)) {
      expect(imageDimensionsFromData(bytes)).toEqual({
        type: 'jpeg',
        width: 32,
        height: 64,
      });
      expect([
        getBrightness(bytes, 16, 8),
        getBrightness(bytes, 16, 56),
      ]).toEqual([0, 255]);
      expect(Buffer.from(bytes).includes('Exif')).toBe(false);
    }
  });

  it.each(['png', 'webp'])(
    'stores a transparent %s as a JPEG on white',
    async format => {
      await importBytes(createHalfBlackImage(format, 'transparent'));

      const bytes = getStoredFile('original.jpg');
      expect(imageDimensionsFromData(bytes).type).toBe('jpeg');
      expect([
        getBrightness(bytes, 8, 16),
        getBrightness(bytes, 56, 16),
      ]).toEqual([0, 255]);
    },
  );

  it('transcodes a HEIC that has the MIME type of a JPEG', async () => {
    const transcodeImage = stubTranscoding();
    await importBytes(createHeicHeader(6000, 4000), {mimeType: 'image/jpg'});

    expect(transcodeImage.mock.calls[0][1]).toMatchObject({
      format: 'jpeg',
      scale: 0.5,
    });
    expect(imageDimensionsFromData(getStoredFile('original.jpg')).type).toBe(
      'jpeg',
    );
  });

  it.each([
    ['a screenshot', 1170, 2532, 1170],
    ['a photo of 108 megapixels', 12_000, 9000, 2828],
    ['a long screenshot', 1440, 16_000, 1080],
    ['an image that is too long for a JPEG', 200, 100_000, 60],
  ])('scales %s', async (_, width, height, expectedWidth) => {
    const transcodeImage = stubTranscoding();
    await importBytes(createPngHeader(width, height));
    expect(Math.round(width * transcodeImage.mock.calls[0][1].scale)).toBe(
      expectedWidth,
    );
  });

  it('shrinks an image until its JPEG is within the byte limit', async () => {
    const transcodeImage = stubTranscoding().mockResolvedValueOnce(
      new Uint8Array(LIMITS.attachmentBytes + 1),
    );
    const {byteSize} = await importBytes(createJpegBytes());

    expect(byteSize).toBeLessThan(LIMITS.attachmentBytes);
    expect(transcodeImage.mock.calls[1][1].scale).toBeLessThan(1);
  });

  it('finds the size of a JPEG behind long metadata', async () => {
    const bytes = createJpegBytes();
    const segment = Buffer.concat([
      Buffer.from('ffefffff', 'hex'),
      Buffer.alloc(0xfffd),
    ]);
    await importBytes(
      Buffer.concat([
        bytes.subarray(0, 2),
        segment,
        segment,
        segment,
        bytes.subarray(2),
      ]),
    );
    expect(getStoredNames()).toContain('thumbnail.jpg');
  });
});

describe('PDFs', () => {
  it.each(['', '\ufeff\r\n'])(
    'stores the PDF that follows %j beside its page images',
    async prefix => {
      const bytes = createPdfBytes(2);
      const result = await importBytes(
        Buffer.concat([Buffer.from(prefix), bytes]),
      );

      expect(result).toEqual({
        mimeType: 'application/pdf',
        pageCount: 2,
        byteSize: bytes.length,
      });
      expect(getStoredFile('original.pdf')).toEqual(bytes);
      expect(getStoredNames()).toEqual([
        'original.pdf',
        'page-1.jpg',
        'page-2.jpg',
        'thumbnail.jpg',
      ]);
    },
  );

  it('closes the document when a page cannot be rendered', async () => {
    const document = {
      pageCount: 1,
      getPageSize: async () => ({width: 0, height: 0}),
      close: jest.fn(),
    };
    platform.pdfRenderer.openDocument = async () => document;

    await expect(importBytes(createPdfBytes())).rejects.toMatchObject({
      failure: 'corrupt',
    });
    expect(document.close).toHaveBeenCalledTimes(1);
  });
});

describe('failures', () => {
  const oversizedPdf = Buffer.concat([
    createPdfBytes(),
    Buffer.alloc(LIMITS.attachmentBytes),
  ]);

  it.each([
    ['an empty file', [], {}, 'corrupt', undefined],
    [
      'a JPEG without a frame',
      [0xff, 0xd8, 0xff, 0xe0],
      {},
      'corrupt',
      undefined,
    ],
    ['a PNG without pixels', createPngHeader(10, 10), {}, 'corrupt', undefined],
    ['a PNG of no width', createPngHeader(0, 10), {}, 'corrupt', undefined],
    ['a truncated PDF', Buffer.from('%PDF-1.7'), {}, 'corrupt', undefined],
    ['a PDF without pages', createPdfBytes(0), {}, 'corrupt', undefined],
    ['a ZIP archive', Buffer.from('PK\x03\x04'), {}, 'unsupported', undefined],
    [
      'a ZIP archive that holds a PDF',
      Buffer.from('PK\x03\x04\0\0%PDF-1.7 /Count 1'),
      {},
      'unsupported',
      undefined,
    ],
    [
      'a video',
      Buffer.from('\0\0\0\x18ftypmp42'),
      {},
      'unsupported',
      undefined,
    ],
    [
      'a HEIC on a system without its codec',
      createHeicHeader(40, 30),
      {},
      'unsupported',
      undefined,
    ],
    [
      'a PDF with a password',
      Buffer.from('%PDF-1.7 /Encrypt'),
      {},
      'encrypted',
      undefined,
    ],
    ['a deleted file', [], {uri: 'external:deleted'}, 'unreadable', undefined],
    [
      'an oversized image',
      createPngHeader(9, 9),
      {byteCount: LIMITS.importedFileBytes + 1},
      'tooManyBytes',
      LIMITS.importedFileBytes,
    ],
    [
      'an oversized PDF of unknown size',
      oversizedPdf,
      {byteCount: 0},
      'tooManyBytes',
      LIMITS.attachmentBytes,
    ],
    [
      'a decompression bomb',
      createPngHeader(30_000, 30_000),
      {},
      'tooManyPixels',
      LIMITS.importedImagePixels,
    ],
    [
      'a PDF of 21 pages',
      createPdfBytes(21),
      {},
      'tooManyPages',
      LIMITS.pdfPageCount,
    ],
  ])(
    'rejects %s and stores nothing',
    async (_, bytes, overrides, failure, limit) => {
      const error = await importBytes(bytes, overrides).catch(reason => reason);

      expect(error).toBeInstanceOf(ImportError);
      expect(error).toMatchObject({failure, limit});
      expect(getStoredNames()).toEqual([]);
    },
  );

  it('removes the original when the storage is full, and throws no ImportError', async () => {
    const storageError = new Error('ENOSPC');
    const {writeFile} = platform.fileStorage;
    jest
      .spyOn(platform.fileStorage, 'writeFile')
      .mockImplementationOnce(writeFile)
      .mockRejectedValue(storageError);

    await expect(importBytes(createJpegBytes())).rejects.toBe(storageError);
    expect(getStoredNames()).toEqual([]);
  });
});
