import type {RecognizedContent} from '@tallygoose/core/recognition';

export interface TextRecognizer {
  /** Reads the text and the QR codes of a JPEG on the device. Concurrent calls run one at a time. */
  recognizeText(imageUri: string): Promise<RecognizedContent>;
}
