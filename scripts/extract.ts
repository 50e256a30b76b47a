/** Reads one extraction input per line of standard input, as JSON, and writes one array of drafts per line. */
import {createInterface} from 'node:readline';
import {extractDrafts, type ExtractionInput} from '@tallygoose/core/extraction';

interface ImageInput extends Omit<ExtractionInput, 'source' | 'text'> {
  source: 'image';
  imagePath: string;
}

async function recognizeInput(input: ImageInput): Promise<ExtractionInput> {
  // Text inputs do not pay for loading Skia and ONNX Runtime.
  const {recognizeImageFile} = await import('./recognizeImageFile');
  const content = await recognizeImageFile(input.imagePath);
  return {...input, ...content, source: 'ocr'};
}

async function extractLines(): Promise<void> {
  for await (const line of createInterface({input: process.stdin})) {
    const json = line.trim();
    if (json) {
      const input: ExtractionInput | ImageInput = JSON.parse(json);
      const drafts = extractDrafts(
        input.source === 'image' ? await recognizeInput(input) : input,
      );
      process.stdout.write(`${JSON.stringify(drafts)}\n`);
    }
  }
}

extractLines();
