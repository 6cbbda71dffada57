import pg from 'pg';

// SQLSTATE prefixes: connection, read-only standby, idle transaction timeout,
// authorization, missing database, resources, shutdown or statement timeout.
const UNAVAILABLE_SQLSTATE = /^(08|25006|25P03|28|3D|53|57)/;

// pg gives these errors no code.
const CONNECTION_MESSAGE =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQLSTATE.test(error.code ?? '');
  }
  // Node reports one error per address of a host name.
  if (error instanceof AggregateError) {
    return error.errors.some(isDatabaseUnavailable);
  }
  return (
    error instanceof Error &&
    ('syscall' in error || CONNECTION_MESSAGE.test(error.message))
  );
}
