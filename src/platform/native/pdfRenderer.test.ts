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
  ['ERR_ENCRYPTED_PDF', true],
  ['ERR_INVALID_PDF', false],
])('distinguishes %s from other failures', async (code, isEncrypted) => {
  const renderer = createPdfRenderer({
    getPageCount: () => Promise.reject({code}),
  });
  const error = await renderer.openDocument(URI).catch(reason => reason);
  expect(error instanceof EncryptedPdfError).toBe(isEncrypted);
});
