import {useEffect} from 'react';
import {useLedgers} from '../contexts/LedgerContext';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {updateSettings} from '../store/settingsSlice';
import type {LedgerSummary} from '../types/ledger';

/** The ledger that was opened last, if it still exists. */
export function useLastLedger(): LedgerSummary | undefined {
  const lastLedgerId = useAppSelector(state => state.settings.lastLedgerId);
  return useLedgers().find(({id}) => id === lastLedgerId);
}

export function useSaveLastLedger(ledgerId: string): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(updateSettings({lastLedgerId: ledgerId}));
  }, [dispatch, ledgerId]);
}
