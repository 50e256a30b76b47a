import {EncryptedPdfError} from '../pdfRenderer';
import {createAndroidPdfRenderer} from './androidPdfRenderer';

const VALID_URI = 'file:///invoice.pdf';
const ERROR_CODES = {
  'file:///protected.pdf': 'ERR_ENCRYPTED_PDF',
  'file:///corrupt.pdf': 'ERR_INVALID_PDF',
};

/** The system's renderer in one process of Android 8, which repeats its first error. */
function createRendererModule() {
  let code;
  return {
    async getPageCount(uri) {
      code ??= ERROR_CODES[uri];
      return code ? Promise.reject({code}) : 3;
    },
  };
}

function createProbeModule() {
  let rendererModule = createRendererModule();
  return {
    probeDocument: jest.fn(uri => rendererModule.getPageCount(uri)),
    async terminateProcess() {
      rendererModule = createRendererModule();
    },
  };
}

it.each([
  ['file:///protected.pdf', expect.any(EncryptedPdfError)],
  ['file:///corrupt.pdf', {code: 'ERR_INVALID_PDF'}],
])(
  'opens a valid PDF during and after the rejection of %s on Android 8.1',
  async (uri, expectedError) => {
    const renderer = createAndroidPdfRenderer(
      createRendererModule(),
      createProbeModule(),
      27,
    );

    const [rejected, concurrent] = await Promise.allSettled([
      renderer.openDocument(uri),
      renderer.openDocument(VALID_URI),
    ]);

    expect(rejected.reason).toEqual(expectedError);
    expect(concurrent.value.pageCount).toBe(3);
    expect((await renderer.openDocument(VALID_URI)).pageCount).toBe(3);
  },
);

it('starts no probe process on Android 9', async () => {
  const probeModule = createProbeModule();
  const renderer = createAndroidPdfRenderer(
    createRendererModule(),
    probeModule,
    28,
  );

  expect((await renderer.openDocument(VALID_URI)).pageCount).toBe(3);
  expect(probeModule.probeDocument).not.toHaveBeenCalled();
});
