import {useMemo, useState} from 'react';
import {useLedger, useLedgers} from '../contexts/LedgerContext';
import type {ExpenseFilter} from '../types/expenseFilter';
import type {TimelineSelection, TimelineView} from '../types/timeline';

/** Holds the state of the Timeline's controls, and combines it with `selection`. */
export function useTimelineFilter(selection: TimelineSelection | undefined) {
  const ledgers = useLedgers();
  const initialView: TimelineView = {ledgerId: useLedger().id};
  const [view, setView] = useState(initialView);
  const changeView = (changes: Partial<TimelineView>) =>
    setView(previousView => ({...previousView, ...changes}));

  // A new selection shows exactly the expenses that the other screen counted.
  const [previousSelection, setPreviousSelection] = useState(selection);
  if (selection && selection !== previousSelection) {
    setPreviousSelection(selection);
    setView(initialView);
  }

  // The chosen ledger was deleted, or access to it has ended.
  if (view.ledgerId !== null && !ledgers.some(({id}) => id === view.ledgerId)) {
    changeView(initialView);
  }

  const filter = useMemo<ExpenseFilter>(
    () => ({
      ...selection,
      ledgerIds: ledgers
        .filter(({id, isShared}) =>
          view.isFamily ? isShared : (view.ledgerId ?? id) === id,
        )
        .map(({id}) => id),
      tag: view.tag,
      searchText: view.searchText || undefined,
    }),
    [selection, ledgers, view],
  );
  return {filter, view, changeView};
}
