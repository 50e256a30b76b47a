import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {usePlatform} from '../../contexts/PlatformContext';
import type {DataInventory} from '../../types/sync';
import {Dialog} from '../common/Dialog';
import {ListRow} from '../common/ListRow';

const BYTES_PER_MEGABYTE = 1024 * 1024;

interface EnableSyncDialogProps {
  inventory: DataInventory;
  isSignedIn: boolean;
  isBusy: boolean;
  onConfirm(): unknown;
  onCancel(): void;
}

/** Says what turning on sync uploads. */
export function EnableSyncDialog({
  inventory,
  isSignedIn,
  ...dialogProps
}: EnableSyncDialogProps) {
  const {t} = useTranslation();
  const {provider} = usePlatform().identity;
  const {ledgerCount, expenseCount, attachmentCount, attachmentByteCount} =
    inventory;
  const megabytes = Math.ceil(attachmentByteCount / BYTES_PER_MEGABYTE);
  return (
    <Dialog
      {...dialogProps}
      title={t('account.turnOnSync')}
      message={t(
        ledgerCount > 0
          ? 'account.uploadSummary'
          : 'account.emptyUploadSummary',
      )}
      confirmLabel={t(
        isSignedIn ? 'account.turnOnSync' : `account.signInWith.${provider}`,
      )}>
      {ledgerCount > 0 && (
        <View>
          <ListRow
            icon="book"
            title={t('account.inventory.ledgerCount')}
            value={String(ledgerCount)}
          />
          <ListRow
            icon="list"
            title={t('account.inventory.expenseCount')}
            value={String(expenseCount)}
          />
          <ListRow
            icon="paperclip"
            title={t('account.inventory.attachmentCount')}
            subtitle={
              megabytes > 0 ? t('account.megabytes', {megabytes}) : undefined
            }
            value={String(attachmentCount)}
          />
        </View>
      )}
    </Dialog>
  );
}
