import { and, eq, ne } from 'drizzle-orm';
import { found } from '../../api-error';
import type { Db } from '../../db/database';
import { sessions } from '../../db/schema/sessions';

export async function endOtherSessions(tx: Db, subjectId: string, keptId: string): Promise<void> {
  await tx.delete(sessions).where(and(eq(sessions.subjectId, subjectId), ne(sessions.id, keptId)));
}

export async function endOneSession(db: Db, subjectId: string, id: string): Promise<void> {
  const own = and(eq(sessions.subjectId, subjectId), eq(sessions.id, id));
  found((await db.delete(sessions).where(own).returning())[0], 'device');
}
