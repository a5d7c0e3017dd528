import type { StaffMember } from '@printshop/contract';
import { ApiError } from '../../api-error';
import type { Db } from '../../db/database';
import { staff } from '../../db/schema/staff';
import { hashPassword } from '../sessions';

export async function addStaff(
  db: Db,
  member: Omit<StaffMember, 'id'>,
  password: string,
): Promise<StaffMember> {
  const [added] = await db
    .insert(staff)
    .values({ ...member, passwordHash: await hashPassword(password) })
    .onConflictDoNothing()
    .returning({ id: staff.id });
  if (!added) throw new ApiError('email_taken', 'That email already has a staff login.');
  return { ...added, ...member };
}
