/** The causes of caught errors. They are kept on the phone and never sent. */
export interface ErrorLog {
  /** Records that `operation` failed with `error`. It never throws, so any `catch` can call it. */
  logError(operation: string, error: unknown): void;
  /** The latest entries as plain text, newest first. It is empty until an error is logged. */
  readErrorLog(): Promise<string>;
}
