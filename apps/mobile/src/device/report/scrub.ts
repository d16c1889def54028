import type { ErrorEvent } from '@sentry/react-native';

/** Builds the event anew from what is safe. Messages go too: they can hold file names and text. */
export function scrub(event: ErrorEvent): ErrorEvent {
  const { event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta } =
    event;
  const values = event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: {
      frames: stacktrace?.frames?.map(({ filename, function: name, lineno, colno, in_app }) => ({
        filename,
        function: name,
        lineno,
        colno,
        in_app,
      })),
    },
  }));
  return {
    type: undefined,
    event_id,
    timestamp,
    platform,
    level,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    exception: { values },
  };
}
