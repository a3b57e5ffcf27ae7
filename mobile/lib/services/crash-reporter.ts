import type * as Crashlytics from '@react-native-firebase/crashlytics';

export interface CrashReporter {
  /** Reports a non-fatal error. Never throws. */
  recordError(error: unknown): void;
}

interface HermesRuntime {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
}

const EMAIL_ADDRESS = /[^\s@]+@[^\s@]+/g;
// Two decimal places locate a point to about a kilometre.
const COORDINATE = /-?\d{1,3}\.\d{3,}/g;

/** Returns a copy of `cause` without e-mail addresses, coordinates or attached objects. */
function redactError(cause: unknown): Error {
  const original = cause instanceof Error ? cause : new Error(String(cause));
  const error = new Error(
    original.message.replace(EMAIL_ADDRESS, '[e-mail]').replace(COORDINATE, '[number]'),
  );
  error.name = original.name;
  error.stack = original.stack?.replace(original.message, () => error.message);
  return error;
}

/** Loaded on demand, because it throws in a build without Firebase configuration. */
async function startCrashlytics(): Promise<(error: Error) => void> {
  const { getCrashlytics, recordError } =
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    require('@react-native-firebase/crashlytics') as typeof Crashlytics;
  // This installs the global handler that reports fatal errors.
  const crashlytics = getCrashlytics();
  const handleFatalError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleFatalError(redactError(error), isFatal));
  // Crashlytics tracks only the `promise` package, which Hermes replaces with its own promises.
  (HermesInternal as HermesRuntime).enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_, error) => recordError(crashlytics, redactError(error)),
  });
  return (error) => recordError(crashlytics, error);
}

/** A report that cannot be delivered is dropped, since there is nowhere else to report that. */
export function createDeviceCrashReporter(): CrashReporter {
  const reporter = startCrashlytics().catch(() => null);
  return {
    recordError(error) {
      reporter.then((sendReport) => sendReport?.(redactError(error))).catch(() => {});
    },
  };
}
