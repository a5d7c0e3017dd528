import { eq } from 'drizzle-orm';
import { only } from '../../db/database';
import { staff } from '../../db/schema/staff';
import { type Handler, handle } from '../../http/handle';
import { checkPassword, startSession } from '../sessions';

export const handlers: Handler[] = [
  handle('staffSignIn', async (shop, call) => {
    const [account] = await shop.db.select().from(staff).where(eq(staff.email, call.input.email));
    const { id, role } = await checkPassword(shop, { ...call.input, ip: call.request.ip }, account);
    return startSession(shop, id, role, call);
  }),
  handle('getStaffMe', async ({ db }, { staffId }) => {
    const { id, email, name, role } = only(await db.select().from(staff).where(eq(staff.id, staffId)));
    return { id, email, name, role };
  }),
];
