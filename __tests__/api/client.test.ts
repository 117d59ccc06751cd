import { createApiClient, REQUEST_TIMEOUT_MS, unwrap } from '../../src/api/client';
import { getErrorKey, isRetryable } from '../../src/api/errors';

const fetchMock = jest.fn<Promise<Response>, [Request, RequestInit]>();
const onSettled = jest.fn();
const api = createApiClient({ baseUrl: 'http://api.test', token: 'token-a', onSettled });

function rejectOnAbort(signal: RequestInit['signal']): Promise<never> {
  return new Promise((_resolve, reject) => signal?.addEventListener('abort', reject));
}

const getError = () => api.GET('/profile').catch((error: unknown) => error);

beforeEach(() => {
  jest.resetAllMocks();
  Object.assign(globalThis, { fetch: fetchMock });
});
afterEach(() => jest.useRealTimers());

test("a request carries the client's token and resolves to the body", async () => {
  fetchMock.mockResolvedValue(new Response('{"name":"रमेश"}'));
  expect(await unwrap(api.GET('/profile'))).toEqual({ name: 'रमेश' });
  expect(fetchMock.mock.calls[0]?.[0].headers.get('Authorization')).toBe('Bearer token-a');
});

test('204 resolves with no body', async () => {
  fetchMock.mockResolvedValue(new Response(null, { status: 204 }));
  expect(await unwrap(api.POST('/auth/sign-out'))).toBeUndefined();
});

test("an API error keeps its code and fields, and omits the server's message", async () => {
  const body = { code: 'invalid_request', message: 'marker', fields: { name: 'required' } };
  fetchMock.mockResolvedValue(new Response(JSON.stringify(body), { status: 400 }));
  const error = await getError();
  expect(error).toMatchObject({ code: body.code, status: 400, fields: body.fields });
  expect(`${error} ${JSON.stringify(error)}`).not.toContain('marker');
});

test.each([
  [200, '<html>Recharge now</html>', 'offline'],
  [200, '', 'offline'],
  [401, '<html>Log in to Wi-Fi</html>', 'offline'],
  [403, '{"message":"Forbidden"}', 'offline'],
  [511, '<html>Log in to Wi-Fi</html>', 'offline'],
  [502, '<html>Bad Gateway</html>', 'service_unavailable'],
])('status %i with the foreign body %j is %s', async (status, body, expectedKey) => {
  fetchMock.mockResolvedValue(new Response(body, { status }));
  expect(getErrorKey(await getError())).toBe(expectedKey);
});

test.each<[string, (signal: RequestInit['signal']) => Promise<Response>]>([
  ['headers', rejectOnAbort],
  ['body', async (signal) => Object.assign(new Response(), { text: () => rejectOnAbort(signal) })],
])('a request times out while it waits for the %s', async (_phase, respond) => {
  jest.useFakeTimers();
  fetchMock.mockImplementation((_request, { signal }) => respond(signal));
  const error = getError();
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
  expect(onSettled).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(getErrorKey(await error)).toBe('timeout');
});

test('a request that its caller cancels is not reported as a connection failure', async () => {
  const controller = new AbortController();
  fetchMock.mockImplementation((_request, { signal }) => rejectOnAbort(signal));
  const request = api.GET('/profile', { signal: controller.signal });
  controller.abort();
  await expect(request).rejects.toThrow();
  expect(onSettled).not.toHaveBeenCalled();
});

test('a request that was cancelled before the call reaches fetch as aborted', async () => {
  const controller = new AbortController();
  controller.abort();
  await api.GET('/profile', { signal: controller.signal }).catch(() => undefined);
  expect(fetchMock.mock.calls[0]?.[1].signal?.aborted).toBe(true);
});

test('a body that the timeout truncates is reported as a timeout', async () => {
  jest.useFakeTimers();
  fetchMock.mockImplementation((_request, { signal }) =>
    rejectOnAbort(signal).catch(() => new Response('{"name":')),
  );
  const error = getError();
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(getErrorKey(await error)).toBe('timeout');
});

test.each([
  [500, 'internal', true],
  [409, 'job_closed', false],
  [429, 'rate_limited', false],
])('isRetryable for status %i (%s) is %s', async (status, code, expected) => {
  fetchMock.mockResolvedValue(new Response(JSON.stringify({ code, message: '' }), { status }));
  expect(isRetryable(await getError())).toBe(expected);
});
