import Constants from 'expo-constants';
import { redactError } from './crashReportsRedact';

let recordError: (error: Error) => void = () => {};

/** Reports crashes to Crashlytics in a build that has the Firebase files. No account is ever attached to a report. */
export function startCrashReports(): void {
  if (!Constants.expoConfig?.extra?.crashReports) return;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the import throws where Firebase is unlinked
  const firebase: typeof import('@react-native-firebase/crashlytics') = require('@react-native-firebase/crashlytics');
  // This installs Crashlytics' handler for uncaught errors. Ours goes in front of it.
  const crashlytics = firebase.getCrashlytics();
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => report(redactError(error), isFatal));
  recordError = (error) => firebase.recordError(crashlytics, error);
}

/** For an error that the app survived, such as a screen that failed to draw. */
export const reportCaughtError = (error: unknown): void => recordError(redactError(error));
