import { FakeServices } from '../../dev/fakes/fake-services';
import { createFakeRun } from '../../dev/fakes/seed-database';
import { NetworkError } from '../../src/api/errors';
import { createHttpApiClient, createHttpIdentityClient } from '../../src/api/http-clients';

const apiClient = createHttpApiClient('https://benchmark.example');
const identityClient = createHttpIdentityClient('https://benchmark.example');
const RUN = createFakeRun(new FakeServices());
const PORTAL_HTML = '<!doctype html><title>Sign in to Wi-Fi</title>';

function mockResponse(status: number, body: string | null, headers = {}) {
  return jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(body, { status, headers }));
}

afterEach(() => {
  jest.useRealTimers();
});

test('submits a run as JSON with the bearer token', async () => {
  const fetchSpy = mockResponse(200, '{"status":"verified","score":230,"rejectReason":null}');

  const response = await apiClient.submitRun('secret', RUN);

  expect(response).toEqual({ status: 'verified', score: 230, rejectReason: null });
  expect(fetchSpy).toHaveBeenCalledWith(
    'https://benchmark.example/submit-run',
    expect.objectContaining({
      method: 'POST',
      headers: { Authorization: 'Bearer secret', 'Content-Type': 'application/json' },
      body: JSON.stringify(RUN),
    }),
  );
});

test('a request without a body has no content type', async () => {
  const fetchSpy = mockResponse(204, null);

  await identityClient.deleteData('secret');

  expect(fetchSpy.mock.calls[0][1]?.headers).toEqual({ Authorization: 'Bearer secret' });
});

test('the error body of the server is an ApiError with its Retry-After', async () => {
  mockResponse(429, '{"code":"rate_limited","message":"Too many requests"}', { 'Retry-After': '42' });

  await expect(apiClient.submitRun('secret', RUN)).rejects.toMatchObject({
    name: 'ApiError',
    status: 429,
    code: 'rate_limited',
    retryAfterMs: 42_000,
  });
});

test.each([
  [200, PORTAL_HTML],
  [200, '{"captive":true}'],
  [200, '{"status":"verif'],
  [401, PORTAL_HTML],
  [403, '{"error":"Forbidden"}'],
  [502, 'Bad Gateway'],
])('status %i with the body %s is a NetworkError', async (status, body) => {
  mockResponse(status, body);

  await expect(apiClient.submitRun('secret', RUN)).rejects.toThrow(NetworkError);
});

test('a captive portal does not confirm a deletion', async () => {
  mockResponse(200, PORTAL_HTML);

  await expect(identityClient.deleteIdentity('secret')).rejects.toThrow(NetworkError);
});

test('aborts a request after 10 s', async () => {
  jest.useFakeTimers();
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((_url, { signal }) => new Promise((_resolve, reject) => (signal.onabort = reject)));
  const onRejected = jest.fn();
  apiClient.getDistributions('secret').catch(onRejected);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(onRejected).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onRejected).toHaveBeenCalledWith(expect.any(NetworkError));
});
