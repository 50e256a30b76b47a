interface Tap {
  timeMs: number;
  pageX: number;
  pageY: number;
  /** The position of a mouse click in its series. Touches have none. */
  clickCount?: number;
}

const MAX_INTERVAL_MS = 350;
const MAX_DISTANCE = 24;

/** Returns a function that records each tap and returns whether it completes a double tap. */
export function createDoubleTapDetector(): (tap: Tap) => boolean {
  let previousTap: Tap | undefined;
  return tap => {
    const isDoubleTap =
      previousTap !== undefined &&
      tap.clickCount !== 1 &&
      tap.timeMs - previousTap.timeMs < MAX_INTERVAL_MS &&
      Math.hypot(tap.pageX - previousTap.pageX, tap.pageY - previousTap.pageY) <
        MAX_DISTANCE;
    previousTap = isDoubleTap ? previousTap : tap;
    return isDoubleTap;
  };
}
