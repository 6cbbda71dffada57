import type { ColumnType, Generated } from 'kysely';
import type { SyncRecords } from '../schemas/sync.js';

export interface Tables {
  accounts: {
    id: Generated<string>;
    email_hash: Buffer;
    sync_records: ColumnType<SyncRecords, string, string>;
  };
  sessions: {
    token_hash: Buffer;
    account_id: string;
    expires_at: Date;
  };
  sign_in_codes: {
    email_hash: Buffer;
    code_hash: Buffer;
    attempt_count: number;
    expires_at: Date;
  };
  schedule_bundle: {
    is_singleton: Generated<boolean>;
    /** pg reads a bigint as a string, so only SQL compares it. */
    version: number;
    json: string;
  };
}
