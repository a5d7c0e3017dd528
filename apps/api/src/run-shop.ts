import type { AddressInfo } from 'node:net';
import { handlers, workers } from './features/all';
import { createServer } from './http/create-server';
import { SetUpError } from './set-up-error';
import type { Shop } from './shop';

export interface RunningShop {
  stop(): Promise<void>;
}

/** Serves HTTP and works jobs until stopped. Stopping closes the shop. */
export async function runShop(shop: Shop): Promise<RunningShop> {
  const { config } = shop;
  const server = await createServer(shop, handlers);
  await server
    .listen({ host: config.HOST, port: config.PORT })
    .catch(async (error: NodeJS.ErrnoException) => {
      await shop.close();
      throw error.code === 'EADDRINUSE'
        ? new SetUpError(`Port ${config.PORT} is in use. Set PORT to another.`)
        : error;
    });
  config.PORT = (server.server.address() as AddressInfo).port;
  await shop.jobs.work(shop, workers);
  return {
    async stop() {
      await server.close();
      await shop.close();
    },
  };
}
