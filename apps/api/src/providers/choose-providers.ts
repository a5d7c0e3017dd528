import type { Clock } from '../clock';
import type { Config } from '../config';
import type { Db } from '../db/database';
import { SetUpError } from '../set-up-error';
import { chooseFileStore } from './files/choose-file-store';
import type { FileStore } from './files/file-store';
import { chooseMail } from './mail/choose-mail';
import type { Mailer } from './mail/mailer';
import { localPayments } from './payments/local-payments';
import type { PaymentProvider } from './payments/payment-provider';
import { choosePush } from './push/choose-push';
import type { PushSender } from './push/push-sender';
import { localShipping } from './shipping/local-shipping';
import type { ShippingProvider } from './shipping/shipping-provider';
import { tableTax } from './tax/table-tax';
import type { TaxProvider } from './tax/tax-provider';

export interface Providers {
  files: FileStore;
  mail: Mailer;
  payments: PaymentProvider;
  push: PushSender;
  shipping: ShippingProvider;
  tax: TaxProvider;
}

/** The one place that picks adapters. Import a real one only when it is chosen, to keep start-up quick. */
export async function chooseProviders(config: Config, db: Db, clock: Clock): Promise<Providers> {
  if (config.kind === 'real') throw new SetUpError('A real shop cannot run on test cards.');
  return {
    files: await chooseFileStore(config),
    mail: await chooseMail(config),
    payments: localPayments(db, clock),
    push: await choosePush(config),
    shipping: localShipping,
    tax: tableTax,
  };
}
