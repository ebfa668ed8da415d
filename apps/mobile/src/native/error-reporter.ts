import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';
import type { ErrorReporter } from '../services/services';

/** Uncaught errors and rejections, deduplication, and what Sentry needs to apply a source map. */
const ALLOWED_INTEGRATION_NAMES = ['ReactNativeErrorHandlers', 'Dedupe', 'RewriteFrames', 'DebugMeta'];

/** A constant such as `ERR_KEY_CHAIN`, or a SQLite result code. */
const ERROR_CODE_PATTERN = /^(ERR_[A-Z_]+|\d{1,4})$/;

function getErrorCode(error: unknown): string | undefined {
  const code = error instanceof Error && 'code' in error ? String(error.code) : '';
  return ERROR_CODE_PATTERN.test(code) ? code : undefined;
}

/** Copies only fields that cannot hold personal data. A message can quote a name, a token or a link, so it is left out. */
function scrubEvent(event: Sentry.ErrorEvent, error: unknown): Sentry.ErrorEvent {
  const { type, event_id, timestamp, level, release, environment, debug_meta, exception } = event;
  return {
    type,
    event_id,
    timestamp,
    level,
    release,
    environment,
    debug_meta,
    platform: 'javascript',
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: {
      values: exception?.values?.map((value) => ({
        type: value.type,
        value: getErrorCode(error),
        mechanism: value.mechanism,
        // The SDK also parses the lines of a message as frames, but only a real frame has a column.
        stacktrace: { frames: value.stacktrace?.frames?.filter((frame) => frame.colno !== undefined) },
      })),
    },
  };
}

/** Without a `dsn`, the SDK is not started and nothing is sent. */
export function createErrorReporter(
  options: Pick<Sentry.ReactNativeOptions, 'dsn' | 'release' | 'transport'>,
): ErrorReporter {
  if (options.dsn === undefined) {
    return { reportError: (error) => console.error(error) };
  }
  Sentry.init({
    ...options,
    // Native events skip `beforeSend`, carry an installation id, and are cached on disk.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    integrations: (defaults) => defaults.filter(({ name }) => ALLOWED_INTEGRATION_NAMES.includes(name)),
    beforeSend: (event, hint) => scrubEvent(event, hint.originalException),
  });
  return { reportError: (error) => void Sentry.captureException(error) };
}
