export interface CrashReporter {
  /** Reports a non-fatal error. Never throws. */
  recordError(error: unknown): void;
}

export function createDeviceCrashReporter(): CrashReporter {
  return { recordError: (error) => console.error(error) };
}
