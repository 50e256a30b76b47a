import {jest} from '@jest/globals';
import {act} from '@testing-library/react-native';

/** Runs `action`, then advances the fake timers by `durationMs`. React commits after each `stepMs`. */
export async function runWithTimers(
  action: () => unknown,
  {durationMs, stepMs = durationMs}: {durationMs: number; stepMs?: number},
): Promise<void> {
  await act(async () => action());
  for (let timeMs = 0; timeMs < durationMs; timeMs += stepMs) {
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
  }
}
