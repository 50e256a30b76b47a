import {AccountSection} from '../components/account/AccountSection';
import {useSyncStatusText} from '../hooks/useSyncStatusText';
import {
  useDeleteAccountMutation,
  useHasDeviceOnlyDataQuery,
  useRefreshAccountQuery,
  useSignOutMutation,
  useUpdateDisplayNameMutation,
} from '../store/accountEndpoints';
import {hasSucceeded} from '../store/hasSucceeded';
import {useAppSelector} from '../store/hooks';
import {useSyncNowMutation} from '../store/syncEndpoints';
import {useSyncConsent} from './useSyncConsent';

export function AccountSettingsContainer() {
  const account = useAppSelector(state => state.account.account);
  const syncStatusText = useSyncStatusText();
  const {requireSync, consentDialog} = useSyncConsent();
  useRefreshAccountQuery(undefined, {skip: !account});
  const {data: hasDeviceOnlyData = false} = useHasDeviceOnlyDataQuery(
    undefined,
    {skip: !account},
  );
  const [syncNow] = useSyncNowMutation();
  const [updateDisplayName] = useUpdateDisplayNameMutation();
  const [signOut] = useSignOutMutation();
  const [deleteAccount] = useDeleteAccountMutation();
  return (
    <>
      <AccountSection
        account={account}
        syncStatusText={syncStatusText}
        hasDeviceOnlyData={hasDeviceOnlyData}
        onEnableSync={requireSync}
        onSyncNow={async () => (await requireSync()) && syncNow()}
        onChangeName={name => hasSucceeded(updateDisplayName(name))}
        onSignOut={() => signOut()}
        onDeleteAccount={() => deleteAccount()}
      />
      {consentDialog}
    </>
  );
}
