import type { CreatedIdentity, Identity } from '@benchmark/contracts';
import { randomBytes, randomUUID } from 'node:crypto';
import { calculateSha256 } from '../hash';
import { createUnauthorizedError } from '../http/api-error';
import type { Database } from './connection';

const TOKEN_BYTE_COUNT = 32;

/** The returned token is the only copy: the table holds its hash. */
export async function insertIdentity(database: Database, displayName: string, now: Date): Promise<CreatedIdentity> {
  const id = randomUUID();
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database
    .insertInto('identities')
    .values({ id, tokenHash: calculateSha256(token), displayName, createdAt: now })
    .execute();
  return { id, token, displayName, createdAt: now.toISOString() };
}

export async function findIdentityId(database: Database, token: string): Promise<string | null> {
  const identity = await database
    .selectFrom('identities')
    .select('id')
    .where('tokenHash', '=', calculateSha256(token))
    .executeTakeFirst();
  return identity?.id ?? null;
}

export async function updateDisplayName(
  database: Database,
  identityId: string,
  displayName: string,
): Promise<Identity> {
  const { createdAt } = await database
    .updateTable('identities')
    .set({ displayName })
    .where('id', '=', identityId)
    .returning('createdAt')
    .executeTakeFirstOrThrow(createUnauthorizedError);
  return { id: identityId, displayName, createdAt: createdAt.toISOString() };
}

/** Every write to an identity's rows takes this lock first, so that they run one at a time across all processes. */
export async function lockIdentity(transaction: Database, identityId: string): Promise<void> {
  await transaction
    .selectFrom('identities')
    .select('id')
    .where('id', '=', identityId)
    .forUpdate()
    .executeTakeFirstOrThrow(createUnauthorizedError);
}
