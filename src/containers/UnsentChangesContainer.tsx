import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useLedgers} from '../contexts/LedgerContext';
import {useShowToast} from '../contexts/ToastContext';
import {UnsentChangesScreen} from '../screens/UnsentChangesScreen';
import {useCreateLedgerMutation} from '../store/ledgerEndpoints';
import {
  useDiscardUnsentChangesMutation,
  useReadUnsentChangesInfiniteQuery,
  useSaveUnsentChangesMutation,
} from '../store/syncEndpoints';
import type {UnsentChangeSelection} from '../types/sync';
import {canEditExpenses} from '../utils/canEditExpenses';

export function UnsentChangesContainer() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const ledgers = useLedgers();
  const changesQuery = useReadUnsentChangesInfiniteQuery();
  const [createLedger] = useCreateLedgerMutation();
  const [saveUnsentChanges] = useSaveUnsentChangesMutation();
  const [discardUnsentChanges] = useDiscardUnsentChangesMutation();

  async function saveChanges(
    selection: UnsentChangeSelection,
    targetLedgerId: string,
  ) {
    const {data: result} = await saveUnsentChanges({
      selection,
      targetLedgerId,
    });
    if (result?.hasDrafts) {
      showToast({message: t('unsentChanges.draftsMoved')});
    } else if (result?.hasComments) {
      showToast({message: t('unsentChanges.commentsMoved')});
    } else if (result) {
      showToast({message: t('chat.saved')});
    }
  }

  async function saveChangesToNewLedger(
    selection: UnsentChangeSelection,
    ledgerName: string,
  ) {
    const {data: ledgerId} = await createLedger(ledgerName);
    if (ledgerId) {
      saveChanges(selection, ledgerId);
    }
    return ledgerId !== undefined;
  }

  return (
    <UnsentChangesScreen
      changes={changesQuery.data?.pages.flatMap(page => page.items)}
      changesQuery={changesQuery}
      writableLedgers={ledgers.filter(canEditExpenses)}
      onSave={saveChanges}
      onSaveToNewLedger={saveChangesToNewLedger}
      onDiscard={discardUnsentChanges}
      onLoadMore={() =>
        changesQuery.hasNextPage && changesQuery.fetchNextPage()
      }
      onBack={navigation.goBack}
    />
  );
}
