import { expect } from 'vitest';
import { publishBundleFile } from '../../src/services/bundle/publishBundleFile.js';
import { APP_BUNDLE_FILE, readAppBundle } from '../support/appBundle.js';
import { test } from '../support/fixtures.js';
import { getRefusal } from '../support/responses.js';

test("serves the app's bundle unchanged, without a token", async ({
  client,
  repositories,
}) => {
  await publishBundleFile(repositories.bundles, APP_BUNDLE_FILE);
  expect((await client.http.get('/bundle')).body).toEqual(readAppBundle());
});

test('compresses the bundle', async ({ client, repositories }) => {
  await publishBundleFile(repositories.bundles, APP_BUNDLE_FILE);
  const response = await client.http
    .get('/bundle')
    .set('Accept-Encoding', 'gzip');
  expect(response.get('Content-Encoding')).toBe('gzip');
});

test.for([
  ['4', 200],
  ['5', 204],
  ['999999999999999', 204],
])(
  'answers since=%s with %i when version 5 is published',
  async ([since, expectedStatus], { client, repositories }) => {
    await repositories.bundles.saveIfNewer(5, '{"version":5}');
    expect((await client.http.get(`/bundle?since=${since}`)).status).toBe(
      expectedStatus,
    );
  },
);

test('answers 204 before the first publication', async ({ client }) => {
  expect((await client.http.get('/bundle')).status).toBe(204);
});

test.for(['', 'abc', '-1', '1.5', '%00', '1&since=2', '99999999999999999999'])(
  'refuses since=%s',
  async (since, { client }) => {
    expect(getRefusal(await client.http.get(`/bundle?since=${since}`))).toEqual(
      { status: 400, code: 'invalid_request' },
    );
  },
);

test.for([
  ['replaces version 5 with 6', 6, 'second'],
  ['keeps version 5 over another 5', 5, 'first'],
  ['keeps version 5 over 4', 4, 'first'],
] as const)(
  '%s',
  async ([, version, expectedBody], { client, repositories }) => {
    await repositories.bundles.saveIfNewer(5, '"first"');
    await repositories.bundles.saveIfNewer(version, '"second"');
    expect((await client.http.get('/bundle')).body).toBe(expectedBody);
  },
);
