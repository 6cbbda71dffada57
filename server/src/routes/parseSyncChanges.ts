import type { z } from 'zod';
import { createRequestError, getValueAtPath } from '../core/validation.js';
import {
  syncChangesSchema,
  syncedSettingsSchema,
  type SyncRecords,
} from '../schemas/sync.js';

// An unknown settings field is a whole record: dropping it would lose an edit.
const requestSchema = syncChangesSchema.extend({
  settings: syncedSettingsSchema.strict(),
});

function findRecordIds(issue: z.core.$ZodIssue, body: unknown): string[] {
  if (issue.code === 'unrecognized_keys') {
    return issue.keys;
  }
  const [collection, indexOrField] = issue.path;
  if (collection === undefined || indexOrField === undefined) {
    return [];
  }
  if (collection === 'settings') {
    return [String(indexOrField)];
  }
  const id = getValueAtPath(body, [
    collection,
    indexOrField,
    collection === 'reminders' ? 'key' : 'id',
  ]);
  return typeof id === 'string' ? [id] : [];
}

/** Throws invalid_request with the ids of the invalid records. */
export function parseSyncChanges(body: unknown): SyncRecords {
  const result = requestSchema.safeParse(body);
  if (!result.success) {
    const { issues } = result.error;
    const refusedIds = new Set(
      issues.flatMap(issue => findRecordIds(issue, body)),
    );
    throw createRequestError(issues, [...refusedIds]);
  }
  return result.data;
}
