/** Finds the remarks that make a field of an expense uncertain: `split three ways`, `还没付`, `tickets for Friday`. */
import type {FlaggedField} from '../../types';
import {
  CURRENCY_CORRECTIONS,
  NON_EXPENSE_PATTERNS,
  OUTCOME_MARKERS,
  PARTIAL_AMOUNT_PATTERNS,
  SERVICE_TIME_PATTERNS,
  UNRESOLVED_TIME_PATTERNS,
} from '../../vocabulary/caveatPatterns';
import type {AmountRole} from '../candidates/types';

/** An amount with one of these roles already allows for a share or a discount. */
const NET_ROLES: readonly (AmountRole | undefined)[] = ['paid', 'correction'];

function mayBeUnspent(template: string): boolean {
  const outcome = OUTCOME_MARKERS.findFirst(
    template.slice(0, template.indexOf('AMOUNT')),
  );
  const statement = template.slice(outcome?.index);
  return NON_EXPENSE_PATTERNS.some(patterns => patterns.test(statement));
}

/** `role` is that of the expense's amount. Of several stated days, `resolveTime` selects the day of payment. */
export function findCaveats(
  template: string,
  role: AmountRole | undefined,
  statedDayCount: number,
): Record<FlaggedField, boolean> {
  return {
    amount:
      mayBeUnspent(template) ||
      (!NET_ROLES.includes(role) && PARTIAL_AMOUNT_PATTERNS.test(template)),
    currency: CURRENCY_CORRECTIONS.test(template),
    occurredAt:
      (statedDayCount === 0 && UNRESOLVED_TIME_PATTERNS.test(template)) ||
      (statedDayCount === 1 && SERVICE_TIME_PATTERNS.test(template)),
  };
}
