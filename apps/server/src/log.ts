import type { Logger } from 'pino';
import { DrizzleQueryError } from 'drizzle-orm';
import { pino } from 'pino';

/** Drizzle's errors quote the query's parameters, and others carry requests and rows, so only these parts are logged. */
function describeError(thrown: unknown) {
  const error = thrown instanceof DrizzleQueryError
    ? thrown.cause
    : thrown;
  return error instanceof Error
    ? { message: error.message, stack: error.stack }
    : { message: 'Something other than an error was thrown' };
}

export function createLog(level: string): Logger {
  return pino({
    level,
    serializers: { err: describeError },
  });
}
