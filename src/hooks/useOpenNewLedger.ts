import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useLedgers} from '../contexts/LedgerContext';

/** Opens a ledger that was just created or joined, as soon as the list of ledgers contains it. */
export function useOpenNewLedger(newLedgerId: string | undefined): void {
  const navigation = useNavigation();
  const ledgerId = useLedgers().find(({id}) => id === newLedgerId)?.id;
  useEffect(() => {
    if (ledgerId) {
      navigation.reset({
        index: 1,
        routes: [{name: 'LedgerList'}, {name: 'Ledger', params: {ledgerId}}],
      });
    }
  }, [ledgerId, navigation]);
}
