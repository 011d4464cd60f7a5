import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../services';

// Creating the instance installs Crashlytics's handlers for uncaught errors.
const crashlytics = getCrashlytics();

export const crashlyticsReporter: CrashReporter = {
  recordError: (error) => recordError(crashlytics, error),
};
