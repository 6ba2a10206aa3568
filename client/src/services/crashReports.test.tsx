import { beforeEach, expect, jest, test } from '@jest/globals';

const mockExtra = { crashReports: false };
const mockUncaught = jest.fn();
const mockRecordError = jest.fn();
const mockLoaded = jest.fn();

jest.mock('expo-constants', () => ({ expoConfig: { extra: mockExtra } }));
jest.mock('@react-native-firebase/crashlytics', () => {
  mockLoaded();
  return { getCrashlytics: () => globalThis.ErrorUtils.setGlobalHandler(mockUncaught), recordError: mockRecordError };
});

function start(crashReports) {
  mockExtra.crashReports = crashReports;
  const reports = jest.requireActual('./crashReports');
  reports.startCrashReports();
  return reports;
}

beforeEach(() => {
  jest.resetModules();
  jest.clearAllMocks();
});

test('a build without the Firebase files never loads Firebase', () => {
  start(false).reportCaughtError(new Error('Oops'));
  expect(mockLoaded).not.toHaveBeenCalled();
});

test('a build with them reports uncaught and caught errors, redacted', () => {
  const { reportCaughtError } = start(true);
  ErrorUtils.getGlobalHandler()(new Error('Bad sam@example.com'), true);
  reportCaughtError(new Error('Bad lat=51.5'));
  expect(mockUncaught.mock.calls.map(([error, isFatal]) => [error.message, isFatal])).toEqual([['Bad [e-mail]', true]]);
  expect(mockRecordError.mock.calls.map(([, error]) => error.message)).toEqual(['Bad lat=[position]']);
});
