import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

const TIMEOUT_MS = 15_000;

/** `smtps://` starts with TLS. `smtp://` upgrades to it when the server offers it. */
export function smtpMail(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: 2 * TIMEOUT_MS,
  });
  return {
    verify: () => transport.verify(),
    // As an object, the recipient is never read as a list of addresses.
    send: async ({ to, ...mail }) =>
      void (await transport.sendMail({ ...mail, from, to: { name: '', address: to } })),
  };
}
