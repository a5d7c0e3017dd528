import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { jwtVerify, SignJWT } from 'jose';
import { ApiError } from '../../api-error';
import { sessions } from '../../db/schema/sessions';
import type { Caller } from '../../http/handle';
import type { Shop } from '../../shop';

export const signedOut = (): ApiError => new ApiError('unauthenticated', 'Sign in to continue.');

export const issueAccessToken = ({ signer }: Shop, sessionId: string): Promise<string> =>
  new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(sessionId)
    .setExpirationTime('15m')
    .sign(signer.key);

/** The session is looked up on each request, so ending it takes effect at once. */
export async function identifyCaller({ db, signer }: Shop, request: FastifyRequest): Promise<Caller> {
  const token = /^bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
  const verified = await jwtVerify(token, signer.key, { algorithms: ['HS256'] }).catch(() => undefined);
  if (!verified?.payload.sub) throw signedOut();
  const [caller] = await db
    .select({ sessionId: sessions.id, subjectId: sessions.subjectId, role: sessions.role })
    .from(sessions)
    .where(eq(sessions.id, verified.payload.sub));
  if (!caller) throw signedOut();
  return caller;
}
