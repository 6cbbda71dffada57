import { expect } from 'vitest';
import { test } from '../support/fixtures.js';
import { getRefusal } from '../support/responses.js';

test.for([
  ['truncated JSON', '{"email":', 'malformed_json'],
  ['a raw NUL', '{"email":"a\0"}', 'malformed_json'],
  ['a JSON primitive', 'null', 'malformed_json'],
  ['an array', '[]', 'invalid_request'],
  ['an empty body', '', 'invalid_request'],
  ['a wrong type', '{"email":7}', 'invalid_request'],
])('refuses %s', async ([, body, expectedCode], { client }) => {
  const response = await client.http
    .post('/auth/request-code')
    .type('json')
    .send(body);
  expect(getRefusal(response)).toEqual({ status: 400, code: expectedCode });
});

test('accepts JSON with a byte order mark', async ({ client }) => {
  const response = await client.http
    .post('/auth/request-code')
    .type('json')
    .send('\ufeff{"email":"trader@example.com"}');
  expect(response.status).toBe(204);
});

test.for([
  { 'Content-Type': 'text/plain' },
  { 'Content-Type': 'application/json; charset=latin1' },
  { 'Content-Type': 'application/json', 'Content-Encoding': 'compress' },
])('refuses a body sent with %j', async (headers, { client }) => {
  const response = await client.http
    .post('/auth/request-code')
    .set(headers)
    .send('{}');
  expect(getRefusal(response)).toEqual({
    status: 415,
    code: 'unsupported_media_type',
  });
});

test('refuses a corrupt gzip body', async ({ client }) => {
  const response = await client.http
    .post('/auth/request-code')
    .type('json')
    .set('Content-Encoding', 'gzip')
    .send('{}');
  expect(getRefusal(response)).toEqual({ status: 400, code: 'malformed_json' });
});

test.for(['/unknown', '/%zz', '/auth/verify'])(
  'answers GET %s with not_found',
  async (path, { client }) => {
    expect(getRefusal(await client.http.get(path))).toEqual({
      status: 404,
      code: 'not_found',
    });
  },
);

test('reports a healthy server', async ({ client }) => {
  expect((await client.http.get('/health')).body).toEqual({ status: 'ok' });
});

test('forbids caching of synced records', async ({ device }) => {
  expect((await device.getSync()).get('Cache-Control')).toBe('no-store');
});

test('hides the message of an unexpected error', async ({
  startInstance,
  repositories,
}) => {
  const bundles = {
    ...repositories.bundles,
    findJsonNewerThan: () => Promise.reject(new TypeError('private detail')),
  };
  const client = await startInstance({
    repositories: { ...repositories, bundles },
  });
  const response = await client.http.get('/bundle');
  expect([response.status, response.body]).toEqual([
    500,
    {
      error: {
        code: 'internal_error',
        message: 'The request failed unexpectedly.',
      },
    },
  ]);
});

test('logs only the class and code of an SMTP error', async ({
  client,
  smtp,
  logLines,
}) => {
  smtp.setBeforeReply(() =>
    Promise.reject(new Error('trader@example.com is unknown')),
  );
  await client.requestCode().query({ email: 'trader@example.com' });
  expect(logLines.map(line => JSON.parse(line))).toEqual([
    {
      level: 50,
      method: 'POST',
      route: '/auth/request-code',
      status: 503,
      durationMs: expect.any(Number),
      errorClass: 'Error',
      errorCode: 'EMESSAGE',
    },
  ]);
});

test('does not log the path of an unknown route', async ({
  client,
  logLines,
}) => {
  await client.http.get('/trader@example.com');
  expect(logLines).toEqual([expect.not.stringContaining('trader')]);
});
