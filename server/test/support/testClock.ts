import type {Clock} from '../../src/clock';

interface TestClock extends Clock {
  advanceTime(durationMs: number): void;
}

/** A clock that moves only when it is advanced. */
export function createTestClock(start = '2027-01-07T06:30:00.000Z'): TestClock {
  let time = Date.parse(start);
  return {
    getTime: () => time,
    advanceTime(durationMs) {
      time += durationMs;
    },
  };
}
