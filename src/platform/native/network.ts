import NetInfo from '@react-native-community/netinfo';
import {createEmitter} from '../../utils/emitter';
import type {NetworkMonitor} from '../network';

export function createNetworkMonitor(): NetworkMonitor {
  // The reachability test would poll a Google server.
  NetInfo.configure({reachabilityShouldRun: () => false});

  const changes = createEmitter<boolean>();
  let isConnected = true;
  NetInfo.addEventListener(state => {
    const wasConnected = isConnected;
    // An unknown state counts as connected, so that requests are attempted.
    isConnected = state.isConnected ?? true;
    if (isConnected !== wasConnected) {
      changes.emit(isConnected);
    }
  });
  return {isConnected: () => isConnected, subscribe: changes.subscribe};
}
