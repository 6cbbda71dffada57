import { createTransport } from 'nodemailer';
import { renderCodeEmail } from '../views/renderCodeEmail.js';
import type { Mailer } from './types.js';

/** Leaves time to answer within the app's 10-second request timeout. */
const SEND_TIMEOUT_MS = 7000;

class SmtpTimeoutError extends Error {}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  // These timeouts close a stalled socket, but each covers only one phase.
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SEND_TIMEOUT_MS,
    connectionTimeout: SEND_TIMEOUT_MS,
    greetingTimeout: SEND_TIMEOUT_MS,
    socketTimeout: SEND_TIMEOUT_MS,
  });

  return {
    async sendCode(message): Promise<void> {
      const delivery = transport.sendMail({
        from,
        to: message.email,
        headers: { 'Auto-Submitted': 'auto-generated' },
        ...renderCodeEmail(message),
      });
      let timer: NodeJS.Timeout | undefined;
      const timeout = new Promise<never>((_resolve, reject) => {
        timer = setTimeout(
          () =>
            reject(
              new SmtpTimeoutError(`Sending took over ${SEND_TIMEOUT_MS} ms`),
            ),
          SEND_TIMEOUT_MS,
        );
      });
      await Promise.race([delivery, timeout]).finally(() =>
        clearTimeout(timer),
      );
    },
  };
}
