export type CodePurpose = 'signIn' | 'deleteAccount';

export interface CodeMessage {
  email: string;
  code: string;
  purpose: CodePurpose;
  lifetimeMinutes: number;
}

export interface Mailer {
  /** Rejects unless the message was accepted for delivery. */
  sendCode(message: CodeMessage): Promise<void>;
}
