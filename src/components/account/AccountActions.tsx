import {useTranslation} from 'react-i18next';
import {DestructiveRow} from '../common/DestructiveRow';
import {ListSection} from '../common/Section';

interface AccountActionsProps {
  isSyncEnabled: boolean;
  hasDeviceOnlyData: boolean;
  onSignOut(): unknown;
  onDeleteAccount(): unknown;
}

export function AccountActions({
  isSyncEnabled,
  hasDeviceOnlyData,
  onSignOut,
  onDeleteAccount,
}: AccountActionsProps) {
  const {t} = useTranslation();
  const syncState = hasDeviceOnlyData ? 'deviceOnly' : 'synced';
  return (
    <ListSection>
      <DestructiveRow
        icon="log-out"
        title={t('account.signOut')}
        confirmation={{
          title: t('account.signOutTitle'),
          message: t(
            `account.signOutMessages.${isSyncEnabled ? syncState : 'local'}`,
          ),
          confirmLabel: t('account.signOut'),
        }}
        onConfirm={onSignOut}
      />
      <DestructiveRow
        icon="trash-2"
        title={t('account.delete')}
        confirmation={{
          title: t('account.deleteTitle'),
          message: t('account.deleteMessage'),
          confirmLabel: t('account.delete'),
        }}
        onConfirm={onDeleteAccount}
      />
    </ListSection>
  );
}
