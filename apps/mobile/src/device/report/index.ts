import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { isDiskFull, UserError } from '@/core/errors';
import { scrub } from './scrub';

type Sentry = typeof import('@sentry/react-native');

let sentry: Promise<Sentry | undefined> | undefined;

/** Named as Sentry's build step names the source maps that it uploads. */
function releaseOfBuild(): { release: string; dist: string } {
  const { android, ios, version = '' } = Constants.expoConfig ?? {};
  const [id = '', build = 1] =
    Platform.OS === 'ios'
      ? [ios?.bundleIdentifier, ios?.buildNumber]
      : [android?.package, android?.versionCode];
  return { release: `${id}@${version}+${build}`, dist: String(build) };
}

/** Does nothing unless the build was given a DSN. */
export function startReporting(): void {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (!dsn) return;
  sentry = import('@sentry/react-native').then(
    (loaded) => {
      loaded.init({
        dsn,
        // The native SDKs skip `beforeSend`, so they would send messages and an installation id.
        enableNative: false,
        enableNativeNagger: false,
        ...releaseOfBuild(),
        sendDefaultPii: false,
        sendClientReports: false,
        maxBreadcrumbs: 0,
        enableAutoSessionTracking: false,
        enableAutoPerformanceTracing: false,
        integrations: (defaults) =>
          defaults.filter(({ name }) => !/Breadcrumbs|Session/.test(name)),
        beforeSend: scrub,
      });
      return loaded;
    },
    () => undefined,
  );
}

/** Records a fault of the app's own. What the user can mend is no fault. */
export function report(error: unknown): void {
  if (error instanceof UserError || isDiskFull(error)) return;
  if (__DEV__) console.warn(error);
  void sentry?.then((loaded) => loaded?.captureException(error));
}
