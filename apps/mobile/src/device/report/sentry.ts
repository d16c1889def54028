import { captureException, init } from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { scrub } from './scrub';

/** Named as Sentry's build step names the source maps that it uploads. */
function releaseOfBuild(): { release: string; dist: string } {
  const { android, ios, version = '' } = Constants.expoConfig ?? {};
  const [id = '', build = 1] =
    Platform.OS === 'ios'
      ? [ios?.bundleIdentifier, ios?.buildNumber]
      : [android?.package, android?.versionCode];
  return { release: `${id}@${version}+${build}`, dist: String(build) };
}

/** Returns what sends an error. */
export function startSentry(): (error: unknown) => void {
  init({
    dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
    // The native SDKs skip `beforeSend`, so they would send messages and an installation id.
    enableNative: false,
    enableNativeNagger: false,
    ...releaseOfBuild(),
    sendDefaultPii: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    integrations: (defaults) => defaults.filter(({ name }) => !/Breadcrumbs|Session/.test(name)),
    beforeSend: scrub,
  });
  return captureException;
}
