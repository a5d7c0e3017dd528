import { readFileSync } from 'node:fs';
import { NOTIFICATION_CHANNEL } from '@printshop/contract';
import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';
import { SetUpError } from '../../set-up-error';
import type { PushMessage, PushSender } from './push-sender';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const TIMEOUT_MS = 10_000;
/** FCM asks for a minute's pause after a 429 that names no other. */
const QUOTA_PAUSE_SECONDS = 60;

const serviceAccount = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});
const grant = z.object({ access_token: z.string(), expires_in: z.number() });

async function readAccount(path: string) {
  try {
    const account = serviceAccount.parse(JSON.parse(readFileSync(path, 'utf8')));
    return { ...account, key: await importPKCS8(account.private_key, 'RS256') };
  } catch {
    throw new SetUpError(
      `FCM_SERVICE_ACCOUNT must name a Firebase service account's JSON key, and ${path} is not one.`,
    );
  }
}

/** A repeat of a message takes the place of its first copy on the device. */
const toFcm = ({ to, title, body, data }: PushMessage): object => ({
  token: to,
  notification: { title, body },
  data,
  android: { priority: 'HIGH', notification: { tag: data.id, channel_id: NOTIFICATION_CHANNEL } },
  apns: { headers: { 'apns-collapse-id': data.id }, payload: { aps: { sound: 'default' } } },
});

/** Other refusals can be the fault of our payload or settings, and must not cost every customer their token. */
const blamesToken = (status: number, reply: string): boolean =>
  (status === 404 && reply.includes('"UNREGISTERED"')) ||
  (status === 400 && /"message\.token"|registration token/i.test(reply));

/** Firebase Cloud Messaging's HTTP v1 API, which also relays to iOS. */
export async function fcmPush(accountPath: string, baseUrl: string): Promise<PushSender> {
  const account = await readAccount(accountPath);
  let access: { token: Promise<string>; untilMs: number } | undefined;

  async function signIn(): Promise<z.output<typeof grant>> {
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(account.client_email)
      .setAudience(account.token_uri)
      .setIssuedAt()
      .setExpirationTime('30m')
      .sign(account.key);
    const reply = await fetch(account.token_uri, {
      method: 'POST',
      body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!reply.ok) throw new Error(`Google refused the FCM service account with HTTP ${reply.status}`);
    return grant.parse(await reply.json());
  }

  /** Messages that are sent together share one sign-in. */
  function accessToken(): Promise<string> {
    if (access && Date.now() < access.untilMs) return access.token;
    const fresh = {
      untilMs: Date.now() + TIMEOUT_MS,
      token: signIn().then(({ access_token, expires_in }) => {
        fresh.untilMs = Date.now() + (expires_in - 60) * 1000;
        return access_token;
      }),
    };
    access = fresh;
    return fresh.token;
  }

  return {
    async send(message) {
      const reply = await fetch(new URL(`/v1/projects/${account.project_id}/messages:send`, baseUrl), {
        method: 'POST',
        headers: { authorization: `Bearer ${await accessToken()}`, 'content-type': 'application/json' },
        body: JSON.stringify({ message: toFcm(message) }),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      const text = await reply.text();
      if (reply.ok) return 'sent';
      if (blamesToken(reply.status, text)) return 'rejected';
      if (reply.status === 401) access = undefined;
      const asked = Number(reply.headers.get('retry-after'));
      if (asked > 0 || reply.status === 429) return { retryAfterSeconds: asked || QUOTA_PAUSE_SECONDS };
      throw new Error(`FCM answered HTTP ${reply.status}: ${text.slice(0, 300)}`);
    },
  };
}
