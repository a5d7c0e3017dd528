import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../api-error';

const REQUESTS_PER_MINUTE = 6000;

/** Counts in memory, so that a flood costs the database nothing. Limits that must be exact count there instead. */
export async function limitFloods(server: FastifyInstance): Promise<void> {
  await server.register(rateLimit, {
    max: REQUESTS_PER_MINUTE,
    timeWindow: 60_000,
    errorResponseBuilder: () => new ApiError('rate_limited', 'Too many requests. Try again in a minute.'),
  });
}
