import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useLedgers} from '../contexts/LedgerContext';
import {useToday} from '../contexts/TodayContext';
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
  const {data: monthTotals} = useGetMonthTotalsQuery(useToday());
  const [createLedger, creation] = useCreateLedgerMutation();
  const [renameLedger] = useRenameLedgerMutation();
  const [deleteLedger] = useDeleteLedgerMutation();

  // A new ledger opens once the list contains it.
  const createdLedgerId = ledgers.find(({id}) => id === creation.data)?.id;
  useEffect(() => {
    if (createdLedgerId) {
      navigation.navigate('Ledger', {ledgerId: createdLedgerId});
    }
  }, [createdLedgerId, navigation]);

  return (
    <LedgerListScreen
      ledgers={ledgers}
      monthTotals={monthTotals}
      onOpenLedger={ledgerId => navigation.navigate('Ledger', {ledgerId})}
      onOpenSettings={() => navigation.navigate('Settings')}
      onCreateLedger={name => hasSucceeded(createLedger(name))}
      onRenameLedger={(ledgerId, name) =>
        hasSucceeded(renameLedger({ledgerId, name}))
      }
      onDeleteLedger={deleteLedger}
    />
  );
}
