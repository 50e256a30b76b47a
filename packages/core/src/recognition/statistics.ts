export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0 for an empty array. */
export function getMean(values: readonly number[]): number {
  return getSum(values) / Math.max(1, values.length);
}

/** Returns the lower median, or 0 for an empty array. */
export function getMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((left, right) => left - right);
  return sortedValues[Math.floor((values.length - 1) / 2)] ?? 0;
}
