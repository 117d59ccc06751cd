import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { Services } from '../types';

/** Starts Crashlytics, which also installs its handler for uncaught JavaScript errors. */
export function createCrashReporter(): Services['reportCrash'] {
  const crashlytics = getCrashlytics();
  return (error) => recordError(crashlytics, error);
}
