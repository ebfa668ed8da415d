import { createStore } from 'zustand/vanilla';
import { hasErrorCode, NetworkError, type ApiError } from '../api/errors';

/** The server's longest rate limit window. A larger `Retry-After` is reduced to it. */
const MAX_RETRY_AFTER_MS = 60 * 60_000;

interface GateState {
  /** Null until the platform has reported the network state. */
  isOnline: boolean | null;
  /** The last 429 response, until its `Retry-After` has elapsed. */
  rateLimitError: ApiError | null;
}

/** Every request passes through this gate, which applies the pause, the network state and the rate limit. */
export class RequestGate {
  readonly store = createStore<GateState>(() => ({ isOnline: null, rateLimitError: null }));
  private pauseCount = 0;
  private resumeCallbacks: (() => void)[] = [];
  private rateLimitTimeout?: ReturnType<typeof setTimeout>;

  /** Holds back requests and responses until the returned function is called. */
  pauseRequests(): () => void {
    this.pauseCount += 1;
    return () => {
      this.pauseCount -= 1;
      this.resumeCallbacks.splice(0).forEach((callback) => callback());
    };
  }

  async waitUntilResumed(): Promise<void> {
    while (this.pauseCount > 0) {
      await new Promise<void>((resolve) => this.resumeCallbacks.push(resolve));
    }
  }

  /** Rejects without calling `request` while the phone is offline or rate limited. */
  async sendRequest<Result>(request: () => Promise<Result>): Promise<Result> {
    await this.waitUntilResumed();
    const { isOnline, rateLimitError } = this.store.getState();
    if (isOnline === false) {
      throw new NetworkError('The phone is offline');
    }
    if (rateLimitError !== null) {
      throw rateLimitError;
    }
    try {
      return await request();
    } catch (error) {
      if (hasErrorCode(error, 'rate_limited') && error.retryAfterMs !== null) {
        this.applyRateLimit(error, Math.min(error.retryAfterMs, MAX_RETRY_AFTER_MS));
      }
      throw error;
    } finally {
      await this.waitUntilResumed();
    }
  }

  cancelTimers(): void {
    clearTimeout(this.rateLimitTimeout);
  }

  private applyRateLimit(rateLimitError: ApiError, durationMs: number): void {
    this.cancelTimers();
    this.store.setState({ rateLimitError });
    this.rateLimitTimeout = setTimeout(() => this.store.setState({ rateLimitError: null }), durationMs);
  }
}

export function isGateOpen({ isOnline, rateLimitError }: GateState): boolean {
  return isOnline === true && rateLimitError === null;
}
