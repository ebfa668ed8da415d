import { hasErrorCode, isPermanentError, NetworkError } from '../api/errors';
import type { Services } from '../services/services';
import type { SettingsStore } from '../session/settings-store';
import type { RequestGate } from './request-gate';

/** Owns the token: creates the identity on first use, keeps its name current, and replaces it after a 401. */
export class IdentityManager {
  private preparation: Promise<string> | null = null;
  private invalidToken: string | null = null;
  private isSuspended = false;

  constructor(
    private readonly services: Pick<Services, 'identityClient' | 'tokenStore'>,
    private readonly settings: SettingsStore,
    private readonly gate: RequestGate,
  ) {}

  /** Calls `request` with the token of an identity that exists on the server and has the phone's display name. */
  async sendAuthorizedRequest<Result>(request: (token: string) => Promise<Result>): Promise<Result> {
    const token = await this.prepareIdentity();
    try {
      return await this.sendRequest(() => request(token));
    } catch (error) {
      if (!this.invalidateToken(token, error)) {
        throw error;
      }
      return this.sendAuthorizedRequest(request);
    }
  }

  /** Concurrent callers share one preparation, so that they create one identity. Resolves to its token. */
  prepareIdentity(): Promise<string> {
    this.preparation ??= this.runPreparation().finally(() => {
      this.preparation = null;
    });
    return this.preparation;
  }

  /** Fails every later request. Resolves once an identity that is being created has its token stored. */
  async suspendRequests(): Promise<void> {
    this.isSuspended = true;
    await Promise.allSettled([this.preparation]);
  }

  resumeRequests(): void {
    this.isSuspended = false;
  }

  private async runPreparation(): Promise<string> {
    const storedToken = await this.services.tokenStore.read();
    const token = storedToken === null || storedToken === this.invalidToken ? await this.createIdentity() : storedToken;
    try {
      await this.syncDisplayName(token);
      return token;
    } catch (error) {
      if (!this.invalidateToken(token, error)) {
        throw error;
      }
      return this.runPreparation();
    }
  }

  /** True if `error` is a 401 that a new identity may resolve. Only one token is replaced for each launch. */
  private invalidateToken(token: string, error: unknown): boolean {
    if (!hasErrorCode(error, 'unauthorized')) {
      return false;
    }
    this.invalidToken ??= token;
    return this.invalidToken === token;
  }

  private async createIdentity(): Promise<string> {
    this.assertActive();
    await this.gate.waitUntilResumed();
    await this.settings.saveChanges({ syncedDisplayName: null });
    const { token } = await this.gate.sendRequest(() => this.services.identityClient.createIdentity());
    await this.services.tokenStore.write(token);
    return token;
  }

  private async syncDisplayName(token: string): Promise<void> {
    const { displayName, syncedDisplayName } = this.settings.getState();
    if (displayName === syncedDisplayName) {
      return;
    }
    let displayNameError = null;
    try {
      await this.sendRequest(() => this.services.identityClient.updateDisplayName(token, displayName));
    } catch (error) {
      if (!isPermanentError(error)) {
        throw error;
      }
      displayNameError = error.message;
    }
    await this.settings.saveChanges({ syncedDisplayName: displayName, displayNameError });
    // The player may have changed the name during the request.
    await this.syncDisplayName(token);
  }

  /** Discards a response that arrives after `suspendRequests`, because its caller would write to the database. */
  private async sendRequest<Result>(request: () => Promise<Result>): Promise<Result> {
    try {
      return await this.gate.sendRequest(() => {
        this.assertActive();
        return request();
      });
    } finally {
      this.assertActive();
    }
  }

  private assertActive(): void {
    if (this.isSuspended || this.settings.getState().phase !== 'ready') {
      throw new NetworkError('Requests are suspended during onboarding and deletion');
    }
  }
}
