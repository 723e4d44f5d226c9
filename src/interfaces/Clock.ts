/** The only source of the current time. */
export interface Clock {
  getCurrentTime(): Date;
  /** Returns the IANA name of the device's zone, such as `Asia/Tokyo`. */
  getTimeZone(): string;
}
