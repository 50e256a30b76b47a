import {
  CachesDirectoryPath,
  mkdir,
  readdir,
  TemporaryDirectoryPath,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {deletePickerCopies} from './pickerCopies';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../test/support/nativeFileSystem'),
);

async function createFiles(directory, names) {
  await mkdir(directory);
  await Promise.all(names.map(name => writeFile(`${directory}/${name}`, '')));
}

it('deletes the copies of picked photos and PDFs, and no other file', async () => {
  await createFiles(TemporaryDirectoryPath, [
    'rn_image_picker_lib_temp_0f8fad5b-d9cb-469f-a165-70867728950e.heic',
    '0F8FAD5B-D9CB-469F-A165-70867728950E.jpg',
    'ExponentAsset-0f8fad5b.png',
  ]);
  await createFiles(`${CachesDirectoryPath}/DocumentPicker`, ['folio.pdf']);
  await createFiles(`${CachesDirectoryPath}/OutgoingFiles`, ['claim.zip']);

  await deletePickerCopies();

  expect(await readdir(TemporaryDirectoryPath)).toEqual([
    'ExponentAsset-0f8fad5b.png',
  ]);
  expect(await readdir(CachesDirectoryPath)).toEqual(['OutgoingFiles']);
});
