import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {fileStorage} from './fileStorage';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../test/support/nativeFileSystem'),
);

it('stores every byte value, and returns a URI of the file', async () => {
  const bytes = Uint8Array.from({length: 256}, (_, index) => index);
  await fileStorage.writeFile('ledger/receipt/original.jpg', bytes);

  expect(await fileStorage.readFile('ledger/receipt/original.jpg')).toEqual(
    bytes,
  );
  const uri = await fileStorage.getFileUri('ledger/receipt/original.jpg');
  expect(uri).not.toContain(' ');
  expect([...readFileSync(fileURLToPath(uri))]).toEqual([...bytes]);
});

it('serializes concurrent writes, and replaces an existing file', async () => {
  await Promise.all(
    ['a/1', 'a/2', 'a/1'].map((path, index) =>
      fileStorage.writeFile(path, Uint8Array.of(index)),
    ),
  );

  expect(await fileStorage.readFile('a/1')).toEqual(Uint8Array.of(2));
  expect(await fileStorage.readFile('a/2')).toEqual(Uint8Array.of(1));
});

it('lists and deletes a directory at any depth, also when it is missing', async () => {
  for (const path of ['a/1', 'a/b/c/2', 'ab/3']) {
    await fileStorage.writeFile(path, Uint8Array.of(0));
  }
  expect(await fileStorage.listFiles('a')).toEqual(['a/1', 'a/b/c/2']);

  await fileStorage.deleteDirectory('a');
  await fileStorage.deleteDirectory('a');

  expect(await fileStorage.listFiles('a')).toEqual([]);
  expect(await fileStorage.hasFile('a/1')).toBe(false);
  expect(await fileStorage.hasFile('ab/3')).toBe(true);
});
