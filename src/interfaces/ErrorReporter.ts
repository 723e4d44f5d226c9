/** Logs a handled error on the device, without user text. It never throws. */
export type ErrorReporter = (error: unknown) => void;
