/** An error to reject with, or 'hang' for a request that never completes. */
type FakeFailure = Error | 'hang';

/** The base of a fake client, whose failures a scenario or a test sets for each method. */
export class FakeEndpoints<Client> {
  /** Each entry applies until it is removed. `all` applies to every method without an entry. */
  failures: Partial<Record<keyof Client | 'all', FakeFailure>> = {};

  protected async respondWith<Result>(method: keyof Client, createResult: () => Result): Promise<Result> {
    const failure: FakeFailure | undefined = this.failures[method] ?? this.failures.all;
    if (failure === 'hang') {
      return new Promise(() => undefined);
    }
    if (failure !== undefined) {
      throw failure;
    }
    return createResult();
  }
}
