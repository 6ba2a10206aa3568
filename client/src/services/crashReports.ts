import Constants from 'expo-constants';
import { redactError } from './crashReportsRedact';

/** Reports crashes to Crashlytics in a build that has the Firebase files. No account is ever attached to a report. */
export function startCrashReports(): void {
  if (!Constants.expoConfig?.extra?.crashReports) return;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the import throws where Firebase is unlinked
  const crashlytics: typeof import('@react-native-firebase/crashlytics') = require('@react-native-firebase/crashlytics');
  // This installs Crashlytics' handler for uncaught errors. Ours goes in front of it.
  crashlytics.getCrashlytics();
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => report(redactError(error), isFatal));
}
