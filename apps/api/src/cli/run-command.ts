import { existsSync, readFileSync } from 'node:fs';
import { type IncomingMessage, request } from 'node:http';
import { createInterface } from 'node:readline';
import { COMMAND_MEDIA_TYPE, type CommandDoor, type CommandEvent, doorPath } from '../commands/command-door';
import type { Commands, UntypedCommand } from '../commands/commands';
import { type Config, readConfig } from '../config';
import { SetUpError } from '../set-up-error';

/** Undefined when no embedded shop is running. One that was killed leaves its token behind, and no one answers. */
async function askRunningShop(
  config: Config,
  name: string,
  input: unknown,
): Promise<IncomingMessage | undefined> {
  if (config.DATABASE_URL || !existsSync(doorPath(config))) return undefined;
  const { port, token }: CommandDoor = JSON.parse(readFileSync(doorPath(config), 'utf8'));
  const reply = await new Promise<IncomingMessage | undefined>((resolve) =>
    request(
      {
        host: '127.0.0.1',
        port,
        path: `/${name}`,
        method: 'POST',
        headers: { authorization: `Bearer ${token}` },
      },
      resolve,
    )
      .on('error', () => resolve(undefined))
      .end(JSON.stringify(input)),
  );
  if (reply?.headers['content-type'] === COMMAND_MEDIA_TYPE) return reply;
  reply?.destroy();
  return undefined;
}

async function follow(reply: IncomingMessage, onProgress: (progress: unknown) => void): Promise<unknown> {
  const stopped = new SetUpError('The shop stopped before the command had finished.');
  try {
    for await (const line of createInterface(reply)) {
      const event: CommandEvent = JSON.parse(line);
      if ('result' in event) return event.result;
      if ('error' in event) throw new SetUpError(event.error);
      onProgress(event.progress);
    }
  } catch (error) {
    if (error instanceof SetUpError) throw error;
  }
  throw stopped;
}

/** Runs one of `commands` on a shop of either kind: inside it if it is running on the embedded database, or else here. */
export async function runCommand<Name extends keyof Commands>(
  name: Name,
  input: Parameters<Commands[Name]>[1],
  onProgress?: Parameters<Commands[Name]>[2],
): Promise<Awaited<ReturnType<Commands[Name]>>> {
  const config = readConfig('real', process.env);
  const report = (onProgress ?? (() => undefined)) as (progress: unknown) => void;
  const reply = await askRunningShop(config, name, input);
  if (reply) return (await follow(reply, report)) as never;
  const { commands } = await import('../commands/commands');
  const { withStores } = await import('./with-stores');
  return (await withStores(config, (stores) =>
    (commands[name] as UntypedCommand)({ ...stores, config }, input, report),
  )) as never;
}
