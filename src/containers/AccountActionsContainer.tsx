import {AccountActions} from '../components/account/AccountActions';
import {
  useDeleteAccountMutation,
  useHasDeviceOnlyDataQuery,
  useSignOutMutation,
} from '../store/accountEndpoints';
import {useAppSelector} from '../store/hooks';

export function AccountActionsContainer() {
  const {account, isSyncEnabled} = useAppSelector(state => state.account);
  const {data: hasDeviceOnlyData = false} = useHasDeviceOnlyDataQuery(
    undefined,
    {skip: !account},
  );
  const [signOut] = useSignOutMutation();
  const [deleteAccount] = useDeleteAccountMutation();
  return (
    account && (
      <AccountActions
        isSyncEnabled={isSyncEnabled}
        hasDeviceOnlyData={hasDeviceOnlyData}
        onSignOut={() => signOut()}
        onDeleteAccount={() => deleteAccount()}
      />
    )
  );
}
