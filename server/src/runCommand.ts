function describeError(error: unknown): string {
  // A refused connection to a dual-stack host is an AggregateError with an empty message.
  if (error instanceof AggregateError) return error.errors.map(describeError).join('\n');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}

/** Runs a command-line entry point. A failure prints its message and exits with status 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(describeError(error));
    process.exit(1);
  });
}

/** Calls `shutDown` on the first SIGINT or SIGTERM, then exits. */
export function registerShutdownHandler(shutDown: () => Promise<void>): void {
  let isShuttingDown = false;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      if (isShuttingDown) return;
      isShuttingDown = true;
      runCommand(async () => {
        await shutDown();
        process.exit(0);
      });
    });
  }
}
