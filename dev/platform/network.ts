import type {NetworkMonitor} from '../../src/platform/network';
import {getDevState, subscribeToDevState} from '../devState';

const isConnected = () => navigator.onLine && !getDevState().isOffline;

const listeners = new Set<(isConnected: boolean) => void>();
let wasConnected = isConnected();

function notifyListeners(): void {
  if (isConnected() !== wasConnected) {
    wasConnected = isConnected();
    listeners.forEach(listener => listener(wasConnected));
  }
}

addEventListener('online', notifyListeners);
addEventListener('offline', notifyListeners);
subscribeToDevState(notifyListeners);

export const network: NetworkMonitor = {
  isConnected,
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
