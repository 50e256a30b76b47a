/** A temporary file from outside the app. Its name and MIME type are the sender's claims; only its bytes are reliable. */
export interface ExternalFile {
  uri: string;
  name: string;
  mimeType: string | null;
  byteCount: number;
}

export type PickerFailure =
  'cameraUnavailable' | 'permissionDenied' | 'pickerError';

export type PickerResult =
  | {status: 'picked'; files: ExternalFile[]}
  | {status: 'cancelled'}
  | {status: 'failed'; failure: PickerFailure};

/** The system's pickers. None of them rejects. */
export interface FilePicker {
  /** Needs the `camera` permission. */
  takePhoto(): Promise<PickerResult>;
  pickPhotos(maximumCount: number): Promise<PickerResult>;
  pickPdfDocuments(): Promise<PickerResult>;
}
