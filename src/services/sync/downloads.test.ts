import {createFakeServer} from '../../../test/fakeApi/fakeServer';
import {addExpense, addReceipt} from '../../../test/support/deviceRecords';
import {
  createJpegBytes,
  createPdfBytes,
} from '../../../test/support/importServices';
import {
  createSharedLedger,
  syncDevices,
} from '../../../test/support/testDevice';
import {ensureAttachmentFiles} from './downloads';

let server, owner, member, ledgerId, expense;

const listFileNames = () =>
  [...member.platform.fileStorage.files.keys()].map(path =>
    path.split('/').at(-1),
  );

beforeEach(async () => {
  server = createFakeServer();
  ({owner, member, ledgerId} = await createSharedLedger(server, 'viewer'));
  expense = await addExpense(owner, ledgerId);
});

it('downloads once for concurrent callers, derives the previews, and then works offline', async () => {
  const invoice = await addReceipt(owner, expense, {
    bytes: createPdfBytes(2),
    mimeType: 'application/pdf',
    pageCount: 2,
  });
  await syncDevices(owner, member);
  expect(listFileNames()).toEqual([]);
  server.requests.length = 0;

  await Promise.all(
    [1, 2].map(() => ensureAttachmentFiles(member.context, invoice)),
  );
  member.platform.network.setConnected(false);
  await ensureAttachmentFiles(member.context, invoice);
  expect(server.requests).toHaveLength(1);
  expect(listFileNames()).toEqual([
    'original.pdf',
    'page-1.jpg',
    'page-2.jpg',
    'thumbnail.jpg',
  ]);
});

it('reports why a receipt is missing, and succeeds on a later call', async () => {
  const receipt = await addReceipt(owner, expense, {bytes: createJpegBytes()});
  await owner.syncRecords();
  await member.syncRecords();
  await expect(ensureAttachmentFiles(member.context, receipt)).rejects.toThrow(
    'sync.errors.receiptNotUploaded',
  );
  await owner.syncAll();
  member.platform.network.setConnected(false);
  await expect(ensureAttachmentFiles(member.context, receipt)).rejects.toThrow(
    'sync.errors.offline',
  );
  member.platform.network.setConnected(true);
  await ensureAttachmentFiles(member.context, receipt);
  expect(listFileNames()).toEqual(['original.jpg', 'thumbnail.jpg']);
});

it('reports a file that is not an image', async () => {
  const receipt = await addReceipt(owner, expense);
  await syncDevices(owner, member);
  await expect(ensureAttachmentFiles(member.context, receipt)).rejects.toThrow(
    'sync.errors.receiptUnreadable',
  );
});
