import type { CreatedIdentity, Identity } from '@benchmark/contracts';
import type { IdentityClient } from '../../src/api/clients';
import { FakeEndpoints } from './fake-endpoints';

const DEFAULT_IDENTITY = { id: 'fake-identity', displayName: 'Player0000', createdAt: '2027-01-01T00:00:00.000Z' };

/** Returns a fixed id. Its tokens are `fake-token-1`, `fake-token-2` and so on. */
export class FakeIdentityClient extends FakeEndpoints<IdentityClient> implements IdentityClient {
  createdCount = 0;
  /** The name that the server holds; null while there is no identity. */
  displayName: string | null = null;

  createIdentity(): Promise<CreatedIdentity> {
    return this.respondWith('createIdentity', () => {
      this.createdCount += 1;
      this.displayName = DEFAULT_IDENTITY.displayName;
      return { ...DEFAULT_IDENTITY, token: `fake-token-${this.createdCount}` };
    });
  }

  updateDisplayName(_token: string, displayName: string): Promise<Identity> {
    return this.respondWith('updateDisplayName', () => {
      this.displayName = displayName;
      return { ...DEFAULT_IDENTITY, displayName };
    });
  }

  deleteData(): Promise<void> {
    return this.respondWith('deleteData', () => undefined);
  }

  deleteIdentity(): Promise<void> {
    return this.respondWith('deleteIdentity', () => {
      this.displayName = null;
    });
  }
}
