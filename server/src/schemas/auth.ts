import { z } from 'zod';
import { accountIdSchema } from './common.js';

/** Folds full-width characters and drops the invisible ones that pasting adds. */
function normalizeInput(text: string): string {
  return text.normalize('NFKC').replace(/\p{Cf}/gu, '');
}

const EMAIL_MESSAGE =
  'Expected an ASCII e-mail address such as name@example.com';

const emailSchema = z
  .string()
  .max(320)
  .transform(text => normalizeInput(text).trim().toLowerCase())
  .pipe(
    z
      // zod's default pattern refuses valid characters such as & and =.
      .email({ pattern: z.regexes.html5Email, error: EMAIL_MESSAGE })
      .regex(/@.+\./, EMAIL_MESSAGE)
      .max(254),
  )
  .describe('Case, character width and surrounding spaces are ignored.');

const codeSchema = z
  .string()
  .max(32)
  .transform(text => normalizeInput(text).replace(/[\s\p{Pd}]/gu, ''))
  .pipe(z.string().regex(/^\d{6}$/, 'Expected six digits from 0 to 9'))
  .describe('Six digits. Character width, spaces and dashes are ignored.');

export const codeRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'CodeRequest' });

export const verifyRequestSchema = z
  .object({ email: emailSchema, code: codeSchema })
  .meta({ id: 'VerifyRequest' });

export const verifyResponseSchema = z
  .object({ token: z.string().min(1), accountId: accountIdSchema })
  .meta({ id: 'VerifyResponse' });

/** Values stay as typed, so that the page can show them again with an error. */
export const deletionFormSchema = z.object({
  email: z.string(),
  code: z.string().optional().describe('Omitted to request a code.'),
  resend: z
    .literal('true')
    .optional()
    .describe('Set when a code was sent before.'),
});

export type VerifyResponse = z.infer<typeof verifyResponseSchema>;
