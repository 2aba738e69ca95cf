import {AxiosError} from 'axios';
import {getServerTime} from '../lib/serverClock';
import {createApiClient} from './client';

const RESPONSE = {status: 200, data: {}, headers: {}};

function buildFailure(response) {
  return new AxiosError('failed', undefined, undefined, undefined, response);
}

function createClient() {
  const session = {token: 'token-1'};
  const adapter = jest.fn().mockResolvedValue(RESPONSE);
  const onUnauthenticated = jest.fn();
  const api = createApiClient({
    transport: {apiUrl: 'https://api.example.com', httpAdapter: adapter},
    getToken: () => session.token,
    onUnauthenticated,
  });
  const getSentConfig = () => adapter.mock.lastCall[0];
  return {api, adapter, session, onUnauthenticated, getSentConfig};
}

test('sets a timeout of 10 seconds', async () => {
  const {api, getSentConfig} = createClient();

  await api.get('/me');

  expect(getSentConfig().timeout).toBe(10_000);
});

test('sends the token as a bearer header', async () => {
  const {api, getSentConfig} = createClient();

  await api.get('/me');

  expect(getSentConfig().headers.Authorization).toBe('Bearer token-1');
});

test('encodes path parameters', async () => {
  const {api, getSentConfig} = createClient();

  await api.get('/trips/{trip_id}', {path: {trip_id: 'a/b?c'}});

  expect(getSentConfig().url).toBe('/trips/a%2Fb%3Fc');
});

test("follows the server's clock", async () => {
  const {api, adapter} = createClient();
  const serverTime = '2027-01-15T09:50:00.000Z';
  adapter.mockResolvedValue({
    ...RESPONSE,
    headers: {'x-server-time': serverTime},
  });

  await api.get('/me');

  expect(getServerTime()).toBe(Date.parse(serverTime));
});

test('reports a call without a response as a network failure', async () => {
  const {api, adapter} = createClient();
  adapter.mockRejectedValue(buildFailure(undefined));

  await expect(api.get('/me')).rejects.toMatchObject({code: 'network'});
});

test("reports a proxy's error page as an unknown failure", async () => {
  const {api, adapter} = createClient();
  adapter.mockRejectedValue(
    buildFailure({status: 502, data: '<html></html>', headers: {}}),
  );

  await expect(api.get('/me')).rejects.toMatchObject({code: 'unknown'});
});

describe('a 401', () => {
  const refusal = buildFailure({status: 401, data: {}, headers: {}});

  test('ends the session', async () => {
    const {api, adapter, onUnauthenticated} = createClient();
    adapter.mockRejectedValue(refusal);

    await expect(api.get('/me')).rejects.toThrow();

    expect(onUnauthenticated).toHaveBeenCalled();
  });

  test('for a replaced token keeps the session', async () => {
    const {api, adapter, session, onUnauthenticated} = createClient();
    adapter.mockRejectedValue(refusal);

    const call = api.get('/me');
    session.token = 'token-2';
    await expect(call).rejects.toThrow();

    expect(onUnauthenticated).not.toHaveBeenCalled();
  });
});
