import { expect, test } from 'vitest';
import { configSchema, loadConfig } from './config.js';

const REQUIRED = {
  DATABASE_URL: 'postgres://localhost/bellhour',
  SMTP_URL: 'smtps://user:password@mail.example.com',
  MAIL_FROM: 'Bellhour <codes@example.com>',
  HASH_SECRET: 's'.repeat(32),
};

test('defaults to port 3000 and no trusted proxy', () => {
  expect(loadConfig(configSchema, REQUIRED)).toEqual({
    ...REQUIRED,
    PORT: 3000,
    TRUSTED_PROXIES: [],
    LOG_LEVEL: 'info',
  });
});

test('treats a blank variable as unset', () => {
  expect(loadConfig(configSchema, { ...REQUIRED, PORT: ' ' }).PORT).toBe(3000);
});

test('splits the trusted proxies', () => {
  const config = loadConfig(configSchema, {
    ...REQUIRED,
    TRUSTED_PROXIES: ' 10.0.0.0/8 , ::1',
  });
  expect(config.TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1']);
});

test('names every missing variable at once', () => {
  expect(() => loadConfig(configSchema, {})).toThrow(
    /DATABASE_URL.*SMTP_URL.*MAIL_FROM.*HASH_SECRET/s,
  );
});

test.each([
  [
    'DATABASE_URL',
    'mysql://user:password@localhost',
    'DATABASE_URL: Expected a postgres:// URL',
  ],
  [
    'SMTP_URL',
    'mail.example.com',
    'SMTP_URL: Expected an smtp:// or smtps:// URL',
  ],
  [
    'HASH_SECRET',
    'short',
    'HASH_SECRET: Expected at least 32 characters; generate them with `openssl rand -base64 32`',
  ],
  ['PORT', 'http', 'PORT: Expected a port from 0 to 65535'],
  [
    'TRUSTED_PROXIES',
    'true',
    'TRUSTED_PROXIES[0]: Expected an IP address or CIDR range',
  ],
])('refuses %s=%s without repeating the value', (name, value, expectedLine) => {
  expect(() =>
    loadConfig(configSchema, { ...REQUIRED, [name]: value }),
  ).toThrow(new Error(`Invalid configuration:\n  ${expectedLine}`));
});
