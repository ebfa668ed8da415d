import type {
  Clock,
  InterruptionCause,
  Lifecycle,
  Links,
  Network,
  Random,
  ScreenWakeLock,
  TokenStore,
  Unsubscribe,
} from '../../src/services/services';

export const FAKE_CURRENT_TIME = '2027-03-14T09:41:00.000Z';

class Emitter<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  readonly subscribe = (listener: (value: Value) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly emit = (value: Value): void => {
    [...this.listeners].forEach((listener) => listener(value));
  };
}

export class FakeNetwork implements Network {
  private isConnected = true;
  private readonly emitter = new Emitter<boolean>();

  subscribe(listener: (isConnected: boolean) => void): Unsubscribe {
    listener(this.isConnected);
    return this.emitter.subscribe(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.emitter.emit(isConnected);
  }
}

export class FakeLifecycle implements Lifecycle {
  private readonly foregroundEmitter = new Emitter<undefined>();
  private readonly interruptionEmitter = new Emitter<InterruptionCause>();
  readonly subscribeToForeground = this.foregroundEmitter.subscribe;
  readonly subscribeToInterruptions = this.interruptionEmitter.subscribe;
  readonly emitInterruption = this.interruptionEmitter.emit;

  emitForeground(): void {
    this.foregroundEmitter.emit(undefined);
  }
}

export class FakeLinks implements Links {
  initialUrl: string | null = null;
  private readonly emitter = new Emitter<string>();
  readonly subscribe = this.emitter.subscribe;
  readonly openUrl = this.emitter.emit;
  readonly getInitialUrl = (): Promise<string | null> => Promise.resolve(this.initialUrl);
}

/** Changes only when `currentDate` is assigned. */
export class FakeClock implements Clock {
  currentDate = new Date(FAKE_CURRENT_TIME);
  readonly getCurrentDate = (): Date => this.currentDate;
}

/** Returns sequential values, so that every test and screenshot sees the same boards. */
export class FakeRandom implements Random {
  private uuidCount = 0;
  private seedCount = 0;
  readonly createUuid = (): string => `00000000-0000-4000-8000-${String(++this.uuidCount).padStart(12, '0')}`;
  readonly createFreeSeed = (): string => String(++this.seedCount).padStart(32, '0');
  readonly createInteger = (upperBound: number): number => 4821 % upperBound;
}

export class FakeTokenStore implements TokenStore {
  token: string | null = null;

  read(): Promise<string | null> {
    return Promise.resolve(this.token);
  }

  write(token: string): Promise<void> {
    this.token = token;
    return Promise.resolve();
  }

  delete(): Promise<void> {
    this.token = null;
    return Promise.resolve();
  }
}

export class FakeScreenWakeLock implements ScreenWakeLock {
  holderCount = 0;

  readonly acquire = (): (() => void) => {
    this.holderCount += 1;
    return () => {
      this.holderCount -= 1;
    };
  };
}
