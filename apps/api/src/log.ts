import { DrizzleQueryError } from 'drizzle-orm';
import { type Logger, pino } from 'pino';
import type { Config } from './config';

/** Drizzle's message lists a query's parameters, and SDK errors carry request headers: neither is logged. */
function describeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) return { query: error.query, ...describeError(error.cause) };
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    type: error.name,
    code: (error as { code?: unknown }).code,
    message: error.message,
    stack: error.stack,
  };
}

export const createLog = (config: Config): Logger =>
  pino({ level: config.LOG_LEVEL, serializers: { err: describeError } });
