import { and, eq, lt, sql } from 'drizzle-orm';
import { Secret, TOTP } from 'otpauth';
import { ApiError } from '../../api-error';
import { only } from '../../db/database';
import { staff } from '../../db/schema/staff';
import type { Shop } from '../../shop';
import { countAttempt, forgetAttempts, type Limit } from '../rate-limits';
import { readSettings } from '../settings';

const CODE_GUESSES: Limit = { name: 'second factor guesses', max: 5, perMinutes: 15 };

/** For someone whose password was right. Until a first code has worked, the refusal carries the secret to enroll. */
export async function checkSecondFactor(
  shop: Shop,
  member: typeof staff.$inferSelect,
  code: string | undefined,
): Promise<void> {
  const { db } = shop;
  const { totpSecret } = only(
    await db
      .update(staff)
      .set({ totpSecret: sql`coalesce(${staff.totpSecret}, ${new Secret().base32})` })
      .where(eq(staff.id, member.id))
      .returning(),
  );
  const totp = new TOTP({
    issuer: (await readSettings(db)).name,
    label: member.email,
    secret: totpSecret as string,
  });
  if (!code) {
    const enrollUri = member.totpStep === 0 ? totp.toString() : undefined;
    throw new ApiError('second_factor_needed', 'Enter the code from your authenticator app.', { enrollUri });
  }

  await countAttempt(shop, CODE_GUESSES, member.id);
  const timestamp = Date.now();
  const drift = totp.validate({ token: code.replaceAll(' ', ''), window: 1, timestamp });
  const totpStep = totp.counter({ timestamp }) + (drift ?? 0);
  // Each code works once.
  const used =
    drift === null
      ? []
      : await db
          .update(staff)
          .set({ totpStep })
          .where(and(eq(staff.id, member.id), lt(staff.totpStep, totpStep)))
          .returning();
  const message = 'That code is wrong or was already used. Enter the next one.';
  if (used.length === 0) throw new ApiError('wrong_credentials', message, { fields: { code: message } });
  await forgetAttempts(shop, CODE_GUESSES, member.id);
}
