import {createTestPlatform} from '../../../test/support/testPlatform';
import {recognizeAttachment} from '.';

it('joins the storable text of all pages, and lists each QR payload once', async () => {
  const pages = [
    {text: 'Hotel\0 folio', qrPayloads: ['first']},
    {text: '', qrPayloads: []},
    {text: 'Total  900.00', qrPayloads: ['first', 'second']},
  ];
  const recognizeText = async uri => pages[uri.match(/page-(\d+)/)[1] - 1];
  const content = await recognizeAttachment(
    createTestPlatform({textRecognizer: {recognizeText}}),
    {storageId: 'storage', ledgerId: 'ledger', attachmentId: 'receipt'},
    {mimeType: 'application/pdf', pageCount: pages.length},
  );
  expect(content).toEqual({
    text: 'Hotel folio\nTotal  900.00',
    qrPayloads: ['first', 'second'],
  });
});
