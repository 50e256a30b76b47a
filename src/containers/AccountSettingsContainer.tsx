import {AccountSection} from '../components/account/AccountSection';
import {useSyncStatusText} from '../hooks/useSyncStatusText';
import {
  useRefreshAccountQuery,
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
  const [syncNow] = useSyncNowMutation();
  const [updateDisplayName] = useUpdateDisplayNameMutation();
  return (
    <>
      <AccountSection
        account={account}
        syncStatusText={syncStatusText}

        onEnableSync={requireSync}
        onSyncNow={async () => (await requireSync()) && syncNow()}
        onChangeName={name => hasSucceeded(updateDisplayName(name))}
      />
      {consentDialog}
    </>
  );
}
