import {AppState} from 'react-native';
import type {StoreDependencies} from './serviceContext';

/** A thunk that starts syncing, and returns the function that stops it. */
export function runSyncClient(
  _dispatch: unknown,
  _getState: unknown,
  {syncClient}: StoreDependencies,
): () => Promise<void> {
  syncClient.setForeground(AppState.currentState !== 'background');
  const subscription = AppState.addEventListener('change', state =>
    syncClient.setForeground(state !== 'background'),
  );
  syncClient.startSync();
  return () => {
    subscription.remove();
    return syncClient.stopSync();
  };
}
