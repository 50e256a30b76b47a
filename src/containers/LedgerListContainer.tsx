import {useNavigation} from '@react-navigation/native';
import {useLedgers} from '../contexts/LedgerContext';
import {useToday} from '../contexts/TodayContext';
import {useOpenNewLedger} from '../hooks/useOpenNewLedger';
import {useSyncStatusText} from '../hooks/useSyncStatusText';
import {LedgerListScreen} from '../screens/LedgerListScreen';
import {hasSucceeded} from '../store/hasSucceeded';
import {
  useCreateLedgerMutation,
  useDeleteLedgerMutation,
  useGetMonthTotalsQuery,
  useRenameLedgerMutation,
} from '../store/ledgerEndpoints';

export function LedgerListContainer() {
  const navigation = useNavigation();
  const ledgers = useLedgers();
  const syncStatusText = useSyncStatusText();
  const {data: monthTotals} = useGetMonthTotalsQuery(useToday());
  const [createLedger, creation] = useCreateLedgerMutation();
  const [renameLedger] = useRenameLedgerMutation();
  const [deleteLedger] = useDeleteLedgerMutation();
  useOpenNewLedger(creation.data);

  return (
    <LedgerListScreen
      ledgers={ledgers}
      monthTotals={monthTotals}
      syncStatusText={syncStatusText}
      onOpenJoin={() => navigation.navigate('Join')}
      onOpenLedger={ledgerId => navigation.navigate('Ledger', {ledgerId})}
      onOpenSharing={ledgerId => navigation.navigate('Sharing', {ledgerId})}
      onOpenSettings={() => navigation.navigate('Settings')}
      onCreateLedger={name => hasSucceeded(createLedger(name))}
      onRenameLedger={(ledgerId, name) =>
        hasSucceeded(renameLedger({ledgerId, name}))
      }
      onDeleteLedger={deleteLedger}
    />
  );
}
