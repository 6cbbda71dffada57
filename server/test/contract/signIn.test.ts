import { expect } from 'vitest';
import { MINUTE_MS } from '../../src/core/time.js';
import { buildWrongCode } from '../support/createClient.js';
import { test } from '../support/fixtures.js';
import { buildList } from '../support/records.js';
import { countStatuses, getRefusal } from '../support/responses.js';

const INVALID_CODE = {
  error: {
    code: 'invalid_code',
    message: 'The code is wrong, expired or out of attempts.',
  },
};

test('addresses the message to the normalized address', async ({
  client,
  smtp,
}) => {
  await client.requestCode(' Trader@Example.COM ');
  expect(smtp.messages).toMatchObject([
    {
      from: { address: 'codes@bellhour.test' },
      to: [{ address: 'trader@example.com' }],
    },
  ]);
});

test('sends the code in the subject, the text and the HTML', async ({
  client,
  smtp,
}) => {
  const code = await client.receiveCode();
  expect(smtp.messages[0]).toMatchObject({
    subject: `${code} is your Bellhour sign-in code`,
    text: expect.stringContaining(`Your Bellhour sign-in code is ${code}.`),
    html: expect.stringContaining(`>${code}<`),
  });
});

test('answers alike for known and unknown addresses', async ({ client }) => {
  await client.signIn('known@example.com');
  const responses = [
    await client.requestCode('known@example.com'),
    await client.requestCode('unknown@example.com'),
  ];
  expect(responses.map(({ status, text }) => [status, text])).toEqual([
    [204, ''],
    [204, ''],
  ]);
});

test('exchanges a code for a 256-bit token and an account id', async ({
  client,
}) => {
  const response = await client.verifyCode(await client.receiveCode());
  expect(response.body).toEqual({
    token: expect.stringMatching(/^[\w-]{43}$/),
    accountId: expect.any(String),
  });
});

test.for([
  ' Trader@Example.COM ',
  'ｔｒａｄｅｒ＠ｅｘａｍｐｌｅ．ｃｏｍ',
  '\ufefftrader@example.com\u200b',
])(
  'signs %j in to the account of trader@example.com',
  async (email, { client, device }) => {
    expect((await client.signIn(email)).accountId).toBe(device.accountId);
  },
);

test.for([
  ['a space', (code: string) => ` ${code.slice(0, 3)} ${code.slice(3)}\n`],
  ['a dash', (code: string) => `${code.slice(0, 3)}-${code.slice(3)}`],
  [
    'full-width digits',
    (code: string) =>
      code.replace(/\d/g, digit => '０１２３４５６７８９'[Number(digit)]!),
  ],
] as const)('accepts a code with %s', async ([, formatCode], { client }) => {
  const response = await client.verifyCode(
    formatCode(await client.receiveCode()),
  );
  expect(response.status).toBe(200);
});

test.for(['r&d@example.com', 'trader@example.xn--p1ai'])(
  'sends a code to %s',
  async (email, { client }) => {
    expect((await client.requestCode(email)).status).toBe(204);
  },
);

test.for([
  '',
  'trader',
  'trader@example',
  'trader\0@example.com',
  'trader@example.com, other@example.com',
  'trader@example.com\r\nBcc: other@example.com',
  `${'a'.repeat(250)}@example.com`,
])('refuses the address %j', async (email, { client }) => {
  expect(getRefusal(await client.requestCode(email))).toEqual({
    status: 400,
    code: 'invalid_request',
  });
});

test('refuses a wrong code', async ({ client }) => {
  const response = await client.verifyCode(
    buildWrongCode(await client.receiveCode()),
  );
  expect([response.status, response.body]).toEqual([400, INVALID_CODE]);
});

test("refuses another address's code", async ({ client }) => {
  const code = await client.receiveCode('other@example.com');
  expect((await client.verifyCode(code)).body).toEqual(INVALID_CODE);
});

test('accepts a code 1 ms before it expires', async ({ client, clock }) => {
  const code = await client.receiveCode();
  clock.advance(10 * MINUTE_MS - 1);
  expect((await client.verifyCode(code)).status).toBe(200);
});

test('refuses a code after 10 minutes', async ({ client, clock }) => {
  const code = await client.receiveCode();
  clock.advance(10 * MINUTE_MS);
  expect((await client.verifyCode(code)).body).toEqual(INVALID_CODE);
});

test('refuses a used code', async ({ client }) => {
  const code = await client.receiveCode();
  await client.verifyCode(code);
  expect((await client.verifyCode(code)).body).toEqual(INVALID_CODE);
});

test('accepts only one of five concurrent uses of a code', async ({
  client,
}) => {
  const code = await client.receiveCode();
  expect(
    await countStatuses(buildList(5, () => client.verifyCode(code))),
  ).toEqual({ 200: 1, 400: 4 });
});

test('accepts the right code on the fifth attempt', async ({ client }) => {
  const code = await client.receiveCode();
  await Promise.all(
    buildList(4, () => client.verifyCode(buildWrongCode(code))),
  );
  expect((await client.verifyCode(code)).status).toBe(200);
});

test('refuses the right code on the sixth attempt', async ({ client }) => {
  const code = await client.receiveCode();
  await Promise.all(
    buildList(5, () => client.verifyCode(buildWrongCode(code))),
  );
  expect((await client.verifyCode(code)).body).toEqual(INVALID_CODE);
});

test('gives a new code its own attempts', async ({ client, clock }) => {
  const code = await client.receiveCode();
  await Promise.all(
    buildList(5, () => client.verifyCode(buildWrongCode(code))),
  );
  clock.advance(MINUTE_MS);
  expect((await client.verifyCode(await client.receiveCode())).status).toBe(
    200,
  );
});

test('refuses a code that a newer one replaced', async ({ client, clock }) => {
  const oldCode = await client.receiveCode();
  clock.advance(MINUTE_MS);
  await client.receiveCode();
  expect((await client.verifyCode(oldCode)).body).toEqual(INVALID_CODE);
});

test('refuses a code whose message the SMTP server rejected', async ({
  client,
  smtp,
}) => {
  smtp.setBeforeReply(() => Promise.reject(new Error('Rejected')));
  await client.requestCode().expect(503);
  expect((await client.verifyCode(smtp.getLatestCode())).body).toEqual(
    INVALID_CODE,
  );
});
