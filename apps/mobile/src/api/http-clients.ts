import {
  challengeSchema,
  createdIdentitySchema,
  distributionsSchema,
  identitySchema,
  leaderboardSchema,
  sentChallengesSchema,
  submitRunResponseSchema,
} from '@benchmark/contracts';
import { z } from 'zod';
import type { ApiClient, IdentityClient } from './clients';
import { sendHttpRequest } from './http-request';

async function sendDeleteRequest(url: string, token: string): Promise<void> {
  await sendHttpRequest({ method: 'DELETE', url, token }, z.null());
}

/** `serverUrl` has no trailing slash. */
export function createHttpIdentityClient(serverUrl: string): IdentityClient {
  return {
    createIdentity: () => sendHttpRequest({ method: 'POST', url: `${serverUrl}/identity` }, createdIdentitySchema),
    updateDisplayName: (token, displayName) =>
      sendHttpRequest({ method: 'PATCH', url: `${serverUrl}/me`, token, body: { displayName } }, identitySchema),
    deleteData: (token) => sendDeleteRequest(`${serverUrl}/me`, token),
    deleteIdentity: (token) => sendDeleteRequest(`${serverUrl}/identity`, token),
  };
}

/** `serverUrl` has no trailing slash. */
export function createHttpApiClient(serverUrl: string): ApiClient {
  function getResource<Body>(path: string, token: string, schema: z.ZodType<Body>): Promise<Body> {
    return sendHttpRequest({ method: 'GET', url: serverUrl + path, token }, schema);
  }

  function postResource<Body>(path: string, token: string, body: object, schema: z.ZodType<Body>): Promise<Body> {
    return sendHttpRequest({ method: 'POST', url: serverUrl + path, token, body }, schema);
  }

  return {
    submitRun: (token, run) => postResource('/submit-run', token, run, submitRunResponseSchema),
    deleteRun: (token, runId) => sendDeleteRequest(`${serverUrl}/runs/${runId}`, token),
    getDistributions: (token) => getResource('/distributions', token, distributionsSchema),
    getLeaderboard: (token, test, period) =>
      getResource(`/leaderboards/${test}?period=${period}`, token, leaderboardSchema),
    createChallenge: (token, runId) => postResource('/create-challenge', token, { runId }, challengeSchema),
    getChallenge: (token, challengeId) => getResource(`/challenges/${challengeId}`, token, challengeSchema),
    getSentChallenges: (token) => getResource('/me/challenges', token, sentChallengesSchema),
  };
}
