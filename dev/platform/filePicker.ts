import type {
  ExternalFile,
  FilePicker,
  PickerResult,
} from '../../src/platform/filePicker';

export function toExternalFile(file: File): ExternalFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type || null,
    byteCount: file.size,
  };
}

function chooseFiles(
  attributes: Partial<Pick<HTMLInputElement, 'accept' | 'capture'>>,
  maximumCount: number,
): Promise<PickerResult> {
  const input = Object.assign(document.createElement('input'), {
    ...attributes,
    type: 'file',
    multiple: maximumCount > 1,
    hidden: true,
  });
  // A detached input can be garbage collected while its chooser is open.
  document.body.append(input);
  return new Promise<PickerResult>(resolve => {
    input.onchange = input.oncancel = () => {
      const files = [...(input.files ?? [])]
        .slice(0, maximumCount)
        .map(toExternalFile);
      resolve(
        files.length > 0 ? {status: 'picked', files} : {status: 'cancelled'},
      );
    };
    input.click();
  }).finally(() => input.remove());
}

/** The browser's file chooser. It opens the camera only on a phone. */
export const filePicker: FilePicker = {
  takePhoto: () => chooseFiles({accept: 'image/*', capture: 'environment'}, 1),
  pickPhotos: maximumCount => chooseFiles({accept: 'image/*'}, maximumCount),
  pickPdfDocuments: () => chooseFiles({accept: 'application/pdf'}, Infinity),
};
