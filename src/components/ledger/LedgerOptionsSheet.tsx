import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {LedgerSummary} from '../../types/ledger';
import {BottomSheet} from '../common/BottomSheet';
import {DestructiveRow} from '../common/DestructiveRow';
import {ListRow} from '../common/ListRow';
import {LedgerNameDialog} from './LedgerNameDialog';
import {getSharingLabel} from './ledgerSharing';

interface LedgerOptionsSheetProps {
  ledger: LedgerSummary;
  onOpenSharing(): void;
  onRename(name: string): Promise<boolean>;
  onDelete(): unknown;
  onClose(): void;
}

export function LedgerOptionsSheet({
  ledger,
  onOpenSharing,
  onRename,
  onDelete,
  onClose,
}: LedgerOptionsSheetProps) {
  const {t} = useTranslation();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <BottomSheet title={ledger.name} onRequestClose={onClose}>
      <View>
        <ListRow
          icon="users"
          title={t('sharing.title')}
          value={getSharingLabel(t, ledger)}
          onPress={() => {
            onClose();
            onOpenSharing();
          }}
        />
        <ListRow
          icon="edit-2"
          title={t('ledgers.rename')}
          onPress={() => setIsRenaming(true)}
        />
        <DestructiveRow
          icon="trash-2"
          title={t('common.delete')}
          confirmation={{
            title: t('ledgers.deleteTitle', {name: ledger.name}),
            message: t(
              ledger.isShared
                ? 'ledgers.deleteSharedMessage'
                : 'ledgers.deleteMessage',
            ),
            confirmLabel: t('common.delete'),
          }}
          onConfirm={onDelete}
        />
      </View>
      {isRenaming && (
        <LedgerNameDialog
          currentName={ledger.name}
          onSubmit={onRename}
          onClose={onClose}
        />
      )}
    </BottomSheet>
  );
}
