import type {Clock} from '../clock';

/** Implemented in modules/device-time-zone. */
type DeviceTimeZoneModule = Omit<Clock, 'getTime'>;

/** Reads the time zone natively, because `Date` on Hermes keeps the zone in which the app started. */
export function createClock(timeZoneModule: DeviceTimeZoneModule): Clock {
  return {
    getTime: () => Date.now(),
    getTimeZone: () => timeZoneModule.getTimeZone(),
    getUtcOffsetMinutes: () => timeZoneModule.getUtcOffsetMinutes(),
  };
}
