import type { ParsedInput } from '@printshop/contract';
import { ApiError } from '../../api-error';
import type { Db } from '../../db/database';
import { users } from '../../db/schema/users';
import { hashPassword } from '../sessions';

export async function createUser(db: Db, { password, ...profile }: ParsedInput<'register'>): Promise<string> {
  const [user] = await db
    .insert(users)
    .values({
      ...profile,
      businessName: profile.businessName || null,
      phone: profile.phone || null,
      passwordHash: await hashPassword(password),
    })
    .onConflictDoNothing()
    .returning({ id: users.id });
  if (user) return user.id;
  const message = 'That email already has an account. Sign in, or reset its password.';
  throw new ApiError('email_taken', message, { fields: { email: message } });
}
