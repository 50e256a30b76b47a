export interface Cursor {
  /** The last version that the device has received. */
  version: number;
  /** The nonce of the ledger's head when the cursor was issued. */
  nonce: string | null;
}

const CURSOR_PATTERN =
  /^(\d{1,15})\.([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

export function formatCursor({version, nonce}: Cursor): string {
  return `${version}.${nonce}`;
}

/** A null or malformed cursor is at the start, and names no commit. */
export function parseCursor(cursor: string | null): Cursor {
  const [, version = 0, nonce = null] = cursor?.match(CURSOR_PATTERN) ?? [];
  return {version: Number(version), nonce};
}
