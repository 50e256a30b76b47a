import {isDataChange} from './isDataChange';
import {localApi} from './localApi';
import {serverApi} from './serverApi';
import type {StartListening} from './store';
import {updateSyncStatus} from './syncSlice';

export function addSyncListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, {account}, {account: previousAccount}) =>
      account.profileGeneration !== previousAccount.profileGeneration,
    // Also aborts the endpoints that are still running on the previous profile.
    effect(_action, {dispatch}) {
      dispatch(localApi.util.resetApiState());
      dispatch(serverApi.util.resetApiState());
    },
  });

  // Every local write ends in one of these actions, so no use case has to start a sync itself.
  startListening({
    predicate: isDataChange,
    effect: (_action, {extra}) => extra.syncClient.checkOutbox(),
  });

  startListening({
    actionCreator: localApi.util.invalidateTags,
    effect({payload: tags}, {dispatch}) {
      // A new participant has redeemed an invite.
      if (tags.includes('participant')) {
        dispatch(serverApi.util.invalidateTags(['invite']));
      }
    },
  });

  startListening({
    // The arrival of an attachment's bytes causes a sync too.
    predicate: action =>
      updateSyncStatus.match(action) && Boolean(action.payload.lastSyncedAt),
    effect(_action, {dispatch}) {
      dispatch(serverApi.util.invalidateTags(['failedRequest']));
    },
  });
}
