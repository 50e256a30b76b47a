import type {NetworkMonitor} from '../../src/platform/network';
import {createEmitter} from '../../src/utils/emitter';
import {getDevState, subscribeToDevState} from '../devState';

const isConnected = () => navigator.onLine && !getDevState().isOffline;

const connectionChanges = createEmitter<boolean>();
let wasConnected = isConnected();

function notifyListeners(): void {
  if (isConnected() !== wasConnected) {
    wasConnected = isConnected();
    connectionChanges.emit(wasConnected);
  }
}

addEventListener('online', notifyListeners);
addEventListener('offline', notifyListeners);
subscribeToDevState(notifyListeners);

export const network: NetworkMonitor = {
  isConnected,
  subscribe: connectionChanges.subscribe,
};
