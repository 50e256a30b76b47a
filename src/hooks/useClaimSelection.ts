import type {RecordKey} from '@tallygoose/core';
import {useCallback, useMemo, useState} from 'react';
import {useLedger, useLedgers} from '../contexts/LedgerContext';
import type {CheckState, ClaimControls, ClaimView} from '../types/claim';
import {canEditExpenses} from '../utils/canEditExpenses';
import {getRecordKey, includesKey} from '../utils/recordKeys';

export const ALL_CHECKED: CheckState = {
  isCheckedByDefault: true,
  toggledKeys: [],
};

/** Starts with all of the user's own pending expenses. A viewer has none in this ledger, and starts with everyone's. */
export function useClaimSelection(): ClaimControls {
  const allLedgers = useLedgers();
  const ledger = useLedger();
  const [checkState, setCheckState] = useState(ALL_CHECKED);
  const [view, setView] = useState<ClaimView>(
    canEditExpenses(ledger)
      ? {status: 'pending', ledgerId: null, authorId: ledger.userId}
      : {status: 'pending', ledgerId: ledger.id},
  );

  // Turning on sync replaces the user's id with that of the account.
  const [userId, setUserId] = useState(ledger.userId);
  if (userId !== ledger.userId) {
    setUserId(ledger.userId);
    setView({...view, authorId: view.authorId && ledger.userId});
  }

  const {ledgerId, ...conditions} = view;
  const ledgers = useMemo(
    () =>
      allLedgers.filter(candidate =>
        ledgerId === null
          ? canEditExpenses(candidate)
          : candidate.id === ledgerId,
      ),
    [allLedgers, ledgerId],
  );

  const setChecked = useCallback(
    (keys: readonly RecordKey[], isChecked: boolean) =>
      setCheckState(({isCheckedByDefault, toggledKeys}) => ({
        isCheckedByDefault,
        toggledKeys: toggledKeys
          .filter(key => !includesKey(keys, key))
          .concat(
            isChecked === isCheckedByDefault ? [] : keys.map(getRecordKey),
          ),
      })),
    [],
  );

  return {
    view,
    ledgers,
    canEdit: ledgers.every(canEditExpenses),
    selection: {
      ...checkState,
      filter: {...conditions, ledgerIds: ledgers.map(({id}) => id)},
    },
    changeView(changes) {
      setView({...view, ...changes});
      if (changes.status && changes.status !== view.status) {
        setCheckState(ALL_CHECKED);
      }
    },
    setChecked,
    setAllChecked: isCheckedByDefault =>
      setCheckState({isCheckedByDefault, toggledKeys: []}),
  };
}
