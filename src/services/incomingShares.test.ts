import {createTestChat} from '../../test/support/testChat';
import {importShare, listPendingShares} from './incomingShares';

let chat;
let queuedShares;
let acknowledgeShare;

beforeEach(async () => {
  chat = await createTestChat();
  queuedShares = [{id: 'share', text: 'business', files: chat.createPhotos(2)}];
  acknowledgeShare = jest.fn(async shareId => {
    queuedShares = queuedShares.filter(({id}) => id !== shareId);
  });
  chat.context.platform.incomingShares = {
    getPendingShares: async () => queuedShares,
    acknowledgeShare,
  };
});

async function importPendingShares() {
  for (const share of await listPendingShares(chat.context)) {
    await importShare(chat.context, {ledgerId: chat.ledgerId, share});
  }
}

async function expectOneImport() {
  expect(await chat.listItems()).toMatchObject([
    {text: 'business'},
    {kind: 'business', attachments: [{}]},
    {kind: 'business', attachments: [{}]},
  ]);
  expect(queuedShares).toEqual([]);
}

it('imports a share once when two imports of it overlap', async () => {
  await Promise.all([importPendingShares(), importPendingShares()]);
  await expectOneImport();
});

it('imports a share once when the app closes before acknowledging it', async () => {
  acknowledgeShare.mockRejectedValueOnce(new Error('closed'));
  await expect(importPendingShares()).rejects.toThrow('closed');
  await chat.restartApp();
  expect(await listPendingShares(chat.context)).toEqual([]);
  await expectOneImport();
});

it('imports a share once when the app closes between its files', async () => {
  const {fileStorage} = chat.context.platform;
  const {writeFile} = fileStorage;
  jest
    .spyOn(fileStorage, 'writeFile')
    .mockImplementationOnce(writeFile)
    .mockImplementationOnce(writeFile)
    .mockRejectedValueOnce(new Error('closed'));
  await expect(importPendingShares()).rejects.toThrow('closed');
  await chat.restartApp();
  await importPendingShares();
  await expectOneImport();
});

it('keeps a share queued when its ledger has become read-only', async () => {
  await chat.setRole('viewer');
  await expect(importPendingShares()).rejects.toThrow('errors.forbidden');
  expect(await listPendingShares(chat.context)).toHaveLength(1);
});

it('imports text as a message, also when its file is unusable', async () => {
  queuedShares = [
    {id: 'text', text: 'taxi 30 SAR', files: []},
    {
      id: 'document',
      text: 'lunch 45 SAR',
      files: [chat.createFile('menu.doc', 'menu')],
    },
  ];
  await importPendingShares();
  expect(await chat.listItems()).toMatchObject([
    {text: 'taxi 30 SAR'},
    {amount: '30.00'},
    {text: 'lunch 45 SAR'},
    {amount: '45.00'},
    {rejections: [{fileName: 'menu.doc', failure: 'unsupported'}]},
  ]);
  expect(queuedShares).toEqual([]);
});

it('splits a share with more than 20 expenses into its files and its text', async () => {
  const text = Array(20).fill('taxi 30 SAR').join('; ');
  queuedShares[0].text = text;
  await importPendingShares();
  expect(await chat.listItems()).toMatchObject([
    ...Array(2).fill({sourceMessageId: null, attachments: [{}]}),
    {text},
    ...Array(20).fill({amount: '30.00', attachments: []}),
  ]);
  expect(queuedShares).toEqual([]);
});
