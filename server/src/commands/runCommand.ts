export function describeFailure(error: unknown): string {
  // A failed connection to a host with several addresses has no message of its own.
  if (error instanceof AggregateError) {
    return error.errors.map(describeFailure).join('; ');
  }
  return error instanceof Error ? error.message : String(error);
}

/** Reports a failure as its message and exit code 1, without a stack trace. */
export function runCommand(name: string, command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    process.stderr.write(`${name} failed. ${describeFailure(error)}\n`, () =>
      process.exit(1),
    );
  });
}
