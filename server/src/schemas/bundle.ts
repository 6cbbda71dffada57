import { z } from 'zod';
import {
  dateSchema,
  instantSchema,
  nameSchema,
  timeZoneSchema,
  wallTimeSchema,
} from './common.js';
import { exchangeSchema, holidaySchema, timeRangeSchema } from './exchange.js';

export const MAX_BUNDLE_BYTES = 1_000_000;

const bankSchema = z.enum(['FED', 'ECB', 'BOJ', 'BOE']);

const centralBankSchema = z
  .object({
    bank: bankSchema,
    tz: timeZoneSchema,
    hasFixedTime: z.boolean(),
    coverageEnd: dateSchema,
  })
  .meta({ id: 'CentralBank' });

const centralBankEventSchema = z
  .object({ bank: bankSchema, dateTimeUtc: instantSchema })
  .meta({ id: 'CentralBankEvent' });

const futuresScheduleSchema = z
  .object({
    symbol: z.enum(['ES', 'NQ']),
    tz: timeZoneSchema,
    openSunday: wallTimeSchema,
    dailyHalt: timeRangeSchema,
    closeFriday: wallTimeSchema,
    coverageEnd: dateSchema,
  })
  .meta({ id: 'FuturesSchedule' });

const futuresHolidaySchema = z
  .object({
    date: dateSchema,
    name: nameSchema,
    earlyClose: wallTimeSchema.optional(),
    projected: z.boolean().optional(),
  })
  .meta({ id: 'FuturesHoliday' });

const fundingWindowSchema = z
  .object({
    intervalHours: z.int().min(1).max(24),
    anchorsUtc: z.array(wallTimeSchema).min(1).max(24),
  })
  .meta({ id: 'FundingWindow' });

export const scheduleBundleSchema = z
  .object({
    version: z.int().min(1),
    generatedAt: instantSchema,
    exchanges: z.array(exchangeSchema).min(1).max(200),
    holidays: z.array(holidaySchema).max(20_000),
    centralBanks: z.array(centralBankSchema).max(50),
    centralBankEvents: z.array(centralBankEventSchema).max(2_000),
    futures: z.array(futuresScheduleSchema).min(1).max(50),
    futuresHolidays: z.array(futuresHolidaySchema).max(2_000),
    funding: fundingWindowSchema,
  })
  .meta({
    id: 'ScheduleBundle',
    description: `At most ${MAX_BUNDLE_BYTES} bytes of JSON.`,
  });

export const bundleQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d{1,15}$/, 'Expected a non-negative integer')
    .transform(Number)
    .optional()
    .meta({ type: 'integer', minimum: 0 })
    .describe('The version that the client already has.'),
});

export type ScheduleBundle = z.infer<typeof scheduleBundleSchema>;
