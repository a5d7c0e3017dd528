import { publicUrl, readConfig } from '../config';
import { openShop } from '../open-shop';
import { runShop } from '../run-shop';
import { stopOnSignal } from './stop-on-signal';

export async function serve(): Promise<void> {
  const shop = await openShop(readConfig('real', process.env));
  stopOnSignal((await runShop(shop)).stop);
  shop.log.info({ url: publicUrl(shop.config) }, 'The shop is ready');
}
