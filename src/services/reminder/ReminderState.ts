import { Mutex } from 'async-mutex';

/** `skipped` means that the reminder is off, or that a later call replaced this one. */
export type RescheduleOutcome = 'scheduled' | 'skipped' | 'permissionDenied' | 'failed';

/** What `rescheduleReminders` keeps between its runs. */
export class ReminderState {
  /** Held while the pending notifications change. */
  readonly mutex = new Mutex();
  /**
   * The inputs of each notification that this process has scheduled. They are not stored, so a
   * launch sets every alarm again: a force stop on Android deletes alarms that stay listed as pending.
   */
  readonly scheduledInputsById = new Map<string, object>();
  private lastOutcome: RescheduleOutcome | null = null;
  private readonly listeners = new Set<() => void>();

  readonly getLastOutcome = (): RescheduleOutcome | null => this.lastOutcome;

  readonly subscribeToOutcome = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  publishOutcome(outcome: RescheduleOutcome): void {
    this.lastOutcome = outcome;
    this.listeners.forEach(listener => listener());
  }
}
