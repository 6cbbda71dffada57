import axios, { AxiosError, CanceledError } from 'axios';
import { createBackendService } from './createBackendService';

const NO_CHANGES = {
  alarms: [],
  deletedAlarms: [],
  settings: {},
  reminders: [],
};
const SYNC_STATE = {
  ...NO_CHANGES,
  accountId: 'account',
  serverTime: '2027-01-12T15:00:00.000Z',
};

// The adapter is axios's transport, so everything above the socket is real.
const adapter = jest.fn();
axios.defaults.adapter = adapter;
const backend = createBackendService('https://server.test');

function respondWith(status, data, headers = {}) {
  adapter.mockImplementation(async config => {
    const response = { status, data, headers, config };
    if (status >= 400) {
      throw new AxiosError('Failed', undefined, config, undefined, response);
    }
    return response;
  });
}

afterEach(() => {
  adapter.mockReset();
  jest.useRealTimers();
});

test('a push carries the token and the changes', async () => {
  respondWith(200, SYNC_STATE);

  await backend.pushChanges('secret', NO_CHANGES);

  expect(adapter.mock.calls[0][0]).toMatchObject({
    method: 'put',
    url: '/sync',
    headers: { Authorization: 'Bearer secret' },
    data: '{"alarms":[],"deletedAlarms":[],"settings":{},"reminders":[]}',
  });
});

test('a request without a response is aborted after 10 seconds', async () => {
  jest.useFakeTimers();
  adapter.mockImplementation(
    ({ signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(new CanceledError())),
      ),
  );
  const onError = jest.fn();
  backend.fetchSyncState('secret').catch(onError);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError.mock.calls).toMatchObject([[{ code: 'unreachable' }]]);
});

test('a refusal has its code and the refused ids', async () => {
  respondWith(400, {
    error: { code: 'invalid_request', message: '', refusedIds: ['theme'] },
  });

  await expect(backend.pushChanges('secret', NO_CHANGES)).rejects.toMatchObject(
    { code: 'invalid_request', details: { refusedIds: ['theme'] } },
  );
});

test('a rate limit has its delay', async () => {
  const body = { error: { code: 'rate_limited', message: '' } };
  respondWith(429, body, { 'retry-after': '42' });

  await expect(backend.requestCode('a@example.com')).rejects.toMatchObject({
    details: { retryAfterSeconds: 42 },
  });
});

test.each([200, 401, 502])(
  'an HTML page with status %i is an invalid response',
  async status => {
    respondWith(status, '<html>Log in to this network</html>');

    await expect(backend.fetchSyncState('secret')).rejects.toMatchObject({
      code: 'invalid_response',
    });
  },
);

test('an HTML page does not confirm an account deletion', async () => {
  respondWith(200, '<html>Log in to this network</html>');

  await expect(backend.deleteAccount('secret')).rejects.toMatchObject({
    code: 'invalid_response',
  });
});

test('an invalid record is refused before it can be stored', async () => {
  respondWith(200, { ...SYNC_STATE, alarms: [{ id: 'incomplete' }] });

  await expect(backend.fetchSyncState('secret')).rejects.toMatchObject({
    code: 'invalid_response',
  });
});

test('a property from a newer server is accepted', async () => {
  respondWith(200, { ...SYNC_STATE, futureProperty: true });

  expect(await backend.fetchSyncState('secret')).toMatchObject(SYNC_STATE);
});
