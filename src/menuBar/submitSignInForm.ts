import { getApiSchema } from '../api/getApiSchema';
import { parseJson } from './parseOrIgnore';
import { sendRequest } from './sendRequest';
import type { MenuBarHost } from './types';

export type SignInError =
  | 'invalidEmail'
  | 'invalidCode'
  | 'rateLimited'
  | 'unreachable'
  | 'tokenNotSaved'
  | 'sessionEnded';

export type SignInForm = { step: 'email' } | { step: 'code'; email: string };

export type SignInResult =
  | { kind: 'codeSent'; email: string }
  | { kind: 'verified'; email: string; token: string }
  | { kind: 'failed'; error: SignInError };

function toFailure(status: number, inputError: SignInError): SignInResult {
  const errorsByStatus: Record<number, SignInError | undefined> = {
    400: inputError,
    413: inputError,
    429: 'rateLimited',
  };
  return { kind: 'failed', error: errorsByStatus[status] ?? 'unreachable' };
}

/** The server normalizes and validates both the address and the code. */
export async function submitSignInForm(
  host: MenuBarHost,
  form: SignInForm,
  text: string,
): Promise<SignInResult> {
  if (form.step === 'email') {
    const email = text.trim();
    const { status } = await sendRequest(host, 'POST', '/auth/request-code', {
      body: { email },
    });
    return status === 204
      ? { kind: 'codeSent', email }
      : toFailure(status, 'invalidEmail');
  }
  const { status, body } = await sendRequest(host, 'POST', '/auth/verify', {
    body: { email: form.email, code: text },
  });
  const verification = parseJson(body, getApiSchema('VerifyResponse'));
  return verification
    ? { kind: 'verified', email: form.email, token: verification.token }
    : toFailure(status, 'invalidCode');
}
