import {LIMITS} from '@tallygoose/core';
import {createTestPlatform} from '../../../test/support/testPlatform';
import {recognizeAttachment} from '.';

async function recognizePages(pages) {
  const recognizeText = jest.fn(async uri => ({
    qrPayloads: [],
    ...pages[uri.match(/page-(\d+)/)[1] - 1],
  }));
  const content = await recognizeAttachment(
    createTestPlatform({textRecognizer: {recognizeText}}),
    {storageId: 'storage', ledgerId: 'ledger', attachmentId: 'receipt'},
    {mimeType: 'application/pdf', pageCount: pages.length},
  );
  return {content, recognizeText};
}

it('joins the storable text of all pages, and lists each QR payload once', async () => {
  const {content} = await recognizePages([
    {text: 'Hotel\0 folio', qrPayloads: ['first']},
    {text: ''},
    {text: 'Total  900.00', qrPayloads: ['first', 'second']},
  ]);
  expect(content).toEqual({
    text: 'Hotel folio\nTotal  900.00',
    qrPayloads: ['first', 'second'],
  });
});

it('stops at the page that exceeds the text limit', async () => {
  const {content, recognizeText} = await recognizePages(
    Array(5).fill({text: '𠮷'.repeat(12_000)}),
  );
  expect([...content.text]).toHaveLength(LIMITS.recognizedTextLength);
  expect(recognizeText).toHaveBeenCalledTimes(2);
});
