import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {LedgerSummary} from '../../types/ledger';
import {BottomSheet} from '../common/BottomSheet';
import {Dialog} from '../common/Dialog';
import {ListRow} from '../common/ListRow';
import {LedgerNameDialog} from './LedgerNameDialog';

interface LedgerOptionsSheetProps {
  ledger: LedgerSummary;
  onRename(name: string): Promise<boolean>;
  onDelete(): unknown;
  onClose(): void;
}

export function LedgerOptionsSheet({
  ledger,
  onRename,
  onDelete,
  onClose,
}: LedgerOptionsSheetProps) {
  const {t} = useTranslation();
  const [dialog, setDialog] = useState<'rename' | 'delete'>();
  return (
    <BottomSheet title={ledger.name} onRequestClose={onClose}>
      <View>
        <ListRow
          icon="edit-2"
          title={t('ledgers.rename')}
          onPress={() => setDialog('rename')}
        />
        <ListRow
          isDestructive
          icon="trash-2"
          title={t('common.delete')}
          onPress={() => setDialog('delete')}
        />
      </View>
      {dialog === 'rename' && (
        <LedgerNameDialog
          currentName={ledger.name}
          onSubmit={onRename}
          onClose={onClose}
        />
      )}
      {dialog === 'delete' && (
        <Dialog
          title={t('ledgers.deleteTitle', {name: ledger.name})}
          message={t(
            ledger.isShared
              ? 'ledgers.deleteSharedMessage'
              : 'ledgers.deleteMessage',
          )}
          confirmLabel={t('common.delete')}
          confirmVariant="destructive"
          onConfirm={onDelete}
          onCancel={onClose}
        />
      )}
    </BottomSheet>
  );
}
