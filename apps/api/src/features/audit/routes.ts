import { PAGE_SIZE } from '@printshop/contract';
import { desc, eq } from 'drizzle-orm';
import { auditEntries } from '../../db/schema/audit';
import { staff } from '../../db/schema/staff';
import { type Handler, handle } from '../../http/handle';

export const handlers: Handler[] = [
  handle('listAudit', async ({ db }, { input: { page, staffId } }) => {
    const wanted = staffId ? eq(auditEntries.staffId, staffId) : undefined;
    const { id, at, action, details } = auditEntries;
    const rows = await db
      .select({ id, at, action, details, staffName: staff.name })
      .from(auditEntries)
      .innerJoin(staff, eq(staff.id, auditEntries.staffId))
      .where(wanted)
      .orderBy(desc(id))
      .limit(PAGE_SIZE)
      .offset((page - 1) * PAGE_SIZE);
    return {
      items: rows.map((row) => ({ ...row, at: row.at.toISOString() })),
      total: await db.$count(auditEntries, wanted),
    };
  }),
];
