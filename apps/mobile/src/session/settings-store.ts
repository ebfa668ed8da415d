import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '../database/schema';
import { loadSettings, saveSettings, type Settings } from '../database/settings';

export interface SettingsStore extends StoreApi<Settings> {
  /** Changes the state only after the database write succeeds. */
  saveChanges: (changes: Partial<Settings>) => Promise<void>;
}

export async function createSettingsStore(database: Database): Promise<SettingsStore> {
  const settings = await loadSettings(database);
  const store = createStore(() => settings);
  return {
    ...store,
    async saveChanges(changes) {
      await saveSettings(database, changes);
      store.setState(changes);
    },
  };
}
