import type { FastifyRequest } from 'fastify';
import type { Config } from '../config';
import type { DatabaseConnection } from '../database/connection';
import { findIdentityId } from '../database/identities';
import { createUnauthorizedError } from './api-error';
import { createRateLimit, getAddressKey } from './rate-limit';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by a guard. Null for an anonymous request. */
    identityId: string | null;
  }
}

/** An `onRequest` hook, so that a refused request's body is never parsed. */
type Guard = (request: FastifyRequest) => Promise<void>;

export interface Guards {
  /** Authenticates the bearer token and applies that identity's request limit. */
  requireIdentity: Guard;
  /** As `requireIdentity` if the request has an Authorization header, and as `limitByAddress` if not. */
  allowAnonymous: Guard;
  limitByAddress: Guard;
  limitIdentityCreation: Guard;
}

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

export function createGuards({ database, pool }: DatabaseConnection, config: Config): Guards {
  const countRequest = createRateLimit(pool, {
    name: 'requests',
    requestCount: config.RATE_LIMIT_REQUESTS_PER_MINUTE,
    windowSeconds: 60,
  });
  const countIdentityCreation = createRateLimit(pool, {
    name: 'identities',
    requestCount: config.RATE_LIMIT_IDENTITIES_PER_HOUR,
    windowSeconds: 3600,
  });

  const limitByAddress: Guard = (request) => countRequest(getAddressKey(request.ip));

  const requireIdentity: Guard = async (request) => {
    const token = BEARER_PATTERN.exec(request.headers.authorization ?? '')?.[1];
    request.identityId = token === undefined ? null : await findIdentityId(database, token);
    if (request.identityId === null) {
      await limitByAddress(request);
      throw createUnauthorizedError();
    }
    await countRequest(request.identityId);
  };

  return {
    requireIdentity,
    allowAnonymous: (request) =>
      request.headers.authorization === undefined ? limitByAddress(request) : requireIdentity(request),
    limitByAddress,
    limitIdentityCreation: (request) => countIdentityCreation(getAddressKey(request.ip)),
  };
}

/** For a route whose guard is `requireIdentity`. */
export function getIdentityId(request: FastifyRequest): string {
  if (request.identityId === null) {
    throw new Error(`The route ${String(request.routeOptions.url)} must use the requireIdentity guard`);
  }
  return request.identityId;
}
