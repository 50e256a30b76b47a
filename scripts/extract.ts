/** Reads one extraction input per line of standard input, as JSON, and writes one array of drafts per line. */
import {createInterface} from 'node:readline';
import type {ExtractionInput} from '@tallygoose/core/extraction';

interface ImageInput extends Omit<ExtractionInput, 'source' | 'text'> {
  source: 'image';
  imagePath: string;
}

async function recognizeInput(input: ImageInput): Promise<ExtractionInput> {
  // Skia and ONNX Runtime are loaded for image inputs only.
  const {recognizeImageFile} = await import('./recognizeImageFile');
  const content = await recognizeImageFile(input.imagePath);
  return {...input, ...content, source: 'ocr'};
}

/** The lines of one turn of the event loop share a system call. */
function writeLine(line: string): void {
  if (!process.stdout.writableCorked) {
    process.stdout.cork();
    setImmediate(() => process.stdout.uncork());
  }
  process.stdout.write(`${line}\n`);
}

async function extractLines(): Promise<void> {
  // A static import would convert core to CommonJS, where every call between modules goes through a getter.
  const {extractDrafts} = await import('@tallygoose/core/extraction');
  let lineNumber = 0;
  for await (const line of createInterface({input: process.stdin})) {
    lineNumber++;
    const json = line.trim();
    if (!json) {
      continue;
    }
    try {
      const input: ExtractionInput | ImageInput = JSON.parse(json);
      writeLine(
        JSON.stringify(
          extractDrafts(
            input.source === 'image' ? await recognizeInput(input) : input,
          ),
        ),
      );
    } catch (cause) {
      throw new Error(`extraction failed at input line ${lineNumber}`, {cause});
    }
  }
}

// An unhandled rejection would end the process before it flushes the corked lines.
extractLines().catch(error => {
  console.error(error);
  process.exitCode = 1;
  process.stdin.destroy();
});
