export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
  /** IANA name of the device's current time zone. */
  getTimeZone(): string;
  /** The device's current offset, positive east of Greenwich. */
  getUtcOffsetMinutes(): number;
}
