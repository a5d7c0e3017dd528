import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** An HTTP server on a free loopback port. `answer` gets each request with its whole body. */
export async function loopback(answer) {
  const server = createServer(async (request, response) => {
    const { status = 200, headers = {}, body = {} } = (await answer(request, await buffer(request))) ?? {};
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => void server.close().closeAllConnections(),
  };
}
