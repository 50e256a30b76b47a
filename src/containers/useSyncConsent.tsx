import {useRef, useState} from 'react';
import {EnableSyncDialog} from '../components/account/EnableSyncDialog';
import {
  useEnableSyncMutation,
  useGetDataInventoryQuery,
  useSignInMutation,
} from '../store/accountEndpoints';
import {useAppSelector} from '../store/hooks';

/**
 * `requireSync` resolves with true once sync is on and signed in, asking for consent and for a sign-in as needed.
 * The caller renders `consentDialog`.
 */
export function useSyncConsent() {
  const {account, isSyncEnabled} = useAppSelector(state => state.account);
  const [request, setRequest] = useState<{resolve(isEnabled: boolean): void}>();
  const {data: inventory} = useGetDataInventoryQuery(undefined, {
    skip: !request,
  });
  const [signIn] = useSignInMutation();
  const [enableSync, {isLoading}] = useEnableSyncMutation();
  const attemptRef = useRef<ReturnType<typeof enableSync>>(undefined);

  const signInForSync = async () => (await signIn('sync')).data === 'signed_in';

  function closeDialog(isEnabled: boolean) {
    request?.resolve(isEnabled);
    setRequest(undefined);
  }

  async function confirmConsent() {
    attemptRef.current = enableSync();
    if ((await attemptRef.current).data === 'signed_in') {
      closeDialog(true);
    }
  }

  function cancelConsent() {
    attemptRef.current?.abort();
    closeDialog(false);
  }

  return {
    requireSync: () =>
      isSyncEnabled
        ? signInForSync()
        : new Promise<boolean>(resolve => setRequest({resolve})),
    consentDialog: request && inventory && (
      <EnableSyncDialog
        inventory={inventory}
        isSignedIn={account !== null}
        isBusy={isLoading}
        onConfirm={confirmConsent}
        onCancel={cancelConsent}
      />
    ),
  };
}
