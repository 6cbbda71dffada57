import escapeHtml from 'escape-html';
import type { ApiError } from '../core/ApiError.js';
import { CODE_LIFETIME_MINUTES } from '../services/auth/codeService.js';
import { renderPage } from './renderPage.js';

const CONSEQUENCES = `<section>
  <h2>Deleted at once, for good</h2>
  <p>Your account, its synced alarms and settings, and its sign-in on every device.</p>
  <h2>Kept</h2>
  <p>The alarms already on your devices, and Bellhour Pro. To end a subscription, cancel it in the App Store or Google Play.</p>
</section>`;

function formatDelay(seconds: number): string {
  const format = new Intl.RelativeTimeFormat('en');
  const minutes = Math.ceil(seconds / 60);
  return minutes <= 90
    ? format.format(minutes, 'minute')
    : format.format(Math.ceil(minutes / 60), 'hour');
}

function describeError(error: ApiError, invalidInputMessage: string): string {
  switch (error.code) {
    case 'invalid_request':
      return invalidInputMessage;
    case 'invalid_code':
      return 'That code is wrong or has expired. Check it, or send a new one.';
    case 'rate_limited':
      return `Too many tries. Try again ${formatDelay(error.details.retryAfterSeconds ?? 0)}.`;
    default:
      return 'We couldn’t finish that just now. Try again in a moment.';
  }
}

function renderInput(
  attributes: string,
  errorMessage: string | undefined,
): string {
  return errorMessage === undefined
    ? `<input ${attributes} required>`
    : `<input ${attributes} required aria-invalid="true" aria-describedby="error">
       <p id="error" role="alert">${errorMessage}</p>`;
}

export function renderEmailForm(email = '', error?: ApiError): string {
  const input = renderInput(
    `id="email" name="email" inputmode="email" autocomplete="email" autocapitalize="none" spellcheck="false" value="${escapeHtml(email)}"`,
    error &&
      describeError(
        error,
        'Enter an address like name@example.com, without accents.',
      ),
  );
  return renderPage(
    'Delete your account',
    `<p>Enter the address you sign in with. We’ll send a code to check that it’s you.</p>
    <form method="post">
      <label for="email">E-mail address</label>
      ${input}
      <button>Send code</button>
    </form>
    ${CONSEQUENCES}`,
  );
}

export function renderCodeForm(
  email: string,
  code = '',
  error?: ApiError,
): string {
  const emailInput = `<input type="hidden" name="email" value="${escapeHtml(email)}">`;
  const codeInput = renderInput(
    `id="code" name="code" inputmode="numeric" autocomplete="one-time-code" autofocus value="${escapeHtml(code)}"`,
    error && describeError(error, 'Enter the six digits from the e-mail.'),
  );
  return renderPage(
    'Enter your code',
    `<p>We sent six digits to <strong>${escapeHtml(email)}</strong>. The code works for ${CODE_LIFETIME_MINUTES} minutes.</p>
    <form method="post">
      ${emailInput}
      <label for="code">Code</label>
      ${codeInput}
      <button class="destructive">Delete account</button>
    </form>
    <form method="post">
      ${emailInput}
      <input type="hidden" name="resend" value="true">
      <button class="secondary">Send a new code</button>
    </form>
    <form><button class="secondary">Use another address</button></form>
    ${CONSEQUENCES}`,
  );
}

export function renderConfirmation(email: string): string {
  return renderPage(
    'Account deleted',
    `<p>The account for <strong>${escapeHtml(email)}</strong> is gone. You can close this page.</p>
    ${CONSEQUENCES}`,
  );
}

export function renderNoAccount(email: string): string {
  return renderPage(
    'No account found',
    `<p>Bellhour has no account for <strong>${escapeHtml(email)}</strong>, so there was nothing to delete.</p>
    <form><button>Try another address</button></form>`,
  );
}
