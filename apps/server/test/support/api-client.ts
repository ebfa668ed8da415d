/** Calls a server over HTTP. A string `body` is sent as it is, and any other as JSON. */
export function createApiClient(url: string, defaultHeaders: Record<string, string> = {}) {
  async function sendRequest(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
    const response = await fetch(`${url}${path}`, {
      method,
      headers: { ...(body === undefined ? {} : { 'content-type': 'application/json' }), ...defaultHeaders, ...headers },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return { status: response.status, headers: response.headers, text, body: isJson ? JSON.parse(text) : undefined };
  }

  async function getLeaderboard(test: string, period = 'all-time') {
    return (await sendRequest('GET', `/leaderboards/${test}?period=${period}`)).body;
  }

  async function listScores(test: string, period = 'all-time') {
    return (await getLeaderboard(test, period)).entries.map((entry) => entry.score);
  }

  async function submitRun(run: object) {
    return (await sendRequest('POST', '/submit-run', run)).body;
  }

  /** Submits `run` and creates a challenge from it. */
  async function sendChallenge(run: { id: string }) {
    await submitRun(run);
    return (await sendRequest('POST', '/create-challenge', { runId: run.id })).body;
  }

  return { sendRequest, getLeaderboard, listScores, submitRun, sendChallenge };
}

export function createAuthenticatedClient(url: string, token: string) {
  return createApiClient(url, { authorization: `Bearer ${token}` });
}

export async function createPlayer(url: string, displayName?: string) {
  const { id, token } = (await createApiClient(url).sendRequest('POST', '/identity')).body;
  const client = createAuthenticatedClient(url, token);
  if (displayName !== undefined) {
    await client.sendRequest('PATCH', '/me', { displayName });
  }
  return { id, token, ...client };
}
