import { type Config, publicUrl } from '../../config';
import { localMail } from './local-mail';
import type { Mailer } from './mailer';

export async function chooseMail(config: Config): Promise<Mailer> {
  if (!config.SMTP_URL) return localMail;
  const from = config.MAIL_FROM ?? `orders@${new URL(publicUrl(config)).hostname}`;
  return (await import('./smtp-mail')).smtpMail(config.SMTP_URL, from);
}
