import type {LedgerSummary} from '../types/ledger';
import {createRequiredContext} from '../utils/createRequiredContext';

/** Every ledger of the current user. */
export const [LedgersContext, useLedgers] =
  createRequiredContext<LedgerSummary[]>('LedgersContext');

/** The ledger that the surrounding screen belongs to. */
export const [LedgerContext, useLedger] =
  createRequiredContext<LedgerSummary>('LedgerContext');
