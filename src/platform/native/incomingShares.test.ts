import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {ToastAndroid} from 'react-native';
import ReceiveSharingIntent from 'react-native-receive-sharing-intent';
import {
  contentByUri,
  mkdir,
  pathForGroup,
  readdir,
  writeFile,
} from '../../../test/support/nativeFileSystem';
import {
  createAndroidIncomingShares,
  createIosIncomingShares,
} from './incomingShares';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../test/support/nativeFileSystem'),
);
jest.mock('react-native-receive-sharing-intent', () => ({
  getReceivedFiles: jest.fn(),
}));

const readContent = file => readFileSync(fileURLToPath(file.uri), 'utf8');

describe('on Android', () => {
  const receiveIntent = items =>
    ReceiveSharingIntent.getReceivedFiles.mock.lastCall[0](items);
  contentByUri
    .set('content://media/1', 'first')
    .set('content://media/2', 'second');

  it('keeps a share across a restart until it is acknowledged', async () => {
    const listener = jest.fn();
    createAndroidIncomingShares().subscribe(listener);
    await receiveIntent([
      {
        contentUri: 'content://media/1',
        fileName: 'taxi.jpg',
        mimeType: 'image/jpeg',
      },
      {text: '打车 30 SAR'},
    ]);
    expect(listener).toHaveBeenCalledTimes(1);

    const restartedShares = createAndroidIncomingShares();
    const shares = await restartedShares.getPendingShares();
    expect(shares).toMatchObject([
      {
        text: '打车 30 SAR',
        files: [{name: 'taxi.jpg', mimeType: 'image/jpeg', byteCount: 5}],
      },
    ]);

    await restartedShares.acknowledgeShare(shares[0].id);
    expect(await restartedShares.getPendingShares()).toEqual([]);
    expect(() => readContent(shares[0].files[0])).toThrow('ENOENT');
  });

  it("does not use the sender's file names as paths", async () => {
    const incomingShares = createAndroidIncomingShares();
    await receiveIntent(
      [1, 2].map(id => ({
        contentUri: `content://media/${id}`,
        fileName: '../../ledger.db',
      })),
    );

    const [{files}] = await incomingShares.getPendingShares();
    expect(files.map(readContent)).toEqual(['first', 'second']);
    expect(files[0].uri).not.toContain('ledger.db');
  });

  it('queues an unreadable file as empty, and keeps the others', async () => {
    const incomingShares = createAndroidIncomingShares();
    await receiveIntent([
      {contentUri: 'content://media/revoked'},
      {contentUri: 'content://media/2', fileName: 'b.pdf'},
    ]);

    const [{files}] = await incomingShares.getPendingShares();
    expect(files).toMatchObject([
      {name: 'Shared file', byteCount: 0},
      {name: 'b.pdf', byteCount: 6},
    ]);
  });

  it('keeps a text that starts with a link', async () => {
    const incomingShares = createAndroidIncomingShares();
    await receiveIntent([
      {
        contentUri: null,
        text: null,
        weblink: 'https://bank.example paid 30 SAR',
      },
    ]);

    expect(await incomingShares.getPendingShares()).toMatchObject([
      {text: 'https://bank.example paid 30 SAR', files: []},
    ]);
  });

  it('rejects a file URI with a message, and ignores an empty intent', async () => {
    const showToast = jest.spyOn(ToastAndroid, 'show').mockImplementation();
    const incomingShares = createAndroidIncomingShares();
    await receiveIntent([]);
    await receiveIntent([
      {contentUri: 'file:///data/data/app/files/SQLite/ledger.db'},
    ]);

    expect(await incomingShares.getPendingShares()).toEqual([]);
    expect(showToast).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  const getQueueDirectory = async () =>
    `${await pathForGroup('group.app')}/IncomingShares`;

  async function writeShare(id, contentByName) {
    const directory = `${await getQueueDirectory()}/${id}`;
    await mkdir(directory);
    for (const [name, content] of Object.entries(contentByName)) {
      await writeFile(`${directory}/${name}`, content);
    }
  }

  it('reads the shares of the extension, oldest first', async () => {
    await writeShare('1799000000002-A', {
      'manifest.json': '{"text":"coffee 18","files":[]}',
    });
    await writeShare('1799000000001-B', {
      '0.data': 'image',
      'manifest.json': '{"text":"","files":[{"name":"IMG_1.HEIC"}]}',
    });

    expect(
      await createIosIncomingShares('group.app').getPendingShares(),
    ).toMatchObject([
      {files: [{name: 'IMG_1.HEIC', mimeType: null, byteCount: 5}]},
      {text: 'coffee 18'},
    ]);
  });

  it('skips a share that is being written, and deletes an abandoned one', async () => {
    const recentId = `${Date.now()}-A`;
    await writeShare(recentId, {'0.data': 'partial'});
    await writeShare(`${Date.now() - 25 * 60 * 60 * 1000}-B`, {
      '0.data': 'partial',
    });

    expect(
      await createIosIncomingShares('group.app').getPendingShares(),
    ).toEqual([]);
    expect(await readdir(await getQueueDirectory())).toEqual([recentId]);
  });
});
