import {mkdirSync, readdirSync, writeFileSync} from 'node:fs';
import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';
import {ImageManipulator} from 'expo-image-manipulator';
import {externalFiles} from './externalFiles';
import {toFileUri} from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../test/support/nativeFileSystem'),
);
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {manipulate: jest.fn()},
  SaveFormat: {JPEG: 'jpeg', PNG: 'png'},
}));

function writeCacheFile(name, bytes) {
  mkdirSync(CachesDirectoryPath, {recursive: true});
  writeFileSync(`${CachesDirectoryPath}/${name}`, Buffer.from(bytes));
  return toFileUri(`${CachesDirectoryPath}/${name}`);
}

function stubManipulator() {
  const image = {
    width: 3000,
    height: 4000,
    saveAsync: jest.fn(async () => ({uri: writeCacheFile('output', [7, 8])})),
    release: jest.fn(),
  };
  const context = {
    renderAsync: jest.fn(async () => image),
    resize: jest.fn(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return {context, image};
}

it.each([
  [[1, 2, 255], 2, [1, 2]],
  [[1, 2, 255], 10, [1, 2, 255]],
  [[], 10, []],
])(
  'reads %j up to %d bytes from a percent-encoded URI',
  async (bytes, maxByteCount, expectedBytes) => {
    const uri = writeCacheFile('发票 100%.pdf', bytes);
    expect([...(await externalFiles.readFile(uri, maxByteCount))]).toEqual(
      expectedBytes,
    );
  },
);

it.each([
  [1, []],
  [0.7, [2100]],
  [0.2, [1500, 750, 600]],
])(
  'reaches scale %d in steps of at most one half',
  async (scale, expectedWidths) => {
    const {context} = stubManipulator();
    await externalFiles.transcodeImage('file:///photo.heic', {
      format: 'jpeg',
      scale,
      quality: 0.85,
    });
    expect(context.resize.mock.calls.map(([{width}]) => width)).toEqual(
      expectedWidths,
    );
  },
);

it('returns the encoded bytes and frees the bitmaps and the temporary file', async () => {
  const {context, image} = stubManipulator();
  const bytes = await externalFiles.transcodeImage('file:///logo.webp', {
    format: 'png',
    scale: 1,
    quality: 0.85,
  });

  expect([...bytes]).toEqual([7, 8]);
  expect(image.saveAsync).toHaveBeenCalledWith({format: 'png', compress: 0.85});
  expect(image.release).toHaveBeenCalledTimes(
    context.renderAsync.mock.calls.length,
  );
  expect(context.release).toHaveBeenCalledTimes(1);
  expect(readdirSync(CachesDirectoryPath)).toEqual([]);
});
