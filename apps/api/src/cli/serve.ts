import { type Config, publicUrl, readConfig } from '../config';
import { openShop } from '../open-shop';
import { checkCommerceSettings, unsetOf } from '../providers/choose-commerce';
import { runShop } from '../run-shop';
import { stopOnSignal } from './stop-on-signal';

const ALSO_NEEDED: Partial<Record<keyof Config, string>> = {
  PUBLIC_URL: "the shop's address on the web, for links in mail and the return from Stripe",
  SMTP_URL: 'the mail server, for receipts and password resets',
};

export async function serve(): Promise<void> {
  const config = readConfig('real', process.env);
  // Before the database opens, since that would stamp it as a real shop's.
  checkCommerceSettings(config, unsetOf(config, ALSO_NEEDED));
  const shop = await openShop(config);
  stopOnSignal((await runShop(shop)).stop);
  shop.log.info({ url: publicUrl(shop.config) }, 'The shop is ready');
}
