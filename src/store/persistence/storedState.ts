import { z } from 'zod';
import { getApiSchema } from '../../api/getApiSchema';
import type { RootState } from '../types';

/** Raising it requires a migration from every released version. */
const FORMAT_VERSION = 1;

export const STORED_SLICES = [
  'userData',
  'account',
  'entitlement',
  'preferences',
] as const;

export type StoredState = Pick<RootState, (typeof STORED_SLICES)[number]>;

/** One document, so that a write is atomic across slices. */
export function serializeState(state: StoredState): string {
  const slices = STORED_SLICES.map(name => [name, state[name]]);
  return JSON.stringify({
    formatVersion: FORMAT_VERSION,
    state: Object.fromEntries(slices),
  });
}

/** Throws unless `json` is a valid document of a known format version. */
export function parseStoredState(json: string): StoredState {
  const schema = z.object({
    formatVersion: z.literal(FORMAT_VERSION),
    state: z.object({
      // Not `SyncChanges`: the caps on one request do not apply to the device.
      userData: z.object({
        alarms: z.array(getApiSchema('SyncedAlarm')),
        deletedAlarms: z.array(getApiSchema('AlarmTombstone')),
        settings: getApiSchema('SyncedSettings'),
        reminders: z.array(getApiSchema('SyncedReminder')),
        queue: z.record(
          z.string(),
          z.discriminatedUnion('isStamped', [
            z.object({ isStamped: z.literal(true) }),
            z.object({
              isStamped: z.literal(false),
              baseUpdatedAt: z.iso.datetime().nullable(),
            }),
          ]),
        ),
      }),
      account: z.object({
        session: z
          .object({ email: z.string(), isExpired: z.boolean() })
          .nullable(),
        lastAccountId: z.string().nullable(),
        lastSyncedAtMs: z.number().nullable(),
      }),
      entitlement: z.object({
        tier: z.enum(['free', 'pro']),
        source: z.enum(['monthly', 'yearly', 'lifetime', 'none']),
        expiresAt: z.iso.datetime().optional(),
      }),
      preferences: z.object({
        homeTimeZone: z.string(),
        hasRequestedPermission: z.boolean(),
        liveCountdownExchangeId: z.string().nullable(),
        hasUnreadableState: z.boolean(),
      }),
    }),
  });
  return schema.parse(JSON.parse(json)).state;
}
