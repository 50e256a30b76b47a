import {DocumentDirectoryPath, pathForGroup} from '@dr.pogodin/react-native-fs';
import {Mutex} from 'async-mutex';
import {ToastAndroid} from 'react-native';
import ReceiveSharingIntent from 'react-native-receive-sharing-intent';
import {i18n} from '../../i18n';
import {createEmitter} from '../../utils/emitter';
import {subscribeToForeground} from '../../utils/subscribeToForeground';
import type {IncomingShares} from '../incomingShares';
import {deleteShare, enqueueShare, listShares} from './shareQueue';

/** One file, or the text, of an Android share intent. The library declares no type for it. */
interface SharedItem {
  contentUri?: string | null;
  fileName?: string | null;
  mimeType?: string | null;
  text?: string | null;
  /** Replaces `text` when that starts with `http`. */
  weblink?: string | null;
}

const getQueueDirectory = (parentDirectory: string) =>
  `${parentDirectory}/IncomingShares`;

function createQueueReader(
  getParentDirectory: () => Promise<string>,
): Omit<IncomingShares, 'subscribe'> {
  // A share must not be deleted while it is being listed.
  const queueMutex = new Mutex();
  const accessQueue = <Result>(
    operation: (queueDirectory: string) => Promise<Result>,
  ) =>
    queueMutex.runExclusive(async () =>
      operation(getQueueDirectory(await getParentDirectory())),
    );
  return {
    getPendingShares: () => accessQueue(listShares),
    acknowledgeShare: id =>
      accessQueue(queueDirectory => deleteShare(queueDirectory, id)),
  };
}

/** The share extension fills the queue. It cannot open the app, so shares are found on return to the foreground. */
export function createIosIncomingShares(appGroupId: string): IncomingShares {
  return {
    ...createQueueReader(() => pathForGroup(appGroupId)),
    subscribe: subscribeToForeground,
  };
}

/** Copies each share intent to the queue at once, because access to its URIs ends with the activity. */
export function createAndroidIncomingShares(): IncomingShares {
  const arrivals = createEmitter();

  async function enqueueItems(items: SharedItem[]) {
    const text = items
      .flatMap(item => item.text ?? item.weblink ?? [])
      .join('\n');
    const files = items.flatMap(({contentUri, fileName, mimeType = null}) =>
      // A `file:` URI would let the sender name one of this app's private files.
      contentUri?.startsWith('content://')
        ? {
            uri: contentUri,
            name: fileName ?? i18n.t('native.sharedFileName'),
            mimeType,
          }
        : [],
    );
    if (text || files.length > 0) {
      await enqueueShare(getQueueDirectory(DocumentDirectoryPath), text, files);
      arrivals.emit();
    } else if (items.length > 0) {
      showFailure();
    }
  }

  // A system toast needs no mounted screen, and an intent can arrive before there is one.
  const showFailure = () =>
    ToastAndroid.show(i18n.t('native.shareFailed'), ToastAndroid.LONG);

  ReceiveSharingIntent.getReceivedFiles(
    (items: SharedItem[]) => enqueueItems(items).catch(showFailure),
    showFailure,
  );
  return {
    ...createQueueReader(async () => DocumentDirectoryPath),
    subscribe: arrivals.subscribe,
  };
}
