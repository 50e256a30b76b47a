import {useTranslation} from 'react-i18next';
import {usePermissions} from '../../contexts/PermissionsContext';
import {usePlatform} from '../../contexts/PlatformContext';
import {useShowToast} from '../../contexts/ToastContext';
import type {ExternalFile} from '../../platform/filePicker';

/** Each source but `pdf` needs the permission of the same name. */
const FILE_SOURCES = ['camera', 'photos', 'pdf'] as const;

export type FileSource = (typeof FILE_SOURCES)[number];
export type FilePickerControls = ReturnType<typeof useFilePicker>;

/** `pickFiles` asks for the permission, opens the system's picker, and calls `onPick` or shows why that failed. */
export function useFilePicker(
  maxPhotoCount: number,
  onPick: (files: ExternalFile[]) => void,
) {
  const {t} = useTranslation();
  const {filePicker} = usePlatform();
  const {deniedPermissions, requestPermission} = usePermissions();
  const showToast = useShowToast();
  const pickers = {
    camera: () => filePicker.takePhoto(),
    photos: () => filePicker.pickPhotos(maxPhotoCount),
    pdf: () => filePicker.pickPdfDocuments(),
  };
  return {
    sources: FILE_SOURCES.filter(
      source => source === 'pdf' || !deniedPermissions.includes(source),
    ),
    async pickFiles(source: FileSource) {
      if (source !== 'pdf' && !(await requestPermission(source))) {
        return;
      }
      const result = await pickers[source]();
      if (result.status === 'picked') {
        onPick(result.files);
      } else if (result.status === 'failed') {
        showToast({message: t(`attachments.pickerFailures.${result.failure}`)});
      }
    },
  };
}
