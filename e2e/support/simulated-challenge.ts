import { challengeSchema } from '@benchmark/contracts';
import { createRecallPlayer, playScoredRun } from '@benchmark/engine/simulation';
import { request, type APIRequestContext } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { START_DATE } from './fixtures';

export interface SimulatedChallenge {
  id: string;
  link: string;
  deleteRun: () => Promise<unknown>;
}

function createApiClient(serverUrl: string, token?: string): Promise<APIRequestContext> {
  const extraHTTPHeaders = token === undefined ? undefined : { Authorization: `Bearer ${token}` };
  return request.newContext({ baseURL: serverUrl, extraHTTPHeaders, failOnStatusCode: true });
}

/** Returns the token of a player who has no device. */
export async function createIdentity(serverUrl: string, displayName: string): Promise<string> {
  const response = await (await createApiClient(serverUrl)).post('/identity');
  const { token } = (await response.json()) as { token: string };
  await (await createApiClient(serverUrl, token)).patch('/me', { data: { displayName } });
  return token;
}

/** Creates a challenge from a simulated Visual Memory run of 5 cells, through the API, as the owner of `token`. */
export async function createSimulatedChallenge(serverUrl: string, token: string): Promise<SimulatedChallenge> {
  const api = await createApiClient(serverUrl, token);
  const runId = randomUUID();
  const log = playScoredRun({ test: 'visual', seed: runId.replaceAll('-', ''), player: createRecallPlayer(5) });
  const mode = { mode: 'free', dailyDate: null, challengeId: null, isRepeatBoard: false };
  await api.post('/submit-run', { data: { ...log, ...mode, id: runId, startedAt: START_DATE } });
  const response = await api.post('/create-challenge', { data: { runId } });
  const { id, url } = challengeSchema.parse(await response.json());
  return { id, link: url, deleteRun: () => api.delete(`/runs/${runId}`) };
}
