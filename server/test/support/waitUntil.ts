import {setTimeout as delay} from 'node:timers/promises';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 20;

/** Polls until `condition` is truthy. Unlike `vi.waitUntil`, it does not advance fake timers. */
export async function waitUntil(condition: () => unknown): Promise<void> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  while (!(await condition())) {
    await delay(POLL_INTERVAL_MS, undefined, {signal});
  }
}
