import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../api-error';
import type { Shop } from '../shop';

const ID_HEADER = 'x-request-id';

/** Keeps a proxy's id when it is plain enough to log. */
export function requestId({ headers }: IncomingMessage): string {
  const given = String(headers[ID_HEADER] ?? '');
  return /^[\w-]{8,64}$/.test(given) ? given : randomUUID();
}

async function serveMetrics(server: FastifyInstance, { db, signer }: Shop, token: string): Promise<void> {
  const { Registry, Histogram, Gauge, collectDefaultMetrics } = (await import('prom-client')).default;
  const register = new Registry();
  collectDefaultMetrics({ register });
  const requests = new Histogram({
    name: 'printshop_request_seconds',
    help: 'Time to answer, by route and status',
    labelNames: ['method', 'route', 'status'],
    registers: [register],
  });
  const jobs = new Gauge({
    name: 'printshop_jobs',
    help: 'Jobs by state',
    labelNames: ['state'],
    registers: [register],
  });

  server.addHook('onResponse', (request, reply, done) => {
    const labels = {
      method: request.method,
      route: request.routeOptions.url ?? 'other',
      status: reply.statusCode,
    };
    requests.observe(labels, reply.elapsedTime / 1000);
    done();
  });
  server.get('/metrics', async (request, reply) => {
    // Comparing signatures keeps the time taken from revealing the token.
    if (
      !signer.verify(
        'metrics',
        request.headers.authorization ?? '',
        signer.sign('metrics', `Bearer ${token}`),
      )
    )
      throw new ApiError('unauthenticated', 'Send METRICS_TOKEN as a bearer token.');
    const { rows } = await db.execute<{ state: string; count: number }>(
      sql`select state::text, count(*)::int from pgboss.job group by 1`,
    );
    jobs.reset();
    for (const { state, count } of rows) jobs.set({ state }, count);
    return reply.type(register.contentType).send(await register.metrics());
  });
}

/** Request ids, a debug log that holds no URL or header, and Prometheus metrics behind a token. */
export async function watchRequests(server: FastifyInstance, shop: Shop): Promise<void> {
  const { LOG_LEVEL, METRICS_TOKEN } = shop.config;
  server.addHook('onRequest', (request, reply, done) => {
    void reply.header(ID_HEADER, request.id);
    done();
  });
  if (LOG_LEVEL === 'debug')
    server.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) =>
      log.debug(
        { method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) },
        'Answered',
      ),
    );
  if (METRICS_TOKEN) await serveMetrics(server, shop, METRICS_TOKEN);
  else
    server.get('/metrics', () =>
      Promise.reject(new ApiError('not_found', 'Metrics are off. Set METRICS_TOKEN.')),
    );
}
