import { parseISO } from 'date-fns/parseISO';

import type { Clock } from '../../src/interfaces/Clock';

/** Stands at a wall time, such as `2027-01-09T09:00`, in whichever zone is current. */
export class FakeClock implements Clock {
  private localDateTime: string;

  constructor(localDateTime: string) {
    this.localDateTime = localDateTime;
  }

  getCurrentTime(): Date {
    return parseISO(this.localDateTime);
  }

  getTimeZone(): string {
    return new Intl.DateTimeFormat().resolvedOptions().timeZone;
  }

  setCurrentTime(localDateTime: string): void {
    this.localDateTime = localDateTime;
  }
}
