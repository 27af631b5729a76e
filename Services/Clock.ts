// The device's time and time zone.
export interface Clock {
  /** Epoch milliseconds. */
  getTime(): number;
  /** IANA zone name, such as "Africa/Cairo". */
  getTimeZone(): string;
}
