/**
 * Streams a ZIP archive to a file, with one entry in memory at a time. JSZip needs all entries before it starts, so each
 * is given as a promise that is resolved only after the previous entry has been written.
 */
import JSZip from 'jszip';
import type {Clock} from '../../platform/clock';
import type {OutgoingFile} from '../../platform/shareSheet';
import type {ExportRequest} from '../../types/export';
import {UserError} from '../../utils/userError';
import {assertNotAborted, yieldToEventLoop} from './scheduling';

export const ARCHIVE_MIME_TYPE = 'application/zip';

export interface ArchiveEntry {
  /** Unique within the archive. */
  name: string;
  loadBytes(): Promise<Uint8Array>;
}

/** JSZip writes 32-bit offsets. */
const MAX_ARCHIVE_BYTES = 2 ** 32 - 1;

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(
    chunks.reduce((byteCount, {length}) => byteCount + length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Nothing may keep the `JSZip` or a used resolver, because either one keeps its entries' bytes. */
function createStream(entries: readonly ArchiveEntry[], date: Date) {
  const zip = new JSZip();
  const resolvers: ((bytes: Uint8Array) => void)[] = [];
  for (const {name} of entries) {
    zip.file(
      name,
      new Promise<Uint8Array>(resolve => resolvers.push(resolve)),
      {date},
    );
  }
  return {resolvers, stream: zip.generateInternalStream({type: 'uint8array'})};
}

export async function writeArchive(
  file: Pick<OutgoingFile, 'appendBytes'>,
  entries: readonly ArchiveEntry[],
  clock: Clock,
  {signal, onStateChange}: Omit<ExportRequest, 'locale'>,
): Promise<void> {
  // ZIP times are local, but JSZip writes the UTC fields of a date.
  const date = new Date(clock.getTime() + clock.getUtcOffsetMinutes() * 60_000);
  const {resolvers, stream} = createStream(entries, date);
  const chunks: Uint8Array[] = [];
  let output: {resolve(): void; reject(error: Error): void};
  stream
    .on('data', chunk => {
      chunks.push(chunk);
      output.resolve();
    })
    .on('error', error => output.reject(error))
    .resume();

  // The header holds the entry's checksum, so JSZip emits a whole entry at once, and the directory with the last one.
  async function encodeEntry(bytes: Uint8Array) {
    await new Promise<void>((resolve, reject) => {
      output = {resolve, reject};
      resolvers.shift()!(bytes);
    });
    return concatenateChunks(chunks.splice(0));
  }

  let byteCount = 0;
  for (const [completedCount, entry] of entries.entries()) {
    onStateChange({
      step: 'writing',
      completedCount,
      totalCount: entries.length,
    });
    await yieldToEventLoop();
    assertNotAborted(signal);
    const bytes = await encodeEntry(await entry.loadBytes());
    byteCount += bytes.length;
    if (byteCount > MAX_ARCHIVE_BYTES) {
      throw new UserError('exporting.errors.tooLarge');
    }
    await file.appendBytes(bytes);
  }
}
