import {useDebouncedCallback} from 'use-debounce';

const DELAY_MS = 400;
const OPTIONS = {maxWait: 1_000, flushOnExit: true};

/** Delays `save` until typing pauses, a second has passed, or the input unmounts. */
export function useAutosave<Arguments extends unknown[]>(
  save: (...args: Arguments) => unknown,
) {
  return useDebouncedCallback(save, DELAY_MS, OPTIONS);
}
