import {CommonActions, useNavigation, useRoute} from '@react-navigation/native';
import {useEffect} from 'react';
import {useLedgers} from '../contexts/LedgerContext';
import type {LedgerSummary} from '../types/ledger';

/**
 * Returns the ledger of a screen of the stack. When the ledger is deleted, or access to it ends, the screen closes back to
 * the Ledger list. The routes above it, such as Settings or an invite, stay open.
 */
export function useRouteLedger(ledgerId: string): LedgerSummary | undefined {
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const ledger = useLedgers().find(({id}) => id === ledgerId);
  const isMissing = ledger === undefined;
  useEffect(() => {
    if (isMissing) {
      navigation.dispatch(state => {
        const routeIndex = state.routes.findIndex(({key}) => key === routeKey);
        const routes = state.routes.filter(
          (_route, index) => index === 0 || index > routeIndex,
        );
        return CommonActions.reset({
          ...state,
          routes,
          index: routes.length - 1,
        });
      });
    }
  }, [isMissing, navigation, routeKey]);
  return ledger;
}
