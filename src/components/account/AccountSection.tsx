import {LIMITS} from '@tallygoose/core';
import type {Account} from '@tallygoose/core/protocol';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../common/IconButton';
import {ListRow} from '../common/ListRow';
import {ListSection} from '../common/Section';
import {TextPromptDialog} from '../common/TextPromptDialog';

interface AccountSectionProps {
  account: Account | null;
  /** Undefined while sync is off. */
  syncStatusText: string | undefined;
  onEnableSync(): unknown;
  onSyncNow(): unknown;
  onChangeName(name: string): Promise<boolean>;
}

export function AccountSection({
  account,
  syncStatusText,
  onEnableSync,
  onSyncNow,
  onChangeName,
}: AccountSectionProps) {
  const {t} = useTranslation();
  const [isEditingName, setIsEditingName] = useState(false);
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
