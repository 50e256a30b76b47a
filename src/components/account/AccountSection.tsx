import {LIMITS} from '@tallygoose/core';
import type {Account} from '@tallygoose/core/protocol';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DestructiveRow} from '../common/DestructiveRow';
import {IconButton} from '../common/IconButton';
import {ListRow} from '../common/ListRow';
import {ListSection} from '../common/Section';
import {TextPromptDialog} from '../common/TextPromptDialog';

interface AccountSectionProps {
  account: Account | null;
  /** Undefined while sync is off. */
  syncStatusText: string | undefined;
  hasDeviceOnlyData: boolean;
  onEnableSync(): unknown;
  onSyncNow(): unknown;
  onChangeName(name: string): Promise<boolean>;
  onSignOut(): unknown;
  onDeleteAccount(): unknown;
}

export function AccountSection({
  account,
  syncStatusText,
  hasDeviceOnlyData,
  onEnableSync,
  onSyncNow,
  onChangeName,
  onSignOut,
  onDeleteAccount,
}: AccountSectionProps) {
  const {t} = useTranslation();
  const [isEditingName, setIsEditingName] = useState(false);
  const dataState =
    syncStatusText === undefined
      ? 'local'
      : hasDeviceOnlyData
        ? 'deviceOnly'
        : 'synced';
  return (
    <>
      <ListSection title={t('account.section')}>
        {account && (
          <ListRow
            icon="user"
            title={t('account.displayName')}
            value={account.displayName || t('account.displayNameMissing')}
            onPress={() => setIsEditingName(true)}
          />
        )}
        {syncStatusText === undefined ? (
          <ListRow
            icon="cloud"
            title={t('account.turnOnSync')}
            subtitle={t('account.syncBenefit')}
            onPress={onEnableSync}
          />
        ) : (
          <ListRow
            icon="cloud"
            title={t('syncStatus.title')}
            subtitle={syncStatusText}
            trailing={
              <IconButton
                icon="refresh-cw"
                color="accent"
                label={t('account.syncNow')}
                onPress={onSyncNow}
              />
            }
          />
        )}
        {account && (
          <DestructiveRow
            icon="log-out"
            title={t('account.signOut')}
            confirmation={{
              title: t('account.signOutTitle'),
              message: t(`account.signOutMessages.${dataState}`),
              confirmLabel: t('account.signOut'),
            }}
            onConfirm={onSignOut}
          />
        )}
        {account && (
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
        )}
      </ListSection>
      {account && isEditingName && (
        <TextPromptDialog
          title={t('account.displayName')}
          label={t('account.displayName')}
          initialText={account.displayName}
          maxLength={LIMITS.displayNameLength}
          confirmLabel={t('common.save')}
          onSubmit={async name => setIsEditingName(!(await onChangeName(name)))}
          onCancel={() => setIsEditingName(false)}
        />
      )}
    </>
  );
}
