export abstract class Clock {
  /** Milliseconds since the Unix epoch. */
  abstract getTime(): number;
}

export const systemClock: Clock = {getTime: () => Date.now()};
