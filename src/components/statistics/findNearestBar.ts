/** Returns the index of the visible bar nearest to `position`, which is 0 at the plot's left edge and 1 at its right. */
export function findNearestBar(
  values: readonly number[],
  position: number,
): number {
  const distances = values.map((value, index) =>
    value === 0 ? Infinity : Math.abs((index + 0.5) / values.length - position),
  );
  return distances.indexOf(Math.min(...distances));
}
