import { publicUrl, readConfig } from '../config';
import { openShop } from '../open-shop';
import { checkRealShopSettings } from '../providers/choose-commerce';
import { runShop } from '../run-shop';
import { stopOnSignal } from './stop-on-signal';

export async function serve(): Promise<void> {
  const config = readConfig('real', process.env);
  // Before the database opens, since that would stamp it as a real shop's.
  checkRealShopSettings(config);
  const shop = await openShop(config);
  stopOnSignal((await runShop(shop)).stop);
  shop.log.info({ url: publicUrl(shop.config) }, 'The shop is ready');
}
