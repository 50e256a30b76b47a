import {getRetryDelayMs} from './backoff';

const MAX_RETRY_DELAY_MS = 60_000;

export interface LoopSignals {
  /** Aborts when the loop is stopped. */
  stopSignal: AbortSignal;
  /** Aborts when there is new work, or the loop is stopped. An iteration then ends any waiting. */
  wakeSignal: AbortSignal;
}

export interface RetryLoop {
  /** Makes the next iteration start without delay, as soon as the current one has finished its work. */
  wakeLoop(): void;
  /** Resolves when the last iteration has ended. */
  stopLoop(): Promise<void>;
}

/** Resolves when `signal` aborts, or after `timeoutMs` if that is given. */
export function waitForAbort(
  signal: AbortSignal,
  timeoutMs?: number,
): Promise<void> {
  return new Promise(resolve => {
    const timer =
      timeoutMs === undefined
        ? undefined
        : setTimeout(finishWaiting, timeoutMs);
    function finishWaiting() {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    }
    signal.addEventListener('abort', finishWaiting);
    if (signal.aborted) {
      finishWaiting();
    }
  });
}

/** Repeats `runIteration`, one at a time, and backs off after each rejection. */
export function startRetryLoop(
  runIteration: (signals: LoopSignals) => Promise<void>,
): RetryLoop {
  const stopController = new AbortController();
  let wakeController = new AbortController();

  async function runLoop() {
    let failureCount = 0;
    while (!stopController.signal.aborted) {
      wakeController = new AbortController();
      const wakeSignal = wakeController.signal;
      try {
        await runIteration({stopSignal: stopController.signal, wakeSignal});
        failureCount = 0;
      } catch {
        await waitForAbort(
          wakeSignal,
          getRetryDelayMs(failureCount + 1, MAX_RETRY_DELAY_MS),
        );
        failureCount = wakeSignal.aborted ? 0 : failureCount + 1;
      }
    }
  }

  const completion = runLoop();
  return {
    wakeLoop: () => wakeController.abort(),
    stopLoop() {
      stopController.abort();
      wakeController.abort();
      return completion;
    },
  };
}
