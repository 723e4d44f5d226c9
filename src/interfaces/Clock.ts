/** The only source of the current time. */
export interface Clock {
  getCurrentTime(): Date;
}
