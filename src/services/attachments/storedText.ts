/** Fits recognized text into `ocrText`. A longer text loses its middle, because a total is usually at the end. */
import {exceedsLength, LIMITS} from '@tallygoose/core';

const OMISSION_MARKER = '\n[…]\n';

export function truncateRecognizedText(text: string): string {
  if (!exceedsLength(text, LIMITS.recognizedTextLength)) {
    return text;
  }
  const characters = Array.from(text);
  const halfLength = LIMITS.recognizedTextLength / 2;
  return [
    characters.slice(0, halfLength - OMISSION_MARKER.length).join(''),
    characters.slice(-halfLength).join(''),
  ].join(OMISSION_MARKER);
}

export function isTextTruncated(ocrText = ''): boolean {
  return ocrText.includes(OMISSION_MARKER);
}
