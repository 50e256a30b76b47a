/** Lets React render and a tap on Cancel arrive between two synchronous steps. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve));
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('signal is aborted');
  }
}
