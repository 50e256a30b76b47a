/** Spreads a date, kind or currency that a list states once over the expenses that state none. */

export interface SharedValue<T> {
  value: T | null;
  /** The value is inherited, and the expenses on either side state different ones. */
  isContested: boolean;
}

function carryForward<T>(values: readonly (T | null)[]): (T | null)[] {
  let latest: T | null = null;
  return values.map(value => (latest = value ?? latest));
}

/**
 * A list that opens with a value states each one before its expenses, so a gap takes the previous value. Any other list
 * states them afterwards, so a gap takes the next.
 */
export function shareValues<T>(
  values: readonly (T | null)[],
): SharedValue<T>[] {
  const nextValues = carryForward([...values].reverse()).reverse();
  return carryForward(values).map((previous, index) => {
    const next = nextValues[index] ?? null;
    return {
      value: values[0] === null ? (next ?? previous) : previous,
      isContested: previous !== null && next !== null && previous !== next,
    };
  });
}
