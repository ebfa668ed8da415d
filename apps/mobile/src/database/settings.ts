import { z } from 'zod';
import { BOARD_THEME_IDS } from '../theme/board-themes';
import type { Database } from './schema';

const settingsSchema = z.object({
  phase: z.enum(['onboarding', 'ready', 'deleting']).default('onboarding'),
  themeId: z.enum(BOARD_THEME_IDS).default('ocean'),
  haptics: z.boolean().default(true),
  /** Empty during onboarding. */
  displayName: z.string().default(''),
  /** The last name that the server accepted or refused. The name needs syncing while it differs from this. */
  syncedDisplayName: z.string().nullable().default(null),
  /** The server's user-visible reason for refusing `syncedDisplayName`. */
  displayNameError: z.string().nullable().default(null),
  /** The last measured refresh rate of the display. */
  refreshRateHz: z.number().nullable().default(null),
  /** The `verifiedAt` of the newest challenge result that the player has seen. */
  lastSeenResultAt: z.string().default(''),
});
export type Settings = z.infer<typeof settingsSchema>;

export async function loadSettings(database: Database): Promise<Settings> {
  const rows = await database.selectFrom('settings').selectAll().execute();
  return settingsSchema.parse(Object.fromEntries(rows.map(({ name, valueJson }) => [name, JSON.parse(valueJson)])));
}

export async function saveSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  const rows = Object.entries(changes).map(([name, value]) => ({ name, valueJson: JSON.stringify(value) }));
  await database.replaceInto('settings').values(rows).execute();
}
