import { isDiskFull, UserError } from '@/core/errors';
import { scrub } from './scrub';

type Sentry = typeof import('@sentry/react-native');

let sentry: Promise<Sentry | undefined> | undefined;

/** Does nothing unless the build was given a DSN. */
export function startReporting(): void {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (!dsn) return;
  sentry = import('@sentry/react-native').then(
    (loaded) => {
      loaded.init({
        dsn,
        sendDefaultPii: false,
        sendClientReports: false,
        maxBreadcrumbs: 0,
        // One slot, for a native crash that can only be sent at the next launch.
        maxCacheItems: 1,
        enableAutoSessionTracking: false,
        enableAutoPerformanceTracing: false,
        enableAppHangTracking: false,
        enableCaptureFailedRequests: false,
        attachScreenshot: false,
        attachViewHierarchy: false,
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
