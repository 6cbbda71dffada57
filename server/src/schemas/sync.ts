import { z } from 'zod';
import {
  accountIdSchema,
  exchangeIdSchema,
  timestampSchema,
  wallTimeSchema,
  weekdaysSchema,
} from './common.js';

export const MAX_LIVE_ALARMS = 500;
export const MAX_ALARM_IDS = 10_000;
export const MAX_REMINDERS = 10_000;

// One spelling per id, because clients compare ids as strings.
const alarmIdSchema = z
  .string()
  .regex(
    /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/,
    'Expected a lower-case UUID',
  );

const syncedAlarmSchema = z
  .object({
    id: alarmIdSchema,
    exchangeId: exchangeIdSchema,
    event: z.enum([
      'preMarket',
      'open',
      'lunchStart',
      'lunchEnd',
      'close',
      'afterHours',
    ]),
    offsetMin: z.int().min(0).max(120),
    days: weekdaysSchema,
    sound: z
      .string()
      .regex(/^[a-z]{1,32}$/, 'Expected 1 to 32 lower-case letters'),
    enabled: z.boolean(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'SyncedAlarm' });

const alarmTombstoneSchema = z
  .object({ id: alarmIdSchema, updatedAt: timestampSchema })
  .meta({ id: 'AlarmTombstone' });

const syncedReminderSchema = z
  .object({
    key: z
      .string()
      .regex(
        /^[A-Za-z]{1,32}:[A-Za-z0-9]{1,16}:\d{4}-\d{2}-\d{2}$/,
        'Expected a key such as holiday:XNYS:2027-01-18',
      ),
    enabled: z.boolean(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'SyncedReminder' });

const localeSchema = z
  .string()
  .max(35)
  .regex(/^[A-Za-z]{2,3}(-[A-Za-z0-9]{1,8})*$/, 'Expected a BCP 47 tag');

function createSettingSchema<Value extends z.ZodType>(
  value: Value,
): z.ZodOptional<
  z.ZodObject<{ value: Value; updatedAt: typeof timestampSchema }>
> {
  return z.object({ value, updatedAt: timestampSchema }).optional();
}

export const syncedSettingsSchema = z
  .object({
    theme: createSettingSchema(z.int().min(1).max(8)),
    mode: createSettingSchema(z.enum(['light', 'dark', 'system'])),
    locale: createSettingSchema(localeSchema.nullable()),
    use24h: createSettingSchema(z.boolean().nullable()),
    dstAlerts: createSettingSchema(z.boolean()),
    overlapAlerts: createSettingSchema(z.boolean()),
    cbAlerts: createSettingSchema(z.boolean()),
    digestTime: createSettingSchema(wallTimeSchema.nullable()),
    pinnedExchangeId: createSettingSchema(exchangeIdSchema),
    favoriteExchangeIds: createSettingSchema(
      z.array(exchangeIdSchema).max(200),
    ),
  })
  .meta({ id: 'SyncedSettings' });

const recordsShape = {
  alarms: z.array(syncedAlarmSchema).max(MAX_ALARM_IDS),
  deletedAlarms: z.array(alarmTombstoneSchema).max(MAX_ALARM_IDS),
  settings: syncedSettingsSchema,
  reminders: z.array(syncedReminderSchema).max(MAX_REMINDERS),
};

export const syncChangesSchema = z
  .object(recordsShape)
  .meta({ id: 'SyncChanges' });

export const syncStateSchema = z
  .object({
    ...recordsShape,
    serverTime: timestampSchema,
    accountId: accountIdSchema,
  })
  .meta({ id: 'SyncState' });

export type SyncedAlarm = z.infer<typeof syncedAlarmSchema>;
export type AlarmTombstone = z.infer<typeof alarmTombstoneSchema>;
export type SyncedSettings = z.infer<typeof syncedSettingsSchema>;
/** The shape of both a request's changes and an account's stored records. */
export type SyncRecords = z.infer<typeof syncChangesSchema>;
export type SyncState = z.infer<typeof syncStateSchema>;
