import supertest from 'supertest';
import { NO_CHANGES } from './records.js';
import type { SmtpListener } from './smtpListener.js';

export const EMAIL = 'trader@example.com';

export function createClient(baseUrl: string, smtp: SmtpListener) {
  const http = supertest(baseUrl);
  const requestCode = (email = EMAIL) =>
    http.post('/auth/request-code').send({ email });
  const verifyCode = (code: string, email = EMAIL) =>
    http.post('/auth/verify').send({ email, code });

  async function receiveCode(email = EMAIL) {
    await requestCode(email).expect(204);
    return smtp.getLatestCode();
  }

  async function signIn(email = EMAIL) {
    const response = await verifyCode(await receiveCode(email), email).expect(
      200,
    );
    const { token, accountId } = response.body;
    const headers = { Authorization: `Bearer ${token}` };
    return {
      token,
      accountId,
      headers,
      getSync: () => http.get('/sync').set(headers),
      putSync: (changes: object) =>
        http
          .put('/sync')
          .set(headers)
          .send({ ...NO_CHANGES, ...changes }),
      signOut: () => http.post('/auth/sign-out').set(headers),
      deleteAccount: () => http.delete('/account').set(headers),
    };
  }

  return { http, requestCode, verifyCode, receiveCode, signIn };
}

export type Client = ReturnType<typeof createClient>;
export type Device = Awaited<ReturnType<Client['signIn']>>;

export function buildWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}
