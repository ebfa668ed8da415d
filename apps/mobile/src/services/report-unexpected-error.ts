import { isRequestError } from '../api/errors';
import type { ErrorReporter } from './services';

/** Reports storage failures and bugs. A failed request is not reported: the screen shows it, or the queue retries. */
export function reportUnexpectedError(errorReporter: ErrorReporter, error: unknown): void {
  if (!isRequestError(error)) {
    errorReporter.reportError(error);
  }
}
