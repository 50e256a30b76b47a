/** Decides what one expense cost. A stated sum is used as it is; a calculated or contested one is flagged. */
import {type Amount, negateAmount} from '../../../money';
import {
  addDecimals,
  type Decimal,
  multiplyDecimals,
  subtractDecimals,
  toAmount,
} from '../../decimals';
import type {AmountCandidate, AmountRole} from '../candidates/types';
import {getFirstClause, type Token} from '../tokens';
import {resolveSign} from './resolveSign';

interface Calculation {
  value: Decimal | null;
  isFlagged: boolean;
  /** The amount that gives the currency and the sign. */
  source?: AmountCandidate;
}

export interface ResolvedAmount extends Omit<Calculation, 'value'> {
  amount: Amount | null;
  omittedValue?: Decimal | null;
}

/** The roles that state the final sum. The last of them wins. */
const FINAL_ROLES: readonly AmountRole[] = ['correction', 'paid', 'total'];
/** The roles that a sum is calculated from, by precedence. */
const BASE_ROLES: readonly AmountRole[] = [
  'plain',
  'unitPrice',
  'listPrice',
  'surcharge',
];

function selectSource(
  amounts: readonly AmountCandidate[],
): AmountCandidate | undefined {
  if (amounts.length < 2) {
    return amounts[0];
  }
  const findRole = (role: AmountRole) =>
    amounts.find(amount => amount.role === role);
  // With change given, the sum that was handed over is not the price.
  const price = findRole('change') && (findRole('total') ?? findRole('plain'));
  return (
    price ??
    amounts.findLast(({role}) => FINAL_ROLES.includes(role)) ??
    BASE_ROLES.map(findRole).find(Boolean) ??
    amounts[0]
  );
}

function applyAdjustment(
  calculation: Calculation,
  source: AmountCandidate,
  {role, value: operand}: AmountCandidate,
): Calculation {
  const isFinal = FINAL_ROLES.includes(source.role);
  const applyOperation = (operation: typeof subtractDecimals) => ({
    value:
      calculation.value && operand && operation(calculation.value, operand),
    isFlagged: true,
  });
  if (
    (role === 'change' && source.role === 'paid') ||
    (role === 'discount' && source.role === 'listPrice')
  ) {
    return applyOperation(subtractDecimals);
  }
  if (role === 'surcharge') {
    return applyOperation(addDecimals);
  }
  const isContested =
    !isFinal &&
    (role === 'discount' || (role === source.role && operand !== source.value));
  return isContested ? {...calculation, isFlagged: true} : calculation;
}

export function calculateAmount(
  amounts: readonly AmountCandidate[],
): Calculation {
  const source = selectSource(amounts);
  if (!source) {
    return {value: null, isFlagged: true};
  }
  const {value, count, role, isUncertain} = source;
  const isFinal = FINAL_ROLES.includes(role);
  const isSpent =
    isFinal || (BASE_ROLES.includes(role) && role !== 'listPrice');
  // A final sum already covers the amounts before it, and a total also those after it.
  const adjustments = amounts.filter(amount =>
    isFinal
      ? role !== 'total' && amount.firstIndex > source.firstIndex
      : amount !== source,
  );
  const calculation = adjustments.reduce<Calculation>(
    (result, amount) => applyAdjustment(result, source, amount),
    {
      value: value && count ? multiplyDecimals(value, count) : value,
      isFlagged: isUncertain || count !== undefined || !isSpent,
    },
  );
  return {value: calculation.value, isFlagged: calculation.isFlagged, source};
}

/** True for an addition whose sum is not stated: `plus tax`, `+ 15% tip`. */
function hasUnpricedSurcharge(tokens: readonly Token[]): boolean {
  const plusIndex = tokens.findLastIndex(token => token.type === 'plus');
  return (
    plusIndex >= 0 &&
    getFirstClause(tokens.slice(plusIndex + 1)).some(
      token => token.type === 'surcharge' || token.type === 'percent',
    )
  );
}

export function resolveAmount(
  amounts: readonly AmountCandidate[],
  tokens: readonly Token[],
  template: string,
): ResolvedAmount {
  const {value, isFlagged, source} = calculateAmount(amounts);
  const amount = toAmount(value);
  if (!amount || !source) {
    return {amount: null, isFlagged: true, omittedValue: value, source};
  }
  const sign = resolveSign(source, tokens, template);
  const isIncomplete = hasUnpricedSurcharge(
    tokens.filter(token => token.start > source.numberToken.start),
  );
  return {
    amount: sign.isNegative ? negateAmount(amount) : amount,
    isFlagged: isFlagged || sign.isFlagged || isIncomplete,
    source,
  };
}
