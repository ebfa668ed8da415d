import type { z } from 'zod';
import type { Database } from './schema';

export interface CachedResponse<Body> {
  body: Body;
  fetchedAt: Date;
}

/** Null if nothing is cached, or if an earlier version of the app cached a body that `schema` does not match. */
export async function findCachedResponse<Body>(
  database: Database,
  key: string,
  schema: z.ZodType<Body>,
): Promise<CachedResponse<Body> | null> {
  const row = await database.selectFrom('cachedResponses').selectAll().where('key', '=', key).executeTakeFirst();
  if (row === undefined) {
    return null;
  }
  const result = schema.safeParse(JSON.parse(row.bodyJson));
  return result.success ? { body: result.data, fetchedAt: new Date(row.fetchedAt) } : null;
}

export async function saveCachedResponse(
  database: Database,
  key: string,
  { body, fetchedAt }: CachedResponse<unknown>,
): Promise<void> {
  await database
    .replaceInto('cachedResponses')
    .values({ key, bodyJson: JSON.stringify(body), fetchedAt: fetchedAt.toISOString() })
    .execute();
}
