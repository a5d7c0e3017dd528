import type { SignedInDevice } from '@printshop/contract';
import { and, desc, eq, gt } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { sessions } from '../../db/schema/sessions';

/** The first match wins: most browsers also claim to be Chrome and Safari. */
const PROGRAMS = {
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
  App: /okhttp|CFNetwork/,
};
const SYSTEMS = {
  iPad: /iPad/,
  iPhone: /iPhone|CFNetwork/,
  Android: /Android|okhttp/,
  Windows: /Windows/,
  Mac: /Macintosh/,
  Chromebook: /CrOS/,
  Linux: /Linux/,
};

const deviceName = (userAgent: string): string =>
  [PROGRAMS, SYSTEMS]
    .flatMap((names) => Object.entries(names).find(([, sign]) => sign.test(userAgent))?.[0] ?? [])
    .join(' on ') || 'Unknown device';

export async function listDevices(db: Db, userId: string, sessionId: string): Promise<SignedInDevice[]> {
  const rows = await db
    .select()
    .from(sessions)
    .where(and(eq(sessions.subjectId, userId), gt(sessions.expiresAt, new Date())))
    .orderBy(desc(eq(sessions.id, sessionId)), desc(sessions.refreshedAt))
    .limit(100);
  return rows.map(({ id, userAgent, refreshedAt }) => ({
    id,
    name: deviceName(userAgent),
    isThisOne: id === sessionId,
    lastActiveAt: refreshedAt.toISOString(),
  }));
}
