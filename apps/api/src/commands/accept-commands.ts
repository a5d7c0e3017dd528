import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { ApiError } from '../api-error';
import { SetUpError } from '../set-up-error';
import type { Shop } from '../shop';
import { COMMAND_MEDIA_TYPE, type CommandDoor, type CommandEvent, doorPath } from './command-door';
import { commands, type UntypedCommand } from './commands';

const digest = (text: string): Buffer => createHash('sha256').update(text).digest();

/**
 * The embedded database admits one process, so while the shop runs it does the commands' work for them.
 * It listens on a loopback port of its own, which a proxy in front of the shop never reaches. Returns how to stop.
 */
export async function acceptCommands(shop: Shop): Promise<() => Promise<void>> {
  if (shop.config.DATABASE_URL) return async () => undefined;
  const token = randomBytes(32).toString('base64url');
  const byPath = new Map(Object.entries(commands).map(([name, run]) => [`/${name}`, run as UntypedCommand]));

  const server = createServer(async (request, response) => {
    const command = byPath.get(request.url ?? '');
    const isOwner = timingSafeEqual(digest(request.headers.authorization ?? ''), digest(`Bearer ${token}`));
    if (!isOwner || !command) return void response.writeHead(isOwner ? 404 : 401).end();
    response.writeHead(200, { 'content-type': COMMAND_MEDIA_TYPE });
    const send = (event: CommandEvent): void => void response.write(`${JSON.stringify(event)}\n`);
    try {
      send({ result: (await command(shop, await json(request), (progress) => send({ progress }))) ?? null });
    } catch (err) {
      const isExpected = err instanceof ApiError || err instanceof SetUpError;
      if (!isExpected) shop.log.error({ err, command: request.url }, 'A command failed');
      send({ error: isExpected ? err.message : "The command failed. The shop's log says why." });
    }
    response.end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const door: CommandDoor = { port: (server.address() as AddressInfo).port, token };
  await writeFile(doorPath(shop.config), JSON.stringify(door), { mode: 0o600 });

  return async () => {
    await rm(doorPath(shop.config), { force: true });
    server.close().closeAllConnections();
  };
}
