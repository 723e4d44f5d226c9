export interface AdGate {
  /** Shows an ad and resolves when it ends, fails or is unavailable. */
  showIfDue(): Promise<void>;
}
