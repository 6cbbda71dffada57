import { z } from 'zod';
import { formatIssue } from './validation.js';

const PORT_MESSAGE = 'Expected a port from 0 to 65535';
const SECRET_MESSAGE =
  'Expected at least 32 characters; generate them with `openssl rand -base64 32`';
const SENDER_MESSAGE =
  'Expected a sender such as "Bellhour <codes@example.com>"';

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'Expected an IP address or CIDR range',
);

export const configSchema = z.object({
  DATABASE_URL: z
    .string('Expected a postgres:// URL')
    .regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'Expected an smtp:// or smtps:// URL',
  }),
  MAIL_FROM: z.string(SENDER_MESSAGE).regex(/\S@\S/, SENDER_MESSAGE),
  HASH_SECRET: z.string(SECRET_MESSAGE).min(32, SECRET_MESSAGE),
  PORT: z.coerce
    .number(PORT_MESSAGE)
    .int(PORT_MESSAGE)
    .min(0, PORT_MESSAGE)
    .max(65_535, PORT_MESSAGE)
    .default(3000),
  TRUSTED_PROXIES: z
    .string()
    .transform(list => list.split(/\s*,\s*/))
    .pipe(z.array(proxySchema))
    .default([]),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});

/** Blank variables count as unset. The error names variables, never their values. */
export function loadConfig<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv,
): Config {
  const entries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    const lines = result.error.issues.map(formatIssue);
    throw new Error(['Invalid configuration:', ...lines].join('\n  '));
  }
  return result.data;
}
