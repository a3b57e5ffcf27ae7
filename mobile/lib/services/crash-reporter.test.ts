import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { createDeviceCrashReporter } from './crash-reporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const SENSITIVE_MESSAGE = 'No hole near 37.20134,-127.20551 for mina@example.com on hole 12';
const REDACTED_MESSAGE = 'No hole near [number],[number] for [e-mail] on hole 12';

const crashlyticsHandler = jest.fn();
const setGlobalHandler = jest.fn();
const enablePromiseRejectionTracker = jest.fn();

function throwError(): never {
  throw new Error('No Firebase App has been created');
}

async function reportError(error: unknown) {
  createDeviceCrashReporter().recordError(error);
  await new Promise(setImmediate);
}

beforeEach(() => {
  jest.resetAllMocks();
  Object.assign(ErrorUtils, { getGlobalHandler: () => crashlyticsHandler, setGlobalHandler });
  Object.assign(globalThis, { HermesInternal: { enablePromiseRejectionTracker } });
});

test('a non-fatal report holds no address or position, in its stack either', async () => {
  await reportError(new TypeError(SENSITIVE_MESSAGE));

  const report = jest.mocked(recordError).mock.calls[0]?.[1];
  expect(String(report)).toBe(`TypeError: ${REDACTED_MESSAGE}`);
  expect(report?.stack).toContain(REDACTED_MESSAGE);
});

test('a fatal error is redacted before Crashlytics receives it', () => {
  createDeviceCrashReporter();
  const [handleError] = setGlobalHandler.mock.calls[0];

  handleError(new Error(SENSITIVE_MESSAGE), true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error(REDACTED_MESSAGE), true);
});

test('an unhandled promise rejection is reported, redacted', () => {
  createDeviceCrashReporter();
  const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.calls[0];

  onUnhandled(1, new Error(SENSITIVE_MESSAGE));

  expect(jest.mocked(recordError).mock.calls[0]?.[1]).toEqual(new Error(REDACTED_MESSAGE));
});

test('without Firebase configuration a report is dropped', async () => {
  jest.mocked(getCrashlytics).mockImplementation(throwError);

  await reportError(new Error('Failure'));

  expect(recordError).not.toHaveBeenCalled();
});

test('a failure to send a report does not reach the caller', async () => {
  jest.mocked(recordError).mockImplementation(throwError);

  await expect(reportError('not an Error')).resolves.toBeUndefined();
  expect(recordError).toHaveBeenCalled();
});
