import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { maskError } from '@/utils/mask-error';
import type { CrashReporter } from '../services';

export function startCrashlyticsReporter(): CrashReporter {
  // Creating the instance installs Crashlytics's handler for uncaught errors, which masks nothing.
  const crashlytics = getCrashlytics();
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(maskError(error), isFatal));
  return { recordError: (error) => recordError(crashlytics, error) };
}
