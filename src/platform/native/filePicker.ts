import {getDocumentAsync} from 'expo-document-picker';
import {
  type ErrorCode,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import type {
  ExternalFile,
  FilePicker,
  PickerFailure,
  PickerResult,
} from '../filePicker';

const FAILURES_BY_CODE: Record<ErrorCode, PickerFailure> = {
  camera_unavailable: 'cameraUnavailable',
  permission: 'permissionDenied',
  others: 'pickerError',
};

const PICKER_ERROR: PickerResult = {status: 'failed', failure: 'pickerError'};

function convertImageResponse({
  didCancel,
  errorCode,
  assets = [],
}: ImagePickerResponse): PickerResult {
  if (didCancel) {
    return {status: 'cancelled'};
  }
  if (errorCode) {
    return {status: 'failed', failure: FAILURES_BY_CODE[errorCode]};
  }
  const files = assets.flatMap<ExternalFile>(
    ({uri, fileName, type, fileSize}) =>
      uri
        ? {
            uri,
            name: fileName ?? '',
            mimeType: type ?? null,
            byteCount: fileSize ?? 0,
          }
        : [],
  );
  return files.length > 0 ? {status: 'picked', files} : PICKER_ERROR;
}

async function pickPdfDocuments(): Promise<PickerResult> {
  const {canceled, assets} = await getDocumentAsync({
    type: 'application/pdf',
    multiple: true,
  });
  if (canceled) {
    return {status: 'cancelled'};
  }
  const files = assets.map(({uri, name, mimeType, size}) => ({
    uri,
    name,
    mimeType: mimeType ?? null,
    byteCount: size ?? 0,
  }));
  return {status: 'picked', files};
}

export const filePicker: FilePicker = {
  takePhoto: () =>
    launchCamera({mediaType: 'photo', presentationStyle: 'fullScreen'}).then(
      convertImageResponse,
      () => PICKER_ERROR,
    ),
  pickPhotos: selectionLimit =>
    launchImageLibrary({
      mediaType: 'photo',
      selectionLimit,
      presentationStyle: 'pageSheet',
      // The import re-encodes every image, so a conversion by the picker would only cost time and quality.
      assetRepresentationMode: 'current',
    }).then(convertImageResponse, () => PICKER_ERROR),
  pickPdfDocuments: () => pickPdfDocuments().catch(() => PICKER_ERROR),
};
