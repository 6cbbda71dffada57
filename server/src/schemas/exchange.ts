import { z } from 'zod';
import {
  dateSchema,
  exchangeIdSchema,
  nameSchema,
  timeZoneSchema,
  wallTimeSchema,
  weekdaysSchema,
} from './common.js';

const rangeShape = { start: wallTimeSchema, end: wallTimeSchema };

export const timeRangeSchema = z.object(rangeShape).meta({ id: 'TimeRange' });

const daySessionShape = {
  kind: z.enum(['pre', 'regular', 'after']),
  ...rangeShape,
  label: z
    .enum(['overnight', 'preOpen', 'postClose'])
    .optional()
    .describe(
      'Only an overnight session has start later than end: it starts on the evening before its trading date.',
    ),
};

const daySessionSchema = z.object(daySessionShape).meta({ id: 'DaySession' });

const sessionSchema = z
  .object({
    ...daySessionShape,
    days: weekdaysSchema,
    validFrom: dateSchema.optional(),
    validThrough: dateSchema.optional(),
  })
  .meta({ id: 'Session' });

export const exchangeSchema = z
  .object({
    id: exchangeIdSchema,
    name: nameSchema,
    code: nameSchema,
    region: z.enum(['americas', 'europe', 'asiaPacific']),
    tz: timeZoneSchema,
    currency: z.string().regex(/^[A-Z]{3}$/, 'Expected an ISO 4217 code'),
    city: nameSchema,
    country: z
      .string()
      .regex(/^[A-Z]{2}$/, 'Expected an ISO 3166-1 alpha-2 code'),
    aliases: z.array(nameSchema).max(100),
    coverageEnd: dateSchema,
    sessions: z.array(sessionSchema).min(1).max(200),
    lunch: timeRangeSchema.optional(),
  })
  .meta({ id: 'Exchange' });

export const holidaySchema = z
  .object({
    exchangeId: exchangeIdSchema,
    date: dateSchema,
    name: nameSchema,
    earlyClose: wallTimeSchema.optional(),
    afterHours: z
      .object({ ...rangeShape, label: z.enum(['postClose']).optional() })
      .optional()
      .describe('The after-hours session of a half day. Requires earlyClose.'),
    sessions: z
      .array(daySessionSchema)
      .min(1)
      .max(20)
      .optional()
      .describe(
        'Replaces the sessions of the date. Has exactly one regular session and excludes earlyClose.',
      ),
    projected: z.boolean().optional(),
  })
  .meta({
    id: 'Holiday',
    description:
      'With neither earlyClose nor sessions, the exchange is closed.',
  });

export type TimeRange = z.infer<typeof timeRangeSchema>;
export type DaySession = z.infer<typeof daySessionSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type Exchange = z.infer<typeof exchangeSchema>;
export type Holiday = z.infer<typeof holidaySchema>;
