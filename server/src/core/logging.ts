import { getValueAtPath } from './validation.js';

export interface ErrorSummary {
  errorClass: string;
  errorCode?: string;
}

/** Omits the message: those of pg and Nodemailer contain addresses and values. */
export function summarizeError(error: unknown): ErrorSummary {
  const code = getValueAtPath(error, ['code']);
  return {
    errorClass: error instanceof Error ? error.constructor.name : typeof error,
    errorCode: typeof code === 'string' ? code : undefined,
  };
}
