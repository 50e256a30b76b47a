import {
  CachesDirectoryPath,
  readdir,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import {deleteIfExists} from './fileSystem';

/** The names that react-native-image-picker gives its copies: a prefix on Android, and a UUID on iOS. */
const IMAGE_COPY_PATTERN =
  /^(rn_image_picker_lib_temp_|[\dA-F-]{36}\.(jpg|png|gif)$)/;

/**
 * The pickers copy each file with its location metadata, and never delete the copy. Call this before the first pick,
 * when no import can be reading one.
 */
export async function deletePickerCopies(): Promise<void> {
  const imagePaths = (await readdir(TemporaryDirectoryPath))
    .filter(name => IMAGE_COPY_PATTERN.test(name))
    .map(name => `${TemporaryDirectoryPath}/${name}`);
  await Promise.all(
    [`${CachesDirectoryPath}/DocumentPicker`, ...imagePaths].map(
      deleteIfExists,
    ),
  );
}
