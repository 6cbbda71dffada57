import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table accounts (
      id uuid primary key default gen_random_uuid(),
      email_hash bytea not null unique,
      -- Always read and written whole, so json avoids the conversions of jsonb.
      sync_records json not null
    );

    create table sessions (
      token_hash bytea primary key,
      account_id uuid not null references accounts on delete cascade,
      expires_at timestamptz not null
    );
    create index on sessions (account_id);
    create index on sessions (expires_at);

    create table sign_in_codes (
      email_hash bytea primary key,
      code_hash bytea not null,
      attempt_count integer not null,
      expires_at timestamptz not null
    );

    create table schedule_bundle (
      is_singleton boolean primary key default true check (is_singleton),
      version bigint not null,
      json text not null
    );

    -- rate-limiter-flexible dictates these columns and their order.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(database);
}
