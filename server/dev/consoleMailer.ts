import type { Mailer } from '../src/mail/types.js';

export const consoleMailer: Mailer = {
  async sendCode({ email, code }): Promise<void> {
    console.log(`Sign-in code for ${email}: ${code}`);
  },
};
