import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';

/** An allowlist of fields, so that nothing else the SDK collects leaves the phone. */
function errorAndUserOnly(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { type, event_id, timestamp, platform, level, release, exception, debug_meta, user } = event;
  return {
    type,
    event_id,
    timestamp,
    platform,
    level,
    release,
    exception,
    debug_meta,
    user: user?.id ? { id: user.id } : undefined,
  };
}

/** Without a DSN nothing is started, and the calls below do nothing. */
export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  Sentry.init({
    dsn,
    // The native SDKs add device details that `beforeSend` never sees, and keep unsent reports on disk.
    enableNative: false,
    // On a phone, only the native SDKs would name the version by themselves.
    release: `${Constants.expoConfig?.slug}@${Constants.expoConfig?.version}`,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    maxBreadcrumbs: 0,
    beforeSend: errorAndUserOnly,
  });
}

export function setCrashReportUser(id: string | null): void {
  Sentry.setUser(id === null ? null : { id });
}

export function reportCrash(error: unknown): void {
  Sentry.captureException(error);
}
