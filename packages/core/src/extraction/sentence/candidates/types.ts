import type {CurrencyTerm} from '../../currency';
import type {Decimal} from '../../decimals';
import type {NumberToken, TokenRange} from '../tokens';

/** A number with its currency, minor units and sign. */
export interface Price extends TokenRange {
  numberToken: NumberToken;
  value: Decimal | null;
  term: CurrencyTerm | null;
  hasMinusSign: boolean;
  isUncertain: boolean;
}

/** The token types that give the amount beside them the role of the same name. */
export const CUES = [
  'total',
  'paid',
  'correction',
  'listPrice',
  'discount',
  'surcharge',
  'change',
  'unrelated',
  'conversion',
] as const;

export type Cue = (typeof CUES)[number];

/** A `plain` amount has no cue. An `included` one is a part of the amount before it. */
export type AmountRole = Cue | 'plain' | 'unitPrice' | 'included';

export interface RoleAssignment extends TokenRange {
  role: AmountRole;
  /** The count that multiplies a `unitPrice`. */
  count?: Decimal;
}

export type AmountCandidate = Price & RoleAssignment;
