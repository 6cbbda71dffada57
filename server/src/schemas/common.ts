import { z } from 'zod';

export const exchangeIdSchema = z
  .string()
  .regex(/^[A-Z0-9]{4}$/, 'Expected a four-character MIC such as XNYS');

export const wallTimeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected a time from 00:00 to 23:59');

export const dateSchema = z.iso.date('Expected an existing date as YYYY-MM-DD');

// The patterns tell OpenAPI what zod checks: `format: date-time` allows offsets.
export const instantSchema = z.iso
  .datetime('Expected a UTC instant such as 2027-01-27T19:00:00Z')
  .meta({ pattern: 'Z$' });

/** The width is fixed, so string order equals chronological order. */
export const timestampSchema = z.iso
  .datetime({
    precision: 3,
    error: 'Expected a UTC timestamp such as 2027-01-12T15:00:00.000Z',
  })
  .meta({ pattern: String.raw`\.\d{3}Z$` });

export const weekdaysSchema = z
  .array(z.int().min(1).max(7))
  .min(1)
  .max(7)
  .describe('ISO weekdays: 1 is Monday.');

export const accountIdSchema = z
  .string()
  .min(1)
  .describe('Opaque, and stable until the account is deleted.');

export const nameSchema = z
  .string()
  .min(1)
  .max(200)
  // eslint-disable-next-line no-control-regex -- the pattern excludes them
  .regex(/^[^\u0000-\u001f]*$/, 'Expected text without control characters');

export const timeZoneSchema = z
  .string()
  .max(64)
  .regex(/^[A-Z][\w+/-]*$/, 'Expected an IANA time zone such as Asia/Tokyo');
