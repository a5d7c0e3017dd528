import { createHash, randomBytes } from 'node:crypto';
import type { PrinterKey, Reply } from '@printshop/contract';
import { eq } from 'drizzle-orm';
import { ApiError, found } from '../../api-error';
import { type Db, only } from '../../db/database';
import { printerKeys } from '../../db/schema/production';

/** A hot folder asks every few seconds, which is too often to write down. */
const SEEN_WITHIN_MS = 60_000;

/** A secret is 256 random bits, so a fast hash is enough. */
const hashOf = (secret: string): string => createHash('sha256').update(secret).digest('hex');

const toShown = ({ id, name, createdAt, lastSeenAt }: typeof printerKeys.$inferSelect): PrinterKey => ({
  id,
  name,
  createdAt: createdAt.toISOString(),
  lastSeenAt: lastSeenAt?.toISOString() ?? null,
});

export const listPrinterKeys = async (db: Db): Promise<PrinterKey[]> =>
  (await db.select().from(printerKeys).orderBy(printerKeys.createdAt)).map(toShown);

export async function addPrinterKey(db: Db, name: string): Promise<Reply<'addPrinterKey'>> {
  const secret = `printer_${randomBytes(32).toString('hex')}`;
  const made = await db
    .insert(printerKeys)
    .values({ name, secretHash: hashOf(secret) })
    .returning();
  return { ...toShown(only(made)), secret };
}

export async function revokePrinterKey(db: Db, id: string): Promise<void> {
  found((await db.delete(printerKeys).where(eq(printerKeys.id, id)).returning())[0], 'printer key');
}

export async function checkPrinterKey(db: Db, secret: string): Promise<void> {
  const [key] = await db
    .select()
    .from(printerKeys)
    .where(eq(printerKeys.secretHash, hashOf(secret)));
  if (!key) throw new ApiError('unauthenticated', 'That printer key is unknown or revoked.');
  if (Date.now() - (key.lastSeenAt?.getTime() ?? 0) > SEEN_WITHIN_MS)
    await db.update(printerKeys).set({ lastSeenAt: new Date() }).where(eq(printerKeys.id, key.id));
}
