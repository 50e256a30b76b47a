/** The share queue in IndexedDB. The dev panel replaces the system share menu. */
import {createStore, del, entries, set} from 'idb-keyval';
import type {IncomingShares} from '../../src/platform/incomingShares';
import {createEmitter} from '../../src/utils/emitter';
import {toExternalFile} from './filePicker';

interface StoredShare {
  text: string;
  files: File[];
}

const store = createStore('incomingShares', 'shares');
const shareArrivals = createEmitter();

export async function enqueueShare(share: StoredShare): Promise<void> {
  // IndexedDB lists entries in key order.
  await set(`${Date.now()}-${crypto.randomUUID()}`, share, store);
  shareArrivals.emit();
}

export const incomingShares: IncomingShares = {
  getPendingShares: async () =>
    (await entries<string, StoredShare>(store)).map(([id, {text, files}]) => ({
      id,
      text,
      files: files.map(toExternalFile),
    })),
  acknowledgeShare: id => del(id, store),
  subscribe: shareArrivals.subscribe,
};
