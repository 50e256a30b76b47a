import {EncryptedPdfError} from '../pdfRenderer';
import {createPdfRenderer} from './pdfRenderer';

const URI = 'file:///invoice.pdf';

it('passes the URI and the page to each native call', async () => {
  const pdfModule = {
    getPageCount: async () => 3,
    getPageSize: jest.fn(),
    renderPage: jest.fn(),
  };
  const document = await createPdfRenderer(pdfModule).openDocument(URI);
  await document.getPageSize(2);
  await document.renderPage(2, {width: 600, height: 800}, 0.85);

  expect(document.pageCount).toBe(3);
  expect(pdfModule.getPageSize).toHaveBeenCalledWith(URI, 2);
  expect(pdfModule.renderPage).toHaveBeenCalledWith(URI, 2, 600, 800, 0.85);
});

it.each([
  ['ERR_ENCRYPTED_PDF', 'an EncryptedPdfError', expect.any(EncryptedPdfError)],
  ['ERR_INVALID_PDF', 'the native error', {code: 'ERR_INVALID_PDF'}],
])('rejects after %s with %s', async (code, _name, expectedError) => {
  const renderer = createPdfRenderer({
    getPageCount: () => Promise.reject({code}),
  });

  await expect(renderer.openDocument(URI)).rejects.toEqual(expectedError);
});
