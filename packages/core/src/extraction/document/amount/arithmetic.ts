/** The sums that a bill's total must satisfy: subtotal + adjustments, and tendered − change. */
import type {AmountRole} from '../vocabulary/amountLabels';
import type {LabelledAmount, Thousandths} from './labelledAmounts';

export interface Derivation {
  /** Earlier subtotals and totals that give this amount after at least one adjustment. */
  baseValues: Thousandths[];
  /** Items or subtotals precede this amount, and no choice of the adjustments leads from them to it. */
  isUnexplained: boolean;
  hasSubtotal: boolean;
}

interface PartialSum {
  value: Thousandths;
  baseValue: Thousandths;
}

/** A tax can be included and a discount already applied, so each adjustment is optional. */
const SIGNS_BY_ROLE: Partial<Record<AmountRole, bigint[]>> = {
  tax: [1n],
  includedTax: [1n],
  charge: [1n],
  tip: [1n],
  discount: [-1n],
  rounding: [1n, -1n],
};

const MAX_SECTION_COUNT = 3;
const MAX_PARTIAL_SUM_COUNT = 256;
/** Each printed part is rounded separately. */
const SUM_TOLERANCE = 10n;
const CASH_ROUNDING_TOLERANCE = 50n;

export function hasRole(
  {role}: LabelledAmount,
  ...roles: AmountRole[]
): boolean {
  return role !== null && roles.includes(role);
}

export function isTotal(amount: LabelledAmount): boolean {
  return hasRole(amount, 'total', 'taxedTotal', 'grandTotal');
}

export function isTender(amount: LabelledAmount): boolean {
  return hasRole(amount, 'paid', 'cash', 'card');
}

export function isAdjustment({role}: LabelledAmount): boolean {
  return role !== null && role in SIGNS_BY_ROLE;
}

export function sumValues(amounts: LabelledAmount[]): Thousandths {
  return amounts.reduce((sum, {value}) => sum + value, 0n);
}

/** Subtracts discounts and amounts with a minus sign, and adds the others. */
export function sumSignedValues(amounts: LabelledAmount[]): Thousandths {
  const credits = amounts.filter(
    ({hasMinusSign, role}) => hasMinusSign || role === 'discount',
  );
  return sumValues(amounts) - 2n * sumValues(credits);
}

export function compareValues(left: Thousandths, right: Thousandths): number {
  return Number(left - right);
}

function isWithin(
  left: Thousandths,
  right: Thousandths,
  tolerance: Thousandths,
): boolean {
  return left - right <= tolerance && right - left <= tolerance;
}

/** True when the two differ by no more than rounding to the smallest coin explains. */
function isRoundedFrom(value: Thousandths, exactValue: Thousandths): boolean {
  const isWhole = value % 1000n === 0n;
  return isWithin(
    value,
    exactValue,
    CASH_ROUNDING_TOLERANCE + (isWhole ? value / 500n : 0n),
  );
}

/** True when `value` is `exactValue` rounded to a coin of 0.05, which tills do also without a rounding row. */
function isCoinRounding(value: Thousandths, exactValue: Thousandths): boolean {
  return (
    value % CASH_ROUNDING_TOLERANCE === 0n &&
    exactValue % CASH_ROUNDING_TOLERANCE !== 0n &&
    isWithin(value, exactValue, CASH_ROUNDING_TOLERANCE)
  );
}

function isResultOf(amount: LabelledAmount, sum: PartialSum): boolean {
  const {value} = amount;
  // A total plus its own net and tax is twice the total, which is also a common cash tender.
  if (
    sum.baseValue <= 0n ||
    value === sum.baseValue ||
    value === 2n * sum.baseValue
  ) {
    return false;
  }
  return sum.value === sum.baseValue
    ? (isTotal(amount) || amount.role === 'paid') &&
        isCoinRounding(value, sum.value)
    : isWithin(sum.value, value, SUM_TOLERANCE);
}

function applyAdjustment(
  partialSums: PartialSum[],
  {role, value, hasMinusSign}: LabelledAmount,
): PartialSum[] {
  const signs =
    role === null || role === 'amount'
      ? [hasMinusSign ? -1n : 1n]
      : (SIGNS_BY_ROLE[role] ?? []);
  return value === 0n || partialSums.length > MAX_PARTIAL_SUM_COUNT
    ? []
    : signs.flatMap(sign =>
        partialSums.map(sum => ({...sum, value: sum.value + sign * value})),
      );
}

/** A bill can total its tax rates or its seats separately, and then add those totals up. */
function combineSections(
  earlierTotals: LabelledAmount[],
  total: LabelledAmount,
): PartialSum[] {
  const getSignedValue = ({value, hasMinusSign}: LabelledAmount) =>
    hasMinusSign ? -value : value;
  return earlierTotals
    .slice(-MAX_SECTION_COUNT)
    .filter(({value}) => value !== total.value)
    .flatMap(earlier =>
      [earlier, total].map(part => ({
        value: getSignedValue(earlier) + getSignedValue(total),
        baseValue: part.value,
      })),
    );
}

/** Returns how each amount of `summary` follows from the amounts above it. */
export function deriveAmounts(
  summary: LabelledAmount[],
  itemSum: Thousandths,
): Map<LabelledAmount, Derivation> {
  const derivations = new Map<LabelledAmount, Derivation>();
  const partialSums: PartialSum[] = [{value: itemSum, baseValue: itemSum}];
  const sectionTotals: LabelledAmount[] = [];
  let hasSubtotal = false;
  for (const amount of summary) {
    const {value} = amount;
    derivations.set(amount, {
      baseValues: partialSums
        .filter(sum => isResultOf(amount, sum))
        .map(sum => sum.baseValue),
      hasSubtotal,
      isUnexplained:
        partialSums.some(sum => sum.baseValue > 0n) &&
        !partialSums.some(sum => isRoundedFrom(value, sum.value)),
    });
    partialSums.push(...applyAdjustment(partialSums, amount));
    if (
      value > 0n &&
      (isTotal(amount) || hasRole(amount, 'subtotal', 'amount'))
    ) {
      partialSums.push(
        {value, baseValue: value},
        ...combineSections(sectionTotals, amount),
      );
      sectionTotals.push(amount);
      hasSubtotal ||= amount.role === 'subtotal';
    }
  }
  return derivations;
}

/** Returns what the tenders can have paid after change: each one alone, since tills repeat them, and all together. */
export function listSettledValues(summary: LabelledAmount[]): Thousandths[] {
  const tenders = summary.filter(isTender);
  const change = summary.find(amount => amount.role === 'change')?.value ?? 0n;
  // `Amount paid` restates the row of the card.
  const distinctTenders = tenders.filter(
    ({role, value}) =>
      role !== 'paid' ||
      !tenders.some(other => other.role !== 'paid' && other.value === value),
  );
  return [...tenders.map(({value}) => value), sumValues(distinctTenders)]
    .map(value => value - change)
    .filter(value => value > 0n);
}
