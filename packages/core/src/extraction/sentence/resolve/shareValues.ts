/** Spreads a date, kind or currency that a list states once over the expenses that state none. */

export interface SharedValue<T> {
  value: T | null;
  /** The value is inherited, and the list states different ones. */
  isContested: boolean;
}

function carryForward<T>(values: readonly (T | null)[]): (T | null)[] {
  let latest: T | null = null;
  return values.map(value => (latest = value ?? latest));
}

/**
 * Returns the value of the expense at an index. When the first expense has a value, a gap takes the previous one, and
 * otherwise the next. With `areHeadings`, each value opens a group of expenses, so none is contested.
 */
export function shareValues<T>(
  values: readonly (T | null)[],
  areHeadings: boolean,
): (index: number) => SharedValue<T> {
  const previousValues = carryForward(values);
  const nextValues =
    values[0] === null ? carryForward([...values].reverse()).reverse() : [];
  const areDifferent = previousValues.some(
    value => value !== null && value !== previousValues.at(-1),
  );
  return index => ({
    value: nextValues[index] ?? previousValues[index] ?? null,
    isContested: values[index] === null && areDifferent && !areHeadings,
  });
}
