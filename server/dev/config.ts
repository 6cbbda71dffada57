import { z } from 'zod';
import { configSchema } from '../src/core/config.js';

const { shape } = configSchema;

export const devConfigSchema = configSchema
  .partial({ DATABASE_URL: true, SMTP_URL: true })
  .extend({
    MAIL_FROM: shape.MAIL_FROM.default('Bellhour <codes@bellhour.test>'),
    // Constant, so that the accounts in a development database survive a restart.
    HASH_SECRET: shape.HASH_SECRET.default(
      'development-secret-not-for-production',
    ),
    LOG_LEVEL: shape.LOG_LEVEL.unwrap().default('warn'),
    PREVIEW_ORIGIN: z
      .url({
        protocol: /^https?$/,
        error: 'Expected an origin such as http://localhost:5173',
      })
      .transform(url => [new URL(url).origin])
      .default(['http://localhost:5173', 'http://127.0.0.1:5173']),
  });
