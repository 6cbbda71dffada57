import { expect } from 'vitest';
import { buildWrongCode, EMAIL, type Client } from '../support/createClient.js';
import { test } from '../support/fixtures.js';

function submitForm(client: Client, fields: object = {}) {
  return client.http
    .post('/account/delete')
    .type('form')
    .send({ email: EMAIL, ...fields });
}

test('shows the e-mail form', async ({ client }) => {
  expect((await client.http.get('/account/delete')).text).toContain(
    '<label for="email">E-mail address</label>',
  );
});

test('says in the message that the code deletes the account', async ({
  client,
  smtp,
}) => {
  await submitForm(client);
  expect(smtp.messages[0]?.subject).toMatch(
    /^\d{6} is your Bellhour account deletion code$/,
  );
});

test('deletes the account with the right code', async ({
  client,
  device,
  smtp,
}) => {
  await submitForm(client, { email: ' Trader@Example.COM ' });
  await submitForm(client, { code: smtp.getLatestCode() }).expect(
    200,
    /<h1>Account deleted/,
  );
  expect((await device.getSync()).status).toBe(401);
});

test('keeps the account after a wrong code', async ({
  client,
  device,
  smtp,
}) => {
  await submitForm(client);
  await submitForm(client, {
    code: buildWrongCode(smtp.getLatestCode()),
  }).expect(400, /That code is wrong or has expired/);
  expect((await device.getSync()).status).toBe(200);
});

test('tells the owner of an address that it has no account', async ({
  client,
  smtp,
}) => {
  await submitForm(client);
  expect(
    (await submitForm(client, { code: smtp.getLatestCode() })).text,
  ).toContain('<h1>No account found</h1>');
});

test('keeps the code form when a resend is rate limited', async ({
  client,
}) => {
  await submitForm(client);
  expect((await submitForm(client, { resend: 'true' })).text).toMatch(
    /name="code".*Too many tries\. Try again in 1 minute\./s,
  );
});

test.for([{}, { code: '123456' }])(
  'escapes the address in the form for %j',
  async (fields, { client }) => {
    const response = await submitForm(client, { email: '"><b>', ...fields });
    expect(response.text.match(/name="email".*? value="(.*?)"/)?.[1]).toBe(
      '&quot;&gt;&lt;b&gt;',
    );
  },
);

test('shows the e-mail form again for a request without fields', async ({
  client,
}) => {
  const response = await client.http.post('/account/delete');
  expect([response.status, response.type]).toEqual([400, 'text/html']);
});

test('shows a mistyped code again, escaped', async ({ client }) => {
  expect((await submitForm(client, { code: '12"<' })).text).toContain(
    'value="12&quot;&lt;"',
  );
});
