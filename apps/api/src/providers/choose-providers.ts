import type { Clock } from '../clock';
import type { Config } from '../config';
import type { Db } from '../db/database';
import { type Commerce, chooseCommerce } from './choose-commerce';
import { chooseFileStore } from './files/choose-file-store';
import type { FileStore } from './files/file-store';
import { chooseMail } from './mail/choose-mail';
import type { Mailer } from './mail/mailer';
import { choosePush } from './push/choose-push';
import type { PushSender } from './push/push-sender';

export interface Providers extends Commerce {
  files: FileStore;
  mail: Mailer;
  push: PushSender;
}

/** The one place that picks adapters. Import a real one only when it is chosen, to keep start-up quick. */
export async function chooseProviders(config: Config, db: Db, clock: Clock): Promise<Providers> {
  return {
    ...(await chooseCommerce(config, db, clock)),
    files: await chooseFileStore(config),
    mail: await chooseMail(config),
    push: await choosePush(config),
  };
}
