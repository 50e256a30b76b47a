import type {Database} from '../../database/database';
import {saveServerOffset} from '../../database/profileRepository';
import type {Clock} from '../../platform/clock';

/** The server's time, estimated from the device's clock, so that a wrong clock cannot decide a merge. */
export interface ServerClock {
  /** The time to stamp on a write, in milliseconds since the Unix epoch. */
  getTimestamp(): number;
  /** Runs a request, and corrects the estimate by the `serverTime` of its response. */
  calibrateClock<Response extends {serverTime: number}>(
    sendRequest: () => Promise<Response>,
  ): Promise<Response>;
}

export function createServerClock(
  clock: Clock,
  database: Database,
  storedOffsetMs: number,
): ServerClock {
  let offsetMs = storedOffsetMs;
  return {
    getTimestamp: () => clock.getTime() + offsetMs,
    async calibrateClock(sendRequest) {
      const requestTime = clock.getTime();
      const response = await sendRequest();
      // The server read its clock somewhere between request and response. Clamping to that range keeps a good offset
      // when the response was delayed, or the app was suspended before it could handle it.
      const clampedOffsetMs = Math.max(
        response.serverTime - clock.getTime(),
        Math.min(offsetMs, response.serverTime - requestTime),
      );
      if (clampedOffsetMs !== offsetMs) {
        await database.runTransaction(transaction =>
          saveServerOffset(transaction, clampedOffsetMs),
        );
        offsetMs = clampedOffsetMs;
      }
      return response;
    },
  };
}
