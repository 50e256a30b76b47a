/** Finds the wording that makes a field of an expense uncertain: `split three ways`, `还没付`, `tickets for Friday`. */
import type {FlaggedField} from '../../types';
import {
  CURRENCY_CORRECTIONS,
  PARTIAL_AMOUNT_PATTERNS,
  SERVICE_TIME_PATTERNS,
} from '../../vocabulary/caveatPatterns';
import type {AmountCandidate, AmountRole} from '../candidates/types';
import {mergePhrases} from './mergePhrases';
import {hasResidualTime} from './residualTime';
import {isStatedAsSpent} from './spendingEvidence';
import type {ExpensePhrase} from './splitExpenses';

/** An amount with one of these roles already allows for a share or a discount. */
const NET_ROLES: readonly AmountRole[] = ['paid', 'correction'];

/** Of several stated days, `resolveTime` selects the day of payment. */
export function findCaveats(
  {allTokens, template}: ExpensePhrase,
  amount: AmountCandidate | undefined,
  statedDayCount: number,
): Record<FlaggedField, boolean> {
  const words = mergePhrases(allTokens, amount?.numberToken);
  return {
    amount:
      !amount ||
      !isStatedAsSpent(words, amount.numberToken) ||
      (!NET_ROLES.includes(amount.role) &&
        PARTIAL_AMOUNT_PATTERNS.test(template)),
    currency: CURRENCY_CORRECTIONS.test(template),
    occurredAt:
      (statedDayCount === 0 && hasResidualTime(words)) ||
      (statedDayCount === 1 && SERVICE_TIME_PATTERNS.test(template)),
  };
}
