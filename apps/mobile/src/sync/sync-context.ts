import type { QueryClient } from '@tanstack/react-query';
import type { Database } from '../database/schema';
import type { Services } from '../services/services';
import type { SettingsStore } from '../session/settings-store';
import type { IdentityManager } from './identity-manager';
import type { RequestGate } from './request-gate';

/** The dependencies of every operation that involves both the database and the server. */
export interface SyncContext {
  services: Services;
  database: Database;
  queryClient: QueryClient;
  settings: SettingsStore;
  gate: RequestGate;
  identity: IdentityManager;
}
