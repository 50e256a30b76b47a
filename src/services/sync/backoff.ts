const FIRST_DELAY_MS = 1_000;

/** Doubles with each failure. Half of the delay is random, so that devices do not return all at once after an outage. */
export function getRetryDelayMs(
  failureCount: number,
  maxDelayMs: number,
): number {
  const delayMs = Math.min(
    FIRST_DELAY_MS * 2 ** (failureCount - 1),
    maxDelayMs,
  );
  return Math.round((delayMs * (1 + Math.random())) / 2);
}
