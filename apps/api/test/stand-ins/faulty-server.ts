import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/**
 * A service on loopback. `answer` returns `[status, body]`. A fault spoils a call:
 * `lost` does the work and drops the reply, `hang` never answers, and 429 and 502 refuse without doing it.
 */
export async function faultyServer(answer) {
  const planned = [];
  const service = {
    /** Spoils the next calls whose "METHOD /path" matches. */
    fail: (pattern, fault, times = 1) => planned.push({ pattern, fault, times }),
    /** May return a fault for any call. */
    chance: () => undefined,
    heal: () => void planned.splice(0),
  };
  const server = createServer(async (request, reply) => {
    const body = await text(request).catch(() => undefined);
    if (body === undefined) return;
    const url = new URL(request.url, service.url);
    const call = `${request.method} ${url.pathname}`;
    const plan = planned.find(({ pattern, times }) => times > 0 && pattern.test(call));
    if (plan) plan.times -= 1;
    const fault = plan?.fault ?? service.chance();
    if (fault === 'hang') return;
    if (fault === 502)
      return void reply.writeHead(502, { 'content-type': 'text/html' }).end('<h1>Bad Gateway</h1>');
    const [status, result] =
      fault === 429
        ? [429, { error: { code: 'rate_limit', message: 'Too many requests.' } }]
        : answer({ call, url, body, headers: request.headers });
    if (fault === 'lost') return void request.socket.destroy();
    reply.writeHead(status).end(Buffer.isBuffer(result) ? result : JSON.stringify(result));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(service, {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  });
}

/** Runs the entry of `table` whose "METHOD /path" matches, where `*` stands for an id. */
export function dispatch(table, call, ...rest) {
  for (const [route, run] of Object.entries(table)) {
    const match = new RegExp(`^${route.replace('*', '([^/]+)')}$`).exec(call);
    if (match) return run(...rest, match[1]);
  }
  throw new Error(`The stand-in has no ${call}`);
}

export const postEvent = (url, body, headers) =>
  fetch(url, { method: 'POST', body, headers: { 'content-type': 'application/json', ...headers } });
