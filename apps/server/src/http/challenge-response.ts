import type { Challenge } from '@benchmark/contracts';
import type { FastifyRequest } from 'fastify';
import type { Config } from '../config';
import type { StoredChallenge } from '../database/challenges';
import { ApiError } from './api-error';

/** Without `PUBLIC_URL`, a link uses the origin at which the caller reached the server. */
export function getChallengeUrl(id: string, request: FastifyRequest, config: Config): string {
  const url = URL.parse(`/c/${id}`, config.PUBLIC_URL ?? `${request.protocol}://${request.host}`);
  if (url === null) {
    throw new ApiError('invalid_request', 'The Host header must hold a valid host');
  }
  return url.href;
}

/** Replaces `creatorId`, which no response may carry, with `isOwn`. */
export function createChallengeResponse(
  { creatorId, createdAt, expiresAt, ...challenge }: StoredChallenge,
  request: FastifyRequest,
  config: Config,
): Challenge {
  return {
    ...challenge,
    url: getChallengeUrl(challenge.id, request, config),
    isOwn: creatorId === request.identityId,
    createdAt: createdAt.toISOString(),
    expiresAt: expiresAt.toISOString(),
  };
}
