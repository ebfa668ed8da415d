import type { Database } from './schema';

export async function insertSeenBoard(database: Database, seed: string): Promise<void> {
  await database.insertInto('seenBoards').orIgnore().values({ seed }).execute();
}

export async function isSeenBoard(database: Database, seed: string): Promise<boolean> {
  const row = await database.selectFrom('seenBoards').select('seed').where('seed', '=', seed).executeTakeFirst();
  return row !== undefined;
}
